import { SIGN_IN_CODE } from '@dayline/core';
import type { Email } from '../adapters/mailer';

const FONT_FAMILY =
  "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

const INSTRUCTION = `Enter this code in Dayline to sign in. It works once and expires in ${SIGN_IN_CODE.lifetimeMin} minutes.`;

const FOOTNOTE =
  'If you didn’t ask for this code, you can ignore this email. Never share it with anyone.';

export function renderSignInCodeEmail(to: string, code: string): Email {
  // The code comes first, so that a phone's notification shows it.
  const subject = `${code} is your Dayline sign-in code`;
  return {
    to,
    subject,
    text: `Your sign-in code is ${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: renderHtml(subject, code),
  };
}

/** Mail clients reliably support only tables and inline styles. */
function renderHtml(subject: string, code: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1">
    <meta name="format-detection" content="telephone=no">
    <title>${subject}</title>
  </head>
  <body style="margin:0;background:#F9FAFB">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F9FAFB">
      <tr>
        <td align="center" style="padding:32px 20px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:${FONT_FAMILY};text-align:left">
            <tr>
              <td style="padding:0 4px 16px;font-size:20px;font-weight:700;color:#047857">Dayline</td>
            </tr>
            <tr>
              <td style="padding:32px 24px;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:16px">
                <h1 style="margin:0 0 8px;font-size:24px;line-height:32px;color:#1F2937">Your sign-in code</h1>
                <p style="margin:0 0 24px;font-size:16px;line-height:24px;color:#374151">${INSTRUCTION}</p>
                <p style="margin:0;padding:20px 0 20px 8px;background:#ECFDF5;border-radius:12px;font-size:34px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center;color:#047857">${code}</p>
              </td>
            </tr>
            <tr>
              <td style="padding:16px 4px 0;font-size:14px;line-height:20px;color:#6B7280">${FOOTNOTE}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
`;
}
