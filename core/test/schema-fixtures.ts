import type { z } from 'zod';

export const SERVICE_ID = '0b7f3c1e-5a42-4d8e-9c61-2f0a7d9b4e13';
export const STAFF_ID = 'c4e9a2d7-81b3-4f56-a0de-6b15f3c8927a';

/** Lists each issue as "<path> <rule or zod code>"; empty for valid input. */
export function listIssues(schema: z.ZodType, input: unknown) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return issues.map((issue) => {
    const reason = issue.code === 'custom' ? issue.params?.rule : issue.code;
    return `${issue.path.join('.')} ${reason}`.trim();
  });
}
