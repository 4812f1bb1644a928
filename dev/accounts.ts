import { randomUUID } from 'node:crypto';
import { hashSecret } from '@dayline/server/services/access';
import type pg from 'pg';

export interface Account {
  userId: string;
  email: string;
  token: string;
}

/** Inserts a signed-in user with SQL, since one IP address gets only 60 sign-in codes in an hour. */
export async function insertAccount(database: pg.Pool): Promise<Account> {
  const userId = randomUUID();
  const email = `${userId}@example.com`;
  const token = randomUUID();
  await database.query(
    `with inserted as (
       insert into users (id, email, created_at) values ($1, $2, now())
     )
     insert into sessions (user_id, token_hash, last_used_at) values ($1, $3, now())`,
    [userId, email, hashSecret(token)],
  );
  return { userId, email, token };
}
