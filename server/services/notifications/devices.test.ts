import { expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import {
  countStatuses,
  readBody,
  readItems,
  sendInParallel,
} from '../../test/client';

const DEVICE = { token: 'a1b2c3', platform: 'ios' };

async function signInWithDevice() {
  const account = await signIn();
  await account.post('/devices', DEVICE).expect(204);
  return account;
}

function listDevices(account) {
  return readItems(account.get('/devices'));
}

it('replaces the previous device of the session', async () => {
  const account = await signInWithDevice();
  const newDevice = { token: 'd4e5f6', platform: 'android' };

  await account.post('/devices', newDevice);

  expect(await listDevices(account)).toEqual([newDevice]);
});

it('takes the token from the session that held it', async () => {
  const previousAccount = await signInWithDevice();

  const account = await signInWithDevice();

  expect(await listDevices(previousAccount)).toEqual([]);
  expect(await listDevices(account)).toEqual([DEVICE]);
});

it('accepts parallel registrations of one token', async () => {
  const accounts = [await signIn(), await signIn()];

  const responses = await sendInParallel(8, (index) =>
    accounts[index % 2].post('/devices', DEVICE),
  );

  expect(countStatuses(responses)).toEqual({ 204: 8 });
});

it('removes the device of the session', async () => {
  const account = await signInWithDevice();

  await account.delete('/devices').expect(204);

  expect(await listDevices(account)).toEqual([]);
});

it('keeps the device of another session of the same user', async () => {
  const account = await signInWithDevice();
  const otherSession = await signIn(account.user.email);

  await readBody(otherSession.delete('/devices'));

  expect(await listDevices(account)).toEqual([DEVICE]);
});
