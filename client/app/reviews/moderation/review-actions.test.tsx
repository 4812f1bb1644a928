import { fireEventAsync, screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { addReview } from '@/test/fake-server/routes/page';
import { openReviews } from '@/test/screens/open-reviews';
import { fillField, pressControl, setOnline } from '@/test/render-app';

const UPDATE_ROUTE = 'PATCH /shops/:id/reviews/:id';

async function openReview(fields = {}) {
  const shop = createOpenShop();
  const review = addReview(shop, { customerName: 'Leo', ...fields });
  return { ...(await openReviews(shop)), review };
}

async function typeReply(text) {
  const app = await openReview();
  await pressControl('Reply to Leo');
  await fillField('Public reply', text);
  return app;
}

describe('a new reply', () => {
  it('shows in the list before the list has refetched', async () => {
    const { server } = await typeReply('Thank you!');
    server.pauseRoute('GET /shops/:id/reviews');

    await pressControl('Post reply');

    expect(await screen.findByText('Thank you!')).toBeOnTheScreen();
  });

  it('is sent with later edits on Retry', async () => {
    const { server, review } = await typeReply('Thank you');
    server.loseNextResponse(UPDATE_ROUTE);
    await pressControl('Post reply');
    await screen.findByRole('button', { name: 'Retry' });

    await fillField('Public reply', 'Thank you, Leo');
    await pressControl('Retry');

    await screen.findByText('Reply saved');
    expect(review.reply).toBe('Thank you, Leo');
  });

  it('keeps its text when it is too long', async () => {
    const text = 'a'.repeat(2001);
    await typeReply(text);

    await pressControl('Post reply');

    await screen.findByText('Use 2000 characters or fewer.');
    expect(screen.getByLabelText('Public reply')).toHaveDisplayValue(text);
  });

  it('asks before Close discards its text', async () => {
    await typeReply('Thank you!');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Thank you!')).toBeOnTheScreen();
  });

  it('asks before a swipe back discards its text', async () => {
    await typeReply('Thank you!');

    await fireEventAsync(
      screen.getByText('Reply to this review'),
      'nativeDismissCancelled',
      { nativeEvent: { dismissCount: 1 } },
    );
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Thank you!')).toBeOnTheScreen();
  });
});

describe('an existing reply', () => {
  async function openReply() {
    const app = await openReview({ reply: 'Thanks' });
    await pressControl('Edit reply to Leo');
    return app;
  }

  it('is replaced by the edited text', async () => {
    const { review } = await openReply();
    expect(screen.getByLabelText('Public reply')).toHaveDisplayValue('Thanks');

    await fillField('Public reply', 'Thanks, Leo');
    await pressControl('Save');

    await screen.findByText('Reply saved');
    expect(review.reply).toBe('Thanks, Leo');
  });

  it('is not removed by saving a blank field', async () => {
    const { review } = await openReply();

    await fillField('Public reply', '  ');
    await pressControl('Save');

    await screen.findByText("This can't be empty.");
    expect(review.reply).toBe('Thanks');
  });

  it('is removed after a confirmation', async () => {
    const { review } = await openReply();

    await pressControl('Remove');
    await pressControl('Remove reply');

    await screen.findByRole('button', { name: 'Reply to Leo' });
    expect(review.reply).toBeNull();
  });
});

it('unhides a review with one tap', async () => {
  const { review } = await openReview({ hidden: true });

  await pressControl('Unhide review by Leo');

  await screen.findByRole('button', { name: 'Hide review by Leo' });
  expect(review.hidden).toBe(false);
});

it('leaves a review hidden when Retry follows a lost response', async () => {
  const { server, review } = await openReview();
  server.loseNextResponse(UPDATE_ROUTE);
  await pressControl('Hide review by Leo');
  await pressControl('Hide review');

  await pressControl('Retry');

  await screen.findByText('Review hidden');
  expect(review.hidden).toBe(true);
});

it('disables Reply and Hide while offline', async () => {
  const { device } = await openReview();
  await screen.findByRole('button', { name: 'Reply to Leo' });

  await setOnline(device, false);

  expect(screen.getByLabelText('Reply to Leo')).toBeDisabled();
  expect(screen.getByLabelText('Hide review by Leo')).toBeDisabled();
});
