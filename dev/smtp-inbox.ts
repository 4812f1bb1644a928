import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

export interface SmtpInbox {
  /** The value for `SMTP_URL`. */
  url: string;
  /** Oldest first. */
  emails: ReceivedEmail[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps each email and delivers none. */
export async function startSmtpInbox(
  onEmail?: (email: ReceivedEmail) => void,
): Promise<SmtpInbox> {
  const emails: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const recipients = session.envelope.rcptTo.map(
          ({ address }) => address,
        );
        const email = { recipients, subject, text, html: html || '' };
        emails.push(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    emails,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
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
