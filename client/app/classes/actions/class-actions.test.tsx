import { screen } from '@testing-library/react-native';
import {
  CLASS_START_AT,
  createClassShop,
  openCancelSheet,
  openClass,
} from '@/test/screens/open-class';
import { fillField, pressControl, toggleSwitch } from '@/test/render-app';

const TESSA = {
  customerName: 'Tessa Moore',
  customerEmail: 'tessa@example.com',
};
const YUKI = { customerName: 'Yuki Tanaka', customerEmail: 'yuki@example.com' };

function listStatuses(shop) {
  return shop.bookings.map(({ status }) => status);
}

function listMessageTexts(shop) {
  return shop.conversations.map(({ messages }) =>
    messages.map(({ text }) => text),
  );
}

describe('Mark everyone completed', () => {
  it('says when it becomes available', async () => {
    await openClass(createClassShop(TESSA));

    expect(
      screen.getByRole('button', { name: 'Mark everyone completed' }),
    ).toBeDisabled();
    expect(
      screen.getByText(/once the class starts at 10:00\sAM$/),
    ).toBeOnTheScreen();
  });

  it('completes the attendees after the start', async () => {
    const shop = createClassShop(TESSA, YUKI);
    shop.server.nowMs = Date.parse(CLASS_START_AT);
    await openClass(shop);

    await pressControl('Mark everyone completed');
    await pressControl('Mark completed');

    await screen.findByText('Class completed');
    expect(listStatuses(shop)).toEqual(['completed', 'completed']);
  });
});

describe('Message everyone', () => {
  async function sendMessage() {
    await pressControl('Message everyone');
    await fillField('Message', 'Bring a comb.');
    await pressControl(/^Send to/);
  }

  it("writes in each attendee's conversation", async () => {
    const shop = createClassShop(TESSA, YUKI);
    await openClass(shop);

    await sendMessage();

    await screen.findByText('Message sent');
    expect(listMessageTexts(shop)).toEqual([
      ['Bring a comb.'],
      ['Bring a comb.'],
    ]);
  });

  it('sends once when it is retried after a lost response', async () => {
    const shop = createClassShop(TESSA);
    shop.server.loseNextResponse('POST /shops/:id/classes/message');
    await openClass(shop);
    await sendMessage();

    await pressControl('Retry');

    await screen.findByText('Message sent');
    expect(listMessageTexts(shop)).toEqual([['Bring a comb.']]);
  });
});

describe('Cancel class', () => {
  async function confirmCancellation() {
    await pressControl('Teacher unavailable', 'radio');
    await pressControl('Cancel class');
    await screen.findByText('No one is booked');
  }

  it('needs a reason', async () => {
    await openClass(createClassShop(TESSA));

    await openCancelSheet();

    expect(screen.getByRole('button', { name: 'Cancel class' })).toBeDisabled();
  });

  it('shows the block over the cancelled class', async () => {
    await openClass(createClassShop(TESSA, YUKI));
    await openCancelSheet();

    await confirmCancellation();

    expect(
      await screen.findByText('Cancelled: Braiding class'),
    ).toBeOnTheScreen();
  });

  it('adds no block when that is switched off', async () => {
    const shop = createClassShop(TESSA);
    await openClass(shop);
    await openCancelSheet();
    await toggleSwitch('Block this time');

    await confirmCancellation();

    expect(shop.timeBlocks).toEqual([]);
  });

  it('offers no block once the class has ended', async () => {
    const shop = createClassShop(TESSA);
    shop.server.nowMs = Date.parse('2027-06-07T12:00:00-04:00');
    await openClass(shop);

    await openCancelSheet();

    expect(screen.queryByText('Block this time')).not.toBeOnTheScreen();
  });

  it('asks for no reason when nobody is booked', async () => {
    const shop = createClassShop();
    const [service] = shop.services;
    service.startTimes = [
      { staffId: service.staffIds[0], weekday: 1, startMin: 600 },
    ];
    await openClass(shop);
    await openCancelSheet();

    await pressControl('Cancel class');

    await screen.findByText('Class cancelled');
    expect(shop.timeBlocks).toHaveLength(1);
  });
});
