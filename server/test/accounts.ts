import { randomUUID } from 'node:crypto';
import { createClient, readBody } from './client';
import { sentEmails } from './test-server';

export function postCode(email, client = createClient()) {
  return client.post('/auth/code', { email });
}

/** Requests a sign-in code for `email` and reads it from the email's subject. */
export async function requestCode(email) {
  await readBody(postCode(email));
  return sentEmails.at(-1).subject.match(/\d{6}/)[0];
}

export function postVerify(email, code) {
  return createClient().post('/auth/verify', { email, code });
}

/** Returns a client of the signed-in `user`. */
export async function signIn(email = `${randomUUID()}@example.com`) {
  const code = await requestCode(email);
  const { token, user } = await readBody(postVerify(email, code));
  return { ...createClient({ token }), user };
}
