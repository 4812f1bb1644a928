import { DEVICE_PLATFORMS } from '@dayline/core';
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  emailNotifications: boolean().notNull().default(true),
  reminderEmails: boolean().notNull().default(true),
  /** In the link of an email. It allows only turning `reminderEmails` off. */
  unsubscribeToken: uuid()
    .notNull()
    .defaultRandom()
    .unique('users_unsubscribe_token_unique'),
  createdAt: isoTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: isoTimestamp().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const devicePlatform = pgEnum('device_platform', DEVICE_PLATFORMS);

/** One per session, so that signing out deletes it. */
export const deviceTokens = pgTable('device_tokens', {
  sessionTokenHash: text()
    .primaryKey()
    .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  platform: devicePlatform().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** rate-limiter-flexible dictates these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
