import { createTransport, type NodemailerError } from 'nodemailer';

/** Shorter than the apps' request timeout, so that they get the server's answer. */
const SMTP_TIMEOUT_MS = 8000;

/**
 * The replies to RCPT TO that fault the address. 550 and 553 need an enhanced
 * status code for that, since they also refuse a sender or a relay.
 */
const BAD_ADDRESS_STATUS = /^(501|556|5\d\d[ -]5\.1\.(1|2|3|6|10))$/;

/** The reply code and the optional enhanced status code (RFC 3463), such as "550 5.1.1". */
const REPLY_STATUS = /^\d{3}\b([ -]\d\.\d{1,3}\.\d{1,3})?/;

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
  /** The Message-ID header, random by default. */
  messageId?: string;
  headers?: Record<string, string>;
  attachments?: Attachment[];
}

export interface Mailer {
  /** `replyTimeoutMs` limits the wait for each reply after the greeting. */
  sendEmail(email: Email, replyTimeoutMs?: number): Promise<void>;
}

/** Each email has a connection of its own, so none waits for another or finds an idle one dead. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return {
    async sendEmail(email, replyTimeoutMs = SMTP_TIMEOUT_MS) {
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: replyTimeoutMs,
      });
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

/** Drops the text of the server's reply, which can quote the address or the email. */
function toMailerError(error: NodemailerError): Error {
  const { command, response } = error;
  if (!response) return error;

  const status = response.match(REPLY_STATUS)?.[0] ?? 'an invalid reply';
  const message = `The server at SMTP_URL answered ${command} with ${status}`;
  return command === 'RCPT TO' && BAD_ADDRESS_STATUS.test(status)
    ? new RecipientRejectedError(message)
    : new Error(message);
}
