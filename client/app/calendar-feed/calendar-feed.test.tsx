import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createOpenShop } from '@/test/create-shop';
import { openMyProfile } from '@/test/screens/open-staff-profile';
import { pressControl, setOnline } from '@/test/render-app';

async function openFeed(shop) {
  const { device } = await openMyProfile(shop);
  await pressControl(/^Calendar feed/);
  return device;
}

function createShopWithFeed() {
  const shop = createOpenShop();
  shop.calendarFeed = { createdAt: '2027-05-03T14:00:00.000Z' };
  return shop;
}

async function turnOnFeed() {
  const shop = createOpenShop();
  const device = await openFeed(shop);
  await pressControl('Turn on calendar feed');
  await screen.findByText('Your link is ready');
  return { ...device, shop, url: shop.calendarFeed.url };
}

describe('a new link', () => {
  it('can be copied', async () => {
    const { sharing, url } = await turnOnFeed();

    await pressControl('Copy link');

    await screen.findByText('Link copied');
    expect(sharing.copyText).toHaveBeenCalledWith(url);
  });

  it('is withdrawn once another phone has replaced it', async () => {
    const { shop } = await turnOnFeed();

    shop.calendarFeed = { createdAt: '2027-06-07T13:00:00.000Z' };
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    act(() => focusManager.onFocus());

    await screen.findByText('Your feed is on');
    expect(screen.queryByText('Copy link')).toBeNull();
  });

  if (Platform.OS === 'ios') {
    it('opens Apple Calendar as a webcal URL', async () => {
      const { links, url } = await turnOnFeed();

      await pressControl(/^Apple Calendar/);

      expect(links.openUrl).toHaveBeenCalledWith(
        url.replace('https', 'webcal'),
      );
    });
  } else {
    it('is not offered to Apple Calendar', async () => {
      await turnOnFeed();

      expect(screen.queryByText('Apple Calendar')).toBeNull();
    });
  }

  it("can be sent as a link to Google Calendar's site", async () => {
    const { sharing, url } = await turnOnFeed();

    await pressControl(/^Google Calendar/);
    await pressControl('Send to my computer');

    const cid = encodeURIComponent(url.replace('https', 'webcal'));
    expect(sharing.shareText).toHaveBeenCalledWith(
      `https://calendar.google.com/calendar/r?cid=${cid}`,
    );
  });
});

describe('a feed that is on', () => {
  it('shows its date and no link', async () => {
    await openFeed(createShopWithFeed());

    expect(await screen.findByText('Link from May 3, 2027')).toBeOnTheScreen();
    expect(screen.queryByText('Copy link')).toBeNull();
  });

  it('shows a new link after a confirmation', async () => {
    const shop = createShopWithFeed();
    await openFeed(shop);

    await pressControl('Get a new link');
    await pressControl('Replace link');

    await screen.findByText('Your old link no longer works');
    expect(await screen.findByText(shop.calendarFeed.url)).toBeOnTheScreen();
  });

  it('turns off after a confirmation', async () => {
    const shop = createShopWithFeed();
    await openFeed(shop);

    await pressControl('Turn off');
    await pressControl('Turn off feed');

    await screen.findByRole('button', { name: 'Turn on calendar feed' });
    expect(shop.calendarFeed).toBeUndefined();
  });
});

it('lets the staff role retry a failed turn-on', async () => {
  const shop = createOpenShop();
  shop.membership.role = 'staff';
  await openFeed(shop);
  const restoreRoute = shop.server.failRoute('POST /shops/:id/calendar-feed');
  await pressControl('Turn on calendar feed');
  await screen.findByText("Couldn't turn on your feed.");
  restoreRoute();

  await pressControl('Retry');

  expect(await screen.findByText('Your link is ready')).toBeOnTheScreen();
});

it('cannot be turned on offline', async () => {
  const device = await openFeed(createOpenShop());
  const button = await screen.findByRole('button', {
    name: 'Turn on calendar feed',
  });

  await setOnline(device, false);

  expect(button).toBeDisabled();
});

it('explains that a member with no staff profile has no schedule', async () => {
  const shop = createOpenShop();
  shop.membership.staffId = null;

  await openFeed(shop);

  expect(await screen.findByText('No schedule of your own')).toBeOnTheScreen();
  expect(screen.queryByText('Turn on calendar feed')).toBeNull();
});
