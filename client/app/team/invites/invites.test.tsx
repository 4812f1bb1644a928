import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { addInvite } from '@/test/fake-server/routes/team';
import { openStaff } from '@/test/screens/open-team';
import { pressControl } from '@/test/render-app';

async function openInviteSheet(shop) {
  await openStaff(shop);
  await pressControl('Invite');
}

async function openExistingInvite() {
  const shop = createOpenShop();
  addInvite(shop);
  const { device } = await openStaff(shop);
  await pressControl(/^Invite for someone new/);
  return { shop, device };
}

describe('creating an invite', () => {
  it('shows the code and its expiry', async () => {
    await openInviteSheet(createOpenShop());

    await pressControl('Create invite code');

    expect(await screen.findByText('K7QM 4XP2')).toBeOnTheScreen();
    expect(screen.getByText(/until Jun 14, 8:00\sAM/)).toBeOnTheScreen();
  });

  it('sends the chosen role and person', async () => {
    const shop = createOpenShop();
    const { id: staffId } = shop.addStaffMember({ displayName: 'Priya' });
    await openInviteSheet(shop);

    await pressControl(/^Manager/, 'radio');
    await pressControl('Priya', 'radio');
    await pressControl('Create invite code');

    await screen.findByText('Joins as Manager');
    expect(shop.invites).toMatchObject([{ role: 'manager', staffId }]);
  });

  it('does not offer a person who has an account', async () => {
    const shop = createOpenShop();
    shop.addStaffMember({ displayName: 'Priya' });

    await openInviteSheet(shop);

    await screen.findByRole('radio', { name: 'Priya' });
    expect(screen.queryByRole('radio', { name: 'Maya' })).toBeNull();
  });

  it('keeps one invite with the last role after a lost response', async () => {
    const shop = createOpenShop();
    shop.server.loseNextResponse('POST /shops/:id/invites');
    await openInviteSheet(shop);
    await pressControl(/^Manager/, 'radio');
    await pressControl('Create invite code');
    await screen.findByText('Retry');

    await pressControl(/^Staff/, 'radio');
    await pressControl('Retry');

    await screen.findByText('Joins as Staff');
    expect(shop.invites).toMatchObject([{ role: 'staff' }]);
  });
});

describe('an open invite', () => {
  it('is shared with instructions', async () => {
    const { device } = await openExistingInvite();

    await pressControl('Share invite');

    expect(device.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Juniper Studio.*Enter invite code.*K7QM 4XP2$/s),
    );
  });

  it('is copied as the bare code', async () => {
    const { device } = await openExistingInvite();

    await pressControl('Copy code');

    await screen.findByText('Code copied');
    expect(device.sharing.copyText).toHaveBeenCalledWith('K7QM4XP2');
  });

  it('is revoked after a confirmation', async () => {
    const { shop } = await openExistingInvite();

    await pressControl('Revoke');
    await pressControl('Revoke invite');

    expect(await screen.findByText("It's just you so far")).toBeOnTheScreen();
    expect(shop.invites).toEqual([]);
  });

  it('is not reported as revoked once it has been redeemed', async () => {
    const { shop } = await openExistingInvite();
    await pressControl('Revoke');

    shop.invites[0].usedBy = shop.addMembership({}).userId;
    await pressControl('Revoke invite');

    expect(await screen.findByText(/has already joined/)).toBeOnTheScreen();
  });
});

it('does not list a used invite', async () => {
  const shop = createOpenShop();
  addInvite(shop, { usedBy: shop.server.user.id });

  await openStaff(shop);

  await screen.findByText('Maya');
  expect(screen.queryByText('Open invites')).toBeNull();
});
