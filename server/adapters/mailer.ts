import { createTransport, type NodemailerError } from 'nodemailer';

/** Shorter than the apps' request timeout, so that they get the server's answer. */
const SMTP_TIMEOUT_MS = 8000;

/** Replies to RCPT TO that fault the address. Others, such as 530 and 554, fault the sender's setup. */
const BAD_ADDRESS_REPLY_CODES = [501, 550, 551, 553, 556];

/** The mail server refuses the address for good, so a retry cannot help. */
export class RecipientRejectedError extends Error {}

export interface Attachment {
  filename: string;
  contentType: string;
  content: string;
}

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
  attachments?: Attachment[];
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport
        .sendMail({
          from,
          ...email,
          subject: escapeEncodedWords(email.subject),
        })
        .catch((error: NodemailerError) => {
          throw toMailerError(error);
        });
    },
  };
}

/**
 * nodemailer sends an ASCII subject as it is, so a mail client would decode a
 * name such as "=?utf-8?Q?a?=" (RFC 2047). An invisible word joiner prevents that.
 */
function escapeEncodedWords(subject: string): string {
  return subject.replaceAll('=?', '=\u2060?');
}

function toMailerError(error: NodemailerError): Error {
  const { command, responseCode = 0 } = error;
  if (command === 'RCPT TO' && BAD_ADDRESS_REPLY_CODES.includes(responseCode)) {
    return new RecipientRejectedError(error.message);
  }
  // The text of this reply can quote the email, which must stay out of logs.
  return command === 'DATA'
    ? new Error(`The server at SMTP_URL answered DATA with ${responseCode}`)
    : error;
}
