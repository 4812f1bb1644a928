import { renderUnicodeCompact } from 'uqr';
import type { ReceivedEmail } from '../smtp-inbox';
import { TEST_LOGINS } from '../test-logins';
import type { DevSettings } from './settings';

export function formatInstructions(
  { publicUrl, metroPort }: DevSettings,
  expoGoUrl: string,
): string {
  return `
Dayline is running. Ctrl-C stops it.

  Phone            ${expoGoUrl}
  Browser preview  http://localhost:${metroPort}
  Booking site     ${publicUrl}
  API              ${publicUrl}/openapi.json

Sign in with one of these. Its code appears below.

  Owner            ${TEST_LOGINS.owner}
  Manager          ${TEST_LOGINS.manager}
  Staff member     ${TEST_LOGINS.staff}
  No shop yet      ${TEST_LOGINS.newOwner}
  Customer (site)  ${TEST_LOGINS.customer}

Scan to open in Expo Go, on the same network:

${renderUnicodeCompact(expoGoUrl, { border: 2 })}
`;
}

/** The subject of a sign-in email holds its code. */
export function formatEmail({ recipients, subject }: ReceivedEmail): string {
  return `Email to ${recipients.join(', ')}: ${subject}`;
}
