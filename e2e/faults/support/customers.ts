import { randomUUID } from 'node:crypto';
import type { Deployment } from '@dayline/dev/deployment';
import { hashSecret } from '@dayline/server/services/access';

export interface Customer {
  id: string;
  email: string;
  token: string;
}

/** Inserts `count` users with a session each, which skips their sign-in emails and limits. */
export async function createCustomers(
  { database }: Deployment,
  count: number,
): Promise<Customer[]> {
  const customers = Array.from({ length: count }, () => {
    const id = randomUUID();
    return { id, email: `${id}@customers.example`, token: randomUUID() };
  });
  await database.query(
    `with new_users as (
       insert into users (id, email, created_at)
       select *, now() from unnest($1::uuid[], $2::text[])
     )
     insert into sessions (user_id, token_hash, last_used_at)
     select *, now() from unnest($1::uuid[], $3::text[])`,
    [
      customers.map(({ id }) => id),
      customers.map(({ email }) => email),
      customers.map(({ token }) => hashSecret(token)),
    ],
  );
  return customers;
}
