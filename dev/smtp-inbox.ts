import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface ReceivedAttachment {
  filename: string;
  contentType: string;
  text: string;
}

export interface ReceivedEmail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  /** Unfolded but not decoded, by lower-case name. */
  headers: Record<string, string>;
  attachments: ReceivedAttachment[];
}

export interface SmtpInbox {
  /** The value for `SMTP_URL`. */
  url: string;
  /** Oldest first. */
  emails: ReceivedEmail[];
  close(): Promise<void>;
}

/**
 * Starts an SMTP server on a free loopback port that keeps each email and
 * delivers none. Its reply to an email waits for `onEmail`.
 */
export async function startSmtpInbox(
  onEmail?: (email: ReceivedEmail) => Promise<void> | void,
): Promise<SmtpInbox> {
  const emails: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(async (parsedMail) => {
        const recipients = session.envelope.rcptTo.map(
          ({ address }) => address,
        );
        const email = toReceivedEmail(parsedMail, recipients);
        emails.push(email);
        await onEmail?.(email);
        callback();
      }, callback);
    },
  });
  // A sender that is killed during an email resets its connection, and an error event needs a listener.
  smtpServer.on('error', () => undefined);

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  // The address is a string only for a Unix socket.
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    emails,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}

function toReceivedEmail(
  { subject = '', text = '', html, headerLines, attachments }: ParsedMail,
  recipients: string[],
): ReceivedEmail {
  return {
    recipients,
    subject,
    text,
    html: html || '',
    headers: Object.fromEntries(
      headerLines.map(({ key, line }) => [
        key,
        line.slice(`${key}:`.length).replaceAll('\r\n', '').trim(),
      ]),
    ),
    attachments: attachments.map(({ filename = '', contentType, content }) => ({
      filename,
      contentType,
      text: content.toString(),
    })),
  };
}

/** Returns the code in the subject of the newest sign-in email to `address`. */
export function readSignInCode(inbox: SmtpInbox, address: string): string {
  const email = inbox.emails
    .filter(({ recipients }) => recipients.includes(address))
    .filter(({ subject }) => subject.endsWith('sign-in code'))
    .at(-1);
  const code = email?.subject.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No sign-in code was sent to ${address}`);
  return code;
}
