import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  PHOTO_DIRECTORY: z.string().min(1),
  PORT: z.coerce.number().int().min(1).max(65_535).default(4000),
  TRUST_PROXY: z.coerce.number().int().min(0).optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  PUSH_GATEWAY_URL: z
    .url({ protocol: /^https?$/ })
    // `fetch` refuses such a URL, with an error that quotes the password.
    .refine((url) => !url.includes('@'), 'Must not hold credentials')
    .optional(),
  PUSH_IOS_TOPIC: z.string().min(1).default('com.dayline.app'),
});

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  publicUrl: string;
  photoDirectory: string;
  port: number;
  /** The number of proxies in front that set `X-Forwarded-For`. */
  trustedProxyCount: number;
  rateLimitPerMinute: number;
  pushGatewayUrl: string | null;
  /** The bundle identifier of the iOS app. */
  pushIosTopic: string;
}

export function readSettings(environment: NodeJS.Dict<string>): Settings {
  const values = parseEnvironment(environmentSchema, environment);
  const publicUrl = new URL(values.PUBLIC_URL);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: publicUrl.origin,
    photoDirectory: values.PHOTO_DIRECTORY,
    port: values.PORT,
    trustedProxyCount:
      values.TRUST_PROXY ?? (publicUrl.protocol === 'https:' ? 1 : 0),
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    pushGatewayUrl: values.PUSH_GATEWAY_URL?.replace(/\/$/, '') ?? null,
    pushIosTopic: values.PUSH_IOS_TOPIC,
  };
}

/** For a command that needs no other setting. */
export function readDatabaseUrl(environment: NodeJS.Dict<string>): string {
  const schema = environmentSchema.pick({ DATABASE_URL: true });
  return parseEnvironment(schema, environment).DATABASE_URL;
}

/** Throws an error that names each bad setting but not its value, which may hold a password. */
function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.Dict<string>,
): Values {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] === undefined
      ? `${name} is required`
      : `${name} is invalid (${issue.message})`;
  });
  throw new Error(problems.join('; '));
}
