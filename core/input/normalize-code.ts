/** Invite and access codes ignore case and spaces. They are stored and compared in this form. */
export function normalizeCode(code: string): string {
  return code.replace(/\s/g, '').toUpperCase();
}
