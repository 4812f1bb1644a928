import { MS_PER_MINUTE } from '@dayline/core';
import { RecipientRejectedError, type Email } from '../../adapters/mailer';
import type { JobContext } from './job-context';

/** A slow server can deliver an email before it replies, so each timeout risks a duplicate (RFC 1047). */
const REPLY_TIMEOUT_MS = 2 * MS_PER_MINUTE;

/** Throws, so that the job is retried, for every failure but a rejected address. */
export async function deliverEmail(
  { mailer, logger, settings, jobHash }: JobContext,
  userId: string,
  email: Email,
): Promise<void> {
  const messageId = `<${jobHash}@${new URL(settings.publicUrl).hostname}>`;
  try {
    await mailer.sendEmail({ ...email, messageId }, REPLY_TIMEOUT_MS);
  } catch (error) {
    if (!(error instanceof RecipientRejectedError)) throw error;
    logger.warn({ userId, reason: error.message }, 'email address rejected');
  }
}
