import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { addTeamMember } from '@/test/fake-server/routes/team';
import { fillField, openShop, openTab, pressControl } from '@/test/render-app';

const NAME_LABEL = "Type the shop's name to confirm";
const TEN_AM = '2027-06-07T10:00:00-04:00';

async function openManageShop(shop) {
  await openShop(shop);
  if (shop.profile.status === 'draft') await pressControl('Back');
  await openTab('Shop');
  await pressControl('Manage shop');
}

describe('publishing', () => {
  it('unpublishes without opening the checklist', async () => {
    const shop = createOpenShop();
    await openManageShop(shop);

    await pressControl('Unpublish');
    await pressControl('Unpublish shop');

    expect(await screen.findByText('Not published')).toBeOnTheScreen();
    expect(shop.profile.status).toBe('draft');
  });

  it('offers Unpublish when the setup steps fail to load', async () => {
    const shop = createOpenShop();
    shop.server.failRoute('GET /shops/:id/setup');

    await openManageShop(shop);

    expect(await screen.findByText('Unpublish')).toBeOnTheScreen();
  });

  it('publishes a draft whose setup is complete', async () => {
    const shop = createOpenShop();
    shop.addPhoto();
    shop.profile.status = 'draft';
    await openManageShop(shop);

    await pressControl('Publish');

    expect(await screen.findByText('Published')).toBeOnTheScreen();
  });

  it('opens the checklist for a draft whose setup is incomplete', async () => {
    const shop = createOpenShop();
    shop.profile.status = 'draft';
    await openManageShop(shop);

    await pressControl('Finish setup to publish');

    expect(await screen.findByText('One step to go')).toBeOnTheScreen();
  });

  it('is not offered for a suspended shop', async () => {
    const shop = createOpenShop();
    shop.profile.status = 'suspended';

    await openManageShop(shop);

    expect(await screen.findByText('This shop is suspended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /publish/i })).toBeNull();
  });
});

describe('transferring ownership', () => {
  async function transferToTheo(shop) {
    addTeamMember(shop, { displayName: 'Theo' });
    await openManageShop(shop);
    await pressControl(/^Transfer ownership/);
    await pressControl(/^Theo/);
    await pressControl('Transfer shop');
  }

  it("takes the owner's actions from the user", async () => {
    const shop = createOpenShop();

    await transferToTheo(shop);

    await screen.findByText('Only an owner can transfer or delete this shop.');
    expect(screen.queryByText('Delete shop')).toBeNull();
    expect(shop.memberships.map(({ role }) => role)).toEqual([
      'manager',
      'owner',
    ]);
  });

  it('succeeds on Retry after a lost response', async () => {
    const shop = createOpenShop();
    shop.server.loseNextResponse('POST /shops/:id/transfer-ownership');
    await transferToTheo(shop);

    await pressControl('Retry');

    expect(await screen.findByText('Theo now owns the shop')).toBeOnTheScreen();
  });

  it('does not offer a person with no account', async () => {
    const shop = createOpenShop();
    shop.addStaffMember({ displayName: 'Priya' });
    await openManageShop(shop);

    await pressControl(/^Transfer ownership/);

    expect(
      await screen.findByText(/^Nobody else has joined/),
    ).toBeOnTheScreen();
  });
});

describe('deleting the shop', () => {
  async function openDeleteSheet(shop) {
    await openManageShop(shop);
    await pressControl(/^Delete shop/);
  }

  it("is disabled until the shop's name is typed", async () => {
    await openDeleteSheet(createOpenShop());

    await fillField(NAME_LABEL, 'Juniper');

    const button = screen.getByRole('button', { name: 'Delete for good' });
    expect(button).toBeDisabled();
  });

  it('opens Create shop with a success toast', async () => {
    await openDeleteSheet(createOpenShop());

    await fillField(NAME_LABEL, 'juniper studio');
    await pressControl('Delete for good');

    expect(await screen.findByText('Create your shop')).toBeOnTheScreen();
    expect(screen.getByText('Juniper Studio was deleted')).toBeOnTheScreen();
  });

  it('lists the upcoming bookings instead of asking for the name', async () => {
    const shop = createOpenShop();
    shop.addBooking({ startAt: TEN_AM });

    await openDeleteSheet(shop);

    expect(await screen.findByText('Nora Whitfield')).toBeOnTheScreen();
    expect(screen.queryByLabelText(NAME_LABEL)).toBeNull();
  });

  it('offers to unpublish a shop that is still booked', async () => {
    const shop = createOpenShop();
    shop.addBooking({ startAt: TEN_AM });
    await openDeleteSheet(shop);

    await pressControl('Unpublish shop');

    expect(await screen.findByText('Not published')).toBeOnTheScreen();
  });

  it('lists a booking that was made while the sheet was open', async () => {
    const shop = createOpenShop();
    await openDeleteSheet(shop);
    await fillField(NAME_LABEL, 'Juniper Studio');

    shop.addBooking({ startAt: TEN_AM });
    await pressControl('Delete for good');

    expect(await screen.findByText('Nora Whitfield')).toBeOnTheScreen();
  });
});
