import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { FakeServer } from '@/test/fake-server/fake-server';
import { addReview } from '@/test/fake-server/routes/page';
import { navigateToPreview } from '@/test/screens/open-reviews';
import { openShop, openTab, pressControl } from '@/test/render-app';

async function openPreview(shop) {
  await openShop(shop);
  if (shop.profile.status === 'draft') await pressControl('Back');
  await openTab('Shop');
  await navigateToPreview();
}

describe('access', () => {
  it.each([
    [{}, 'Everyone can see this page'],
    [{ visibility: 'private' }, 'Only people with a code can see this page'],
    [{ status: 'draft' }, 'Nobody can see this page until you publish'],
    [
      { status: 'suspended' },
      'Nobody can see this page while your shop is suspended',
    ],
  ])('describes a shop with %j as %j', async (profile, expected) => {
    const shop = new FakeServer().addShop(profile);
    shop.addRow(shop.accessCodes, {
      code: 'FRIENDS',
      label: '',
      active: true,
      uses: 0,
    });

    await openPreview(shop);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows none of the page of a private shop with no active code', async () => {
    await openPreview(new FakeServer().addShop({ visibility: 'private' }));

    await screen.findByRole('button', { name: 'Manage access' });
    expect(screen.getByText('Not accessible without code')).toBeOnTheScreen();
    expect(screen.queryByText('Juniper Studio')).toBeNull();
  });

  it('returns to Public content on Manage access', async () => {
    await openPreview(new FakeServer().addShop({ visibility: 'private' }));

    await pressControl('Manage access');

    expect(
      await screen.findByRole('heading', { name: 'Public content' }),
    ).toBeOnTheScreen();
  });
});

describe('the header', () => {
  it('says that the shop is closed on its day off', async () => {
    const shop = createOpenShop();
    shop.addDayOff({ startDate: '2027-06-07' });

    await openPreview(shop);

    expect(await screen.findByText('Closed today')).toBeOnTheScreen();
  });

  it('opens only the shop photos from the cover', async () => {
    const shop = createOpenShop();
    shop.addPhoto({ kind: 'work' });
    shop.addPhoto();
    shop.addPhoto();
    await openPreview(shop);

    await pressControl('Shop photo 1 of 2');

    expect(await screen.findByText('Photo 1 of 2')).toBeOnTheScreen();
  });
});

describe('the sections', () => {
  it('shows who performs a service on Book', async () => {
    const shop = createOpenShop();
    shop.addStaffMember({ displayName: 'Theo' });
    await openPreview(shop);

    await pressControl(/^Cut and finish/);

    expect(await screen.findByText('Maya')).toBeOnTheScreen();
    expect(screen.queryByText('Theo')).toBeNull();
  });

  it('has nothing to book when the only service is off', async () => {
    await openPreview(createOpenShop({ active: false }));

    expect(await screen.findByText('Nothing to book yet')).toBeOnTheScreen();
  });

  it('introduces a staff member by title and bio', async () => {
    const shop = createOpenShop();
    shop.addStaffMember({
      displayName: 'Theo',
      title: 'Barber',
      bio: 'Fades.',
    });
    await openPreview(shop);

    await pressControl('Team', 'tab');

    expect(screen.getByText('Barber')).toBeOnTheScreen();
    expect(screen.getByText('Fades.')).toBeOnTheScreen();
  });

  it('opens the tapped work photo at full size', async () => {
    const shop = createOpenShop();
    shop.addPhoto();
    shop.addPhoto({ kind: 'work' });
    shop.addPhoto({ kind: 'work', caption: 'Copper balayage' });
    await openPreview(shop);

    await pressControl('Work', 'tab');
    await pressControl('Copper balayage');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('names a reviewer by first name and initial', async () => {
    const shop = createOpenShop();
    addReview(shop, { customerName: 'Nora Whitfield' });
    await openPreview(shop);

    await pressControl('Reviews', 'tab');

    expect(screen.getByText(/Nora/)).toHaveTextContent('Nora W.');
  });

  it("lists a class's times with their teacher", async () => {
    const shop = createOpenShop({ name: 'Yoga' });
    shop.services[0].startTimes = [
      { staffId: shop.staff[0].id, weekday: 2, startMin: 600 },
    ];
    await openPreview(shop);

    await pressControl(/^Yoga/);

    expect(await screen.findByText(/^10:00.AM with Maya/)).toBeOnTheScreen();
  });

  it('lists the hours for one date', async () => {
    const shop = createOpenShop();
    shop.addDateHours({
      date: '2027-06-11',
      ranges: [{ openMin: 540, closeMin: 1260 }],
    });
    await openPreview(shop);

    await pressControl('About', 'tab');

    expect(screen.getByText('Fri, Jun 11')).toBeOnTheScreen();
    expect(screen.getByText('9:00 AM – 9:00 PM')).toBeOnTheScreen();
  });

  it('lists both ranges of a day with a break', async () => {
    const shop = new FakeServer().addShop();
    shop.addHours({ weekdays: [2], openMin: 540, closeMin: 720 });
    shop.addHours({ weekdays: [2], openMin: 780, closeMin: 1440 });
    await openPreview(shop);

    await pressControl('About', 'tab');

    expect(
      screen.getByText('9:00 AM – 12:00 PM 1:00 PM – Midnight'),
    ).toBeOnTheScreen();
  });
});
