import { RecipientRejectedError, type Email } from '../../adapters/mailer';
import type { ServerDependencies } from '../../dependencies';

/** Throws, so that the job is retried, for every failure but a rejected address. */
export async function deliverEmail(
  { mailer, logger }: ServerDependencies,
  userId: string,
  email: Email,
): Promise<void> {
  await mailer.sendEmail(email).catch((error: Error) => {
    if (!(error instanceof RecipientRejectedError)) throw error;
    logger.warn({ userId }, 'email address rejected');
  });
}
