import { ApiError } from '@dayline/core';
import { MutationObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { FakeServer } from '@/test/fake-server/fake-server';
import { readStorage } from '@/test/offline';
import { createDependencies } from '@/test/render-app';
import { closeShop } from './close-shop';
import { getShopKey, MEMBERSHIPS_KEY, USER_KEY } from './query-keys';
import { createRuntime, restoreRuntime } from './runtime';

const FORBIDDEN = new ApiError('forbidden', 'Not a member');
const UNAUTHENTICATED = new ApiError('unauthenticated', 'Invalid token');
const JUNIPER_KEY = getShopKey('juniper', 'services');
const juniperMembership = { shopId: 'juniper', role: 'owner', staffId: 'maya' };
const fernMembership = { shopId: 'fern', role: 'owner', staffId: 'maya' };

/** Starts with Juniper open and its services cached. */
async function startRuntime() {
  const runtime = createRuntime(
    createDependencies(new FakeServer(), { token: 'first-token' }),
  );
  await restoreRuntime(runtime);
  const { queryClient, sessionStore, toastStore } = runtime;
  queryClient.setQueryData(MEMBERSHIPS_KEY, [
    juniperMembership,
    fernMembership,
  ]);
  queryClient.setQueryData(JUNIPER_KEY, []);
  sessionStore.getState().selectShop('juniper');
  return {
    ...runtime,
    getSession: sessionStore.getState,
    getToast: () => toastStore.getState().toast,
  };
}

/** Returns the function that ends the request with the result of its `handleResponse`. */
function startRequest(sendRequest) {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  const completion = Promise.allSettled([
    sendRequest(async () => (await response)()),
  ]);
  return async function endRequest(handleResponse) {
    resolveResponse(handleResponse);
    await completion;
  };
}

function startQuery(queryClient) {
  return startRequest((queryFn) =>
    queryClient.fetchQuery({
      queryKey: getShopKey('juniper', 'setup'),
      queryFn,
    }),
  );
}

function startSave(queryClient) {
  return startRequest((mutationFn) =>
    new MutationObserver(queryClient, { mutationFn }).mutate(),
  );
}

describe.each([
  ['query', startQuery],
  ['save', startSave],
])('a %s', (_name, startOperation) => {
  it('closes and erases its shop on a 403', async () => {
    const { queryClient, getSession, getToast } = await startRuntime();
    await waitFor(async () =>
      expect(await readStorage()).toContain('services'),
    );

    await startOperation(queryClient)(() => Promise.reject(FORBIDDEN));

    expect(getSession().shopId).toBeNull();
    expect(getToast().message).toBe('Your access to this shop has changed.');
    await waitFor(async () =>
      expect(await readStorage()).not.toContain('juniper'),
    );
  });

  it('leaves the next shop open on a late 403', async () => {
    const { queryClient, getSession, getToast } = await startRuntime();
    const endRequest = startOperation(queryClient);
    getSession().selectShop('fern');

    await endRequest(() => Promise.reject(FORBIDDEN));

    expect(getSession().shopId).toBe('fern');
    expect(getToast()).toBeNull();
    expect(queryClient.getQueryData(JUNIPER_KEY)).toBeUndefined();
  });

  it('shows no toast for a 401 after the session has ended', async () => {
    const { queryClient, getSession, getToast } = await startRuntime();
    await getSession().endSession();

    await startOperation(queryClient)(() => Promise.reject(UNAUTHENTICATED));

    expect(getToast()).toBeNull();
  });

  it('leaves the next session open on a late 401', async () => {
    const { queryClient, getSession, getToast } = await startRuntime();
    const endRequest = startOperation(queryClient);
    await getSession().endSession();
    await getSession().startSession('second-token');

    await endRequest(() => Promise.reject(UNAUTHENTICATED));

    expect(getSession().token).toBe('second-token');
    expect(getToast()).toBeNull();
  });
});

it('dismisses the toast of a 403 when the next shop opens', async () => {
  const { queryClient, getSession, getToast } = await startRuntime();
  await startQuery(queryClient)(() => Promise.reject(FORBIDDEN));

  getSession().selectShop('fern');

  expect(getToast()).toBeNull();
});

it('erases what a late save caches for a closed shop', async () => {
  const runtime = await startRuntime();
  const { queryClient } = runtime;
  const endSave = startSave(queryClient);
  closeShop(runtime, 'juniper');

  await endSave(() => queryClient.setQueryData(JUNIPER_KEY, []));

  expect(queryClient.getQueryData(JUNIPER_KEY)).toBeUndefined();
});

it('erases what a late save caches in the next session', async () => {
  const { queryClient, getSession } = await startRuntime();
  const endSave = startSave(queryClient);
  await getSession().endSession();
  await getSession().startSession('second-token');

  await endSave(() => queryClient.setQueryData(USER_KEY, { id: 'maya' }));

  expect(queryClient.getQueryData(USER_KEY)).toBeUndefined();
  await waitFor(async () => expect(await readStorage()).toBe(''));
});

it('keeps the data when an owner becomes a manager', async () => {
  const { queryClient } = await startRuntime();

  queryClient.setQueryData(MEMBERSHIPS_KEY, [
    { ...juniperMembership, role: 'manager' },
    fernMembership,
  ]);

  expect(queryClient.getQueryData(JUNIPER_KEY)).toEqual([]);
});

it.each([
  ['sign-out', ({ getSession }) => getSession().endSession()],
  [
    'a 403',
    ({ queryClient }) =>
      startQuery(queryClient)(() => Promise.reject(FORBIDDEN)),
  ],
  [
    'a narrower role',
    ({ queryClient }) =>
      queryClient.setQueryData(MEMBERSHIPS_KEY, [
        { ...juniperMembership, role: 'staff' },
        fernMembership,
      ]),
  ],
])('erases the chat threads on %s', async (_name, endAccess) => {
  const runtime = await startRuntime();
  const { store } = runtime.chat.getThread('juniper', 'conversation');
  store.setState({ messages: [{ text: 'Running late' }] });

  await endAccess(runtime);

  expect(store.getState().messages).toEqual([]);
});

describe("the phone's copies of photos", () => {
  it('are deleted at launch', async () => {
    const { files } = await startRuntime();

    expect(files.deletePhotoCopies).toHaveBeenCalled();
  });

  it('are deleted when the session ends', async () => {
    const { files, getSession } = await startRuntime();
    files.deletePhotoCopies.mockClear();

    await getSession().endSession();

    expect(files.deletePhotoCopies).toHaveBeenCalled();
  });

  it('are kept for unsent messages when another shop opens', async () => {
    const { files, getSession } = await startRuntime();
    files.deletePhotoCopies.mockClear();

    getSession().selectShop('fern');

    expect(files.deletePhotoCopies).not.toHaveBeenCalled();
  });
});
