import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createOpenShop } from '@/test/create-shop';
import { openShop, pressControl, setOnline } from '@/test/render-app';

const TEN_AM = '2027-06-07T10:00:00-04:00';
const NORA_BLOCK = /^Nora Whitfield, Cut and finish with Maya/;

async function openToday(shop, options) {
  const app = await openShop(shop, options);
  await screen.findByTestId('timeline');
  return app;
}

function resumeApp({ server }, timestamp) {
  server.nowMs = Date.parse(timestamp);
  act(() => focusManager.onFocus());
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

describe('the header', () => {
  it("shows the shop's date on a phone in another timezone", async () => {
    await openToday(createOpenShop(), {
      locale: { timezone: 'Pacific/Kiritimati' },
    });

    expect(await findHeading(/Jun 7/)).toBeOnTheScreen();
  });

  it("opens Shop picker from the shop's name", async () => {
    await openToday(createOpenShop());

    await pressControl('Juniper Studio, switch shop');

    expect(await findHeading('Your shops')).toBeOnTheScreen();
  });

  it.each(['New booking', 'Walk-in'])(
    'disables %s while offline',
    async (name) => {
      const { device } = await openToday(createOpenShop());

      await setOnline(device, false);

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );
});

describe('the summary', () => {
  it('leaves no-shows out of the booked value', async () => {
    const shop = createOpenShop({ priceMinor: 5500 });
    shop.addBooking({ startAt: TEN_AM, status: 'no_show' });
    shop.addBooking({ startAt: TEN_AM });

    await openToday(shop);

    expect(screen.getByText('2 bookings · $55 booked')).toBeOnTheScreen();
  });

  it('counts the bookings of every page', async () => {
    const shop = createOpenShop({ capacity: 50 });
    for (let index = 0; index < 201; index++) {
      shop.addBooking({ startAt: `2027-06-07T1${index % 5}:00:00-04:00` });
    }

    await openToday(shop);

    expect(screen.getByText(/^201 bookings/)).toBeOnTheScreen();
  });

  it('opens the requests, overdue ones included', async () => {
    const shop = createOpenShop();
    shop.addBooking({
      startAt: '2027-06-01T10:00:00-04:00',
      status: 'pending',
    });
    await openToday(shop);

    await pressControl('1 Request');

    expect(await screen.findByText('Nora Whitfield')).toBeOnTheScreen();
  });

  it('opens the next booking', async () => {
    const shop = createOpenShop();
    shop.addBooking({ startAt: TEN_AM });
    await openToday(shop);

    await pressControl(/Next · in 2 h/);

    expect(await findHeading('History')).toBeOnTheScreen();
  });

  it('messages the next customer', async () => {
    const shop = createOpenShop();
    shop.addBooking({ startAt: TEN_AM, customerPhone: '+12125550142' });
    const { device } = await openToday(shop);

    await pressControl('Message Nora Whitfield');

    expect(device.links.openUrl).toHaveBeenCalledWith('sms:+12125550142');
  });

  it("opens a draft shop's checklist", async () => {
    const shop = createOpenShop();
    shop.profile.status = 'draft';
    await openShop(shop);
    await pressControl('Back');

    await pressControl(/Finish setup/);

    expect(await findHeading('Set up your shop')).toBeOnTheScreen();
  });

  it('says that the shop is suspended', async () => {
    const shop = createOpenShop();
    shop.profile.status = 'suspended';

    await openToday(shop);

    expect(screen.getByText('This shop is suspended')).toBeOnTheScreen();
  });

  it('can be hidden', async () => {
    await openToday(createOpenShop());

    await pressControl('Hide summary');

    expect(screen.queryByLabelText('0 Requests')).not.toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  it('opens a booking from its block', async () => {
    const shop = createOpenShop();
    shop.addBooking({ startAt: TEN_AM });
    await openToday(shop);

    await pressControl(NORA_BLOCK);

    expect(await findHeading('History')).toBeOnTheScreen();
  });

  it('leaves off declined and cancelled bookings', async () => {
    const shop = createOpenShop();
    shop.addBooking({ startAt: TEN_AM, status: 'declined' });
    shop.addBooking({ startAt: TEN_AM, status: 'cancelled_by_customer' });

    await openToday(shop);

    expect(screen.queryByText('Nora Whitfield')).not.toBeOnTheScreen();
  });

  it('shows the staff role only their own column', async () => {
    const shop = createOpenShop();
    shop.addStaffMember({ displayName: 'Theo' });
    shop.membership.role = 'staff';

    await openToday(shop);

    expect(screen.getByText(/^(Maya|Theo)$/)).toHaveTextContent('Maya');
  });

  it('offers a new booking on an empty day', async () => {
    await openToday(createOpenShop());

    await pressControl('Add a booking');

    expect(await findHeading('New booking')).toBeOnTheScreen();
  });

  it('does not prompt for a booking on a closed day', async () => {
    const shop = createOpenShop();
    shop.addDayOff({ startDate: '2027-06-07' });

    await openToday(shop);

    expect(screen.queryByText('Nothing booked')).not.toBeOnTheScreen();
  });

  it('shows a new booking after a pull to refresh', async () => {
    const shop = createOpenShop();
    await openToday(shop);
    shop.addBooking({ startAt: TEN_AM });

    const { refreshControl } = screen.getByTestId('timeline').props;
    act(() => refreshControl.props.onRefresh());

    expect(await screen.findByLabelText(NORA_BLOCK)).toBeOnTheScreen();
  });

  it("moves to the next day at the shop's midnight", async () => {
    const shop = createOpenShop();
    shop.addBooking({ startAt: '2027-06-08T10:00:00-04:00' });
    await openToday(shop);

    resumeApp(shop, '2027-06-08T00:00:00-04:00');

    expect(await screen.findByLabelText(NORA_BLOCK)).toBeOnTheScreen();
  });
});

describe('scrolling to the current time', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  async function openTimelineAtNoon() {
    const shop = createOpenShop();
    shop.server.nowMs = Date.parse('2027-06-07T12:00:00-04:00');
    await openToday(shop);
    scrollTo.mockClear();
    fireEvent(screen.getByTestId('timeline'), 'layout', {
      nativeEvent: { layout: { height: 400 } },
    });
    return shop;
  }

  it('happens when the timeline opens', async () => {
    await openTimelineAtNoon();

    expect(scrollTo).toHaveBeenCalledWith({ y: 80, animated: false });
  });

  it('does not repeat when a minute passes', async () => {
    const shop = await openTimelineAtNoon();

    resumeApp(shop, '2027-06-07T12:01:00-04:00');

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  it('repeats after hours in the background', async () => {
    const shop = await openTimelineAtNoon();

    resumeApp(shop, '2027-06-07T15:00:00-04:00');

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 320, animated: false });
  });
});
