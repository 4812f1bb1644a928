import {
  GENERATED_CODE_LENGTH,
  type Formatter,
  type Invite,
} from '@dayline/core';

const CODE_PREFIX = 'Invite code: ';
const CODE_GROUP_LENGTH = GENERATED_CODE_LENGTH / 2;

/** "K7QM 4XPD" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_GROUP_LENGTH)} ${code.slice(CODE_GROUP_LENGTH)}`;
}

/** "Jan 15, 10:42 AM" */
export function formatExpiry(
  { expiresAt }: Invite,
  formatter: Formatter,
): string {
  const date = formatter.formatDate(formatter.getDate(expiresAt), 'short');
  return `${date}, ${formatter.formatTime(expiresAt)}`;
}

export function createInviteMessage(
  invite: Invite,
  shopName: string,
  formatter: Formatter,
): string {
  return [
    `You're invited to join ${shopName} on Dayline.`,
    `Open the Dayline app, sign in with your email and tap “Enter invite code”. The code works once, until ${formatExpiry(invite, formatter)}.`,
    CODE_PREFIX + formatInviteCode(invite.code),
  ].join('\n\n');
}

/** Returns the code of a pasted invite message, since chat apps copy a message whole. Other text is unchanged. */
export function extractInviteCode(text: string): string {
  const prefixIndex = text.lastIndexOf(CODE_PREFIX);
  return prefixIndex < 0 ? text : text.slice(prefixIndex + CODE_PREFIX.length);
}
