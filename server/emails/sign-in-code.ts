import { SIGN_IN_CODE } from '@dayline/core';
import type { Email } from '../adapters/mailer';
import { renderEmail } from './render-email';
import { TONES } from './theme';

export function renderSignInCodeEmail(to: string, code: string): Email {
  return renderEmail(to, {
    tone: TONES.emerald,
    // The code comes first, so that a phone's notification shows it.
    subject: `${code} is your Dayline sign-in code`,
    senderName: 'Dayline',
    heading: 'Your sign-in code',
    summary: `Enter this code in Dayline to sign in. It works once and expires in ${SIGN_IN_CODE.lifetimeMin} minutes.`,
    code,
    footnote:
      "If you didn't ask for this code, you can ignore this email. Never share it with anyone.",
  });
}
