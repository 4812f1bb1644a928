import { ApiError, Formatter } from '@dayline/core';
import { screen } from '@testing-library/react-native';
import { FakeServer } from '@/test/fake-server/fake-server';
import { addInvite, addInvitingShop } from '@/test/fake-server/routes/team';
import { fillField, pressControl, renderApp } from '@/test/render-app';
import { createInviteMessage } from '../team/invites/invite-text';

/** By default the user has no name and no shop. */
async function openJoinShop(server = new FakeServer()) {
  const shop = addInvitingShop(server, { name: 'Fern Day Spa' });
  await renderApp(server, { token: server.createSession() });
  await pressControl(/^Enter invite code/);
  return shop;
}

/** The user is Maya, who owns Juniper Studio. */
function openAsOwner() {
  const server = new FakeServer();
  server.user.displayName = 'Maya';
  addInvite(server.addShop(), { code: 'JUNIPER2' });
  return openJoinShop(server);
}

async function submitCode(text) {
  await fillField('Invite code', text);
  await pressControl('Join shop');
}

function findJoinedShop() {
  return screen.findByLabelText('Fern Day Spa, switch shop');
}

it('opens the shop of a code in lower case with spaces', async () => {
  await openAsOwner();

  await submitCode(' k7qm 4xp2 ');

  expect(await findJoinedShop()).toBeOnTheScreen();
});

it('keeps only the code of a pasted invite message', async () => {
  const shop = await openAsOwner();
  const formatter = new Formatter({
    locale: 'en-US',
    uses24HourClock: null,
    timezone: 'UTC',
  });

  await fillField(
    'Invite code',
    createInviteMessage(shop.invites[0], 'Fern Day Spa', formatter),
  );

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XP2');
});

it("names a new user's staff member after Your name", async () => {
  const shop = await openJoinShop();

  await fillField('Your name', 'Jonas');
  await submitCode('K7QM4XP2');

  await findJoinedShop();
  expect(shop.staff.at(-1).displayName).toBe('Jonas');
});

it('does not redeem the invite until a new user gives a name', async () => {
  const shop = await openJoinShop();

  await submitCode('K7QM4XP2');

  expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
  expect(shop.invites[0].usedBy).toBeNull();
});

it('shows an error for an unknown code until it is edited', async () => {
  await openAsOwner();
  await submitCode('AAAAAAAA');
  await screen.findByText(/That code isn't right/);

  await fillField('Invite code', 'K7QM');

  expect(screen.queryByText(/That code isn't right/)).toBeNull();
});

it("refuses the code of the user's own shop", async () => {
  await openAsOwner();

  await submitCode('JUNIPER2');

  expect(await screen.findByText(/already on this shop's/)).toBeOnTheScreen();
});

it('says how long to wait after too many codes', async () => {
  const { server } = await openAsOwner();
  server.failRoute(
    'POST /invites/redeem',
    new ApiError('rate_limited', 'Too many codes', { retryAfterSeconds: 600 }),
  );

  await submitCode('K7QM4XP2');

  expect(await screen.findByText(/Try again in 10 min/)).toBeOnTheScreen();
});

it('opens the shop on Retry after a lost response', async () => {
  const { server } = await openAsOwner();
  server.loseNextResponse('POST /invites/redeem');
  await submitCode('K7QM4XP2');

  await pressControl('Retry');

  expect(await findJoinedShop()).toBeOnTheScreen();
});
