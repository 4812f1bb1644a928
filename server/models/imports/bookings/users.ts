import { sql } from 'drizzle-orm';
import type { Database } from '../../database';
import { users } from '../../tables/accounts';

/** Does `upsertUser` for each of `emails`, which are distinct, and returns the users' ids by email. */
export async function upsertUsers(
  database: Database,
  emails: string[],
  createdAt: string,
): Promise<Map<string, string>> {
  // One order for all callers, so that two shops' imports cannot deadlock.
  await database.execute(sql`
    insert into ${users} (email, created_at)
    select email, ${createdAt} from unnest(${sql.param(emails)}::text[]) as email
    order by email collate "C"
    on conflict do nothing
  `);
  const rows = await database
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(sql`${users.email} = any(${sql.param(emails)})`)
    .for('key share');
  // A row is missing if its user was deleted between the two statements.
  if (rows.length < emails.length) {
    return upsertUsers(database, emails, createdAt);
  }
  return new Map(rows.map(({ id, email }) => [email, id]));
}
