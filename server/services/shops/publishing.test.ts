import { describe, expect, it } from 'vitest';
import { readBody } from '../../test/client';
import { createPhoto } from '../../test/fixtures/photos';
import {
  createEmptyShop,
  createShop,
  suspendShop,
} from '../../test/fixtures/shops';

function getSetup(shop) {
  return readBody(shop.owner.get('/setup'));
}

describe('the setup', () => {
  it('of a new shop has only the profile done', async () => {
    expect(await getSetup(await createEmptyShop())).toEqual({
      profile: true,
      service: false,
      hours: false,
      photo: false,
    });
  });

  it('does not count a work photo as the shop photo', async () => {
    const shop = await createShop();
    await createPhoto(shop, { kind: 'work' });

    expect((await getSetup(shop)).photo).toBe(false);
  });

  it('does not count a deleted service', async () => {
    const shop = await createShop();
    await shop.owner.delete(`/services/${shop.serviceId}`);

    expect((await getSetup(shop)).service).toBe(false);
  });

  it('does not count a service whose only staff member is inactive', async () => {
    const shop = await createShop();
    await shop.owner.patch(`/staff/${shop.staffId}`, { active: false });

    expect((await getSetup(shop)).service).toBe(false);
  });
});

describe('publishing', () => {
  it('succeeds with a service, hours and a photo', async () => {
    const shop = await createShop();
    await createPhoto(shop);

    const response = await shop.owner.post('/publish');

    expect(response.body.status).toBe('published');
  });

  it('is refused while a step is missing', async () => {
    const shop = await createShop();

    const response = await shop.owner.post('/publish');

    expect(response.body.code).toBe('setup_incomplete');
  });

  it('does not end a suspension', async () => {
    const shop = await createShop();
    await createPhoto(shop);
    await suspendShop(shop);

    const response = await shop.owner.post('/publish');

    expect(response.body.code).toBe('invalid_transition');
  });
});

describe('unpublishing', () => {
  it('makes the shop a draft', async () => {
    const shop = await createShop();
    await createPhoto(shop);
    await readBody(shop.owner.post('/publish'));

    const response = await shop.owner.post('/unpublish');

    expect(response.body.status).toBe('draft');
  });

  it('does not end a suspension', async () => {
    const shop = await createShop();
    await suspendShop(shop);

    const response = await shop.owner.post('/unpublish');

    expect(response.body.code).toBe('invalid_transition');
  });
});
