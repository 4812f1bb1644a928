import { describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import { readBody } from '../../test/client';
import {
  editSettings,
  postCustomerBooking,
} from '../../test/fixtures/customer-bookings';
import { createPublishedShop } from '../../test/fixtures/public-page';
import { createEmptyShop } from '../../test/fixtures/shops';

describe('the booking settings', () => {
  it('of a new shop are the defaults', async () => {
    const shop = await createEmptyShop();

    expect(await readBody(shop.owner.get('/booking-settings'))).toEqual({
      shopId: shop.id,
      leadTimeMin: 60,
      advanceDays: 60,
      slotStepMin: 15,
      confirmMode: 'auto',
      cancelCutoffHours: 24,
      notePrompt: null,
    });
  });

  it('keep every one of parallel changes to different fields', async () => {
    const { owner } = await createEmptyShop();
    const changes = { leadTimeMin: 0, advanceDays: 7, confirmMode: 'manual' };

    await Promise.all(
      Object.entries(changes).map(([field, value]) =>
        owner.patch('/booking-settings', { [field]: value }),
      ),
    );

    expect(await readBody(owner.get('/booking-settings'))).toMatchObject(
      changes,
    );
  });

  it('admit no customer booking if the lead time passes the advance window', async () => {
    const shop = await createPublishedShop();
    await editSettings(shop, { leadTimeMin: 10_080, advanceDays: 2 });

    const response = await postCustomerBooking(shop, await signIn());

    expect(response.body.code).toBe('outside_window');
  });

  it('store an empty note prompt as null', async () => {
    const { owner } = await createEmptyShop();
    await owner.patch('/booking-settings', { notePrompt: 'Any allergies?' });

    const response = await owner.patch('/booking-settings', { notePrompt: '' });

    expect(response.body.notePrompt).toBeNull();
  });
});
