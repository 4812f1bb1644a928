import { randomBytes, randomInt } from 'node:crypto';
import {
  ApiError,
  createFieldError,
  MS_PER_MINUTE,
  SIGN_IN_CODE,
  toTimestamp,
  type SendCodeRequest,
  type Session,
  type VerifyCodeRequest,
} from '@dayline/core';
import { RecipientRejectedError } from '../../adapters/mailer';
import { renderSignInCodeEmail } from '../../emails/sign-in-code';
import { withTransaction } from '../../models/database';
import { deleteSession, insertSession } from '../../models/accounts/sessions';
import {
  consumeSignInAttempt,
  deleteSignInCode,
  upsertSignInCode,
} from '../../models/accounts/sign-in-codes';
import { upsertUser } from '../../models/accounts/users';
import { publishLiveEvent } from '../../models/live-events';
import { hashSecret } from '../access';
import type { RequestContext, UserContext } from '../context';
import { describeError } from '../errors';
import { withQuotas } from '../rate-limit';

const TOKEN_BYTE_COUNT = 32;
const CODE_LIFETIME_MS = SIGN_IN_CODE.lifetimeMin * MS_PER_MINUTE;

export function sendSignInCode(
  context: RequestContext,
  { email }: SendCodeRequest,
): Promise<void> {
  const { database, clock, codeLimiters, ipAddress } = context;
  const quotas = [
    { limiter: codeLimiters.signInByAddress, key: ipAddress },
    { limiter: codeLimiters.signInByEmail, key: email },
    { limiter: codeLimiters.signInByEmailDaily, key: email },
  ];
  return withQuotas(quotas, async () => {
    const code = generateSignInCode();
    // Sent before it is stored, so that a failure leaves the previous code valid.
    await deliverCode(context, email, code);
    await upsertSignInCode(database, {
      email,
      codeHash: hashCode(email, code),
      attemptCount: 0,
      expiresAt: toTimestamp(clock.getNowMs() + CODE_LIFETIME_MS),
    });
  });
}

export async function verifySignInCode(
  { database, pool, clock }: RequestContext,
  { email, code }: VerifyCodeRequest,
): Promise<Session> {
  const now = toTimestamp(clock.getNowMs());
  // Outside the transaction, whose rollback would give a wrong guess its attempt back.
  const hasAttempt = await consumeSignInAttempt(database, email, now);
  if (!hasAttempt) throw createInvalidCodeError();

  return withTransaction(pool, async (transaction) => {
    const codeHash = hashCode(email, code);
    const isCorrect = await deleteSignInCode(transaction, email, codeHash);
    if (!isCorrect) throw createInvalidCodeError();

    const user = await upsertUser(transaction, email, now);
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await insertSession(transaction, {
      tokenHash: hashSecret(token),
      userId: user.id,
      lastUsedAt: now,
    });
    return { token, user };
  });
}

export function signOut({ pool, user, tokenHash }: UserContext): Promise<void> {
  return withTransaction(pool, async (database) => {
    await deleteSession(database, tokenHash);
    await publishLiveEvent(database, {
      type: 'session.ended',
      userId: user.id,
    });
  });
}

function generateSignInCode(): string {
  const { digitCount } = SIGN_IN_CODE;
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

function hashCode(email: string, code: string): string {
  return hashSecret(`${email}:${code}`);
}

async function deliverCode(
  { mailer, logger }: RequestContext,
  email: string,
  code: string,
): Promise<void> {
  await mailer
    .sendEmail(renderSignInCodeEmail(email, code))
    .catch((error: Error) => {
      logger.error({ reason: describeError(error) }, 'sign-in email failed');
      if (error instanceof RecipientRejectedError) {
        throw createFieldError(
          'email',
          `email "${email}" does not accept mail`,
        );
      }
      throw new ApiError(
        'unavailable',
        'The server at SMTP_URL did not accept the email',
      );
    });
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    'invalid_code',
    `code is wrong, already used, or past its ${SIGN_IN_CODE.lifetimeMin} minutes or ${SIGN_IN_CODE.maxAttempts} attempts`,
  );
}
