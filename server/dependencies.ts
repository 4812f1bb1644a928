import { join } from 'node:path';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import { createSmtpMailer, type Mailer } from './adapters/mailer';
import {
  createPhotoStorage,
  type PhotoStorage,
} from './adapters/photo-storage';
import { createGorushGateway, type PushGateway } from './adapters/push-gateway';
import { openDatabase, type Database } from './models/database';
import {
  createCodeLimiters,
  createRequestLimiter,
  type CodeLimiters,
} from './models/accounts/rate-limits';
import { linkExistingBookings } from './services/customers/link-existing';
import { describeError } from './services/errors';
import type { Settings } from './settings';

export interface Clock {
  getNowMs(): number;
}

/** Everything outside the server's own code. An entry point builds it and passes it in. */
export interface ServerDependencies {
  settings: Settings;
  database: Database;
  /** The connections of `database`, for `withTransaction`. */
  pool: Pool;
  codeLimiters: CodeLimiters;
  /** Counts the requests and socket frames of this process. */
  requestLimiter: RateLimiterAbstract;
  mailer: Mailer;
  /** Null without `PUSH_GATEWAY_URL`. */
  pushGateway: PushGateway | null;
  photoStorage: PhotoStorage;
  /** The output directory of the booking site's build. */
  siteDirectory: string;
  clock: Clock;
  logger: Logger;
}

/** Builds the real services that `settings` names, with the database migrated. */
export async function createDependencies(
  settings: Settings,
  logger: Logger,
): Promise<ServerDependencies> {
  const photoStorage = await createPhotoStorage(settings.photoDirectory);
  const { database, pool } = await openDatabase(settings.databaseUrl, logger);
  await linkExistingBookings(pool).catch((error: Error) => {
    throw new Error(
      `Linking bookings to customer profiles failed: ${describeError(error)}`,
    );
  });
  return {
    settings,
    logger,
    clock: { getNowMs: Date.now },
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    pushGateway: settings.pushGatewayUrl
      ? createGorushGateway(settings.pushGatewayUrl, settings.pushIosTopic)
      : null,
    photoStorage,
    // `npm run build` copies the site beside the server's bundle.
    siteDirectory: join(import.meta.dirname, 'site'),
    database,
    pool,
    codeLimiters: createCodeLimiters(pool),
    requestLimiter: createRequestLimiter(settings.rateLimitPerMinute),
  };
}
