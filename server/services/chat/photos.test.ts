import { messagePhotoSchema, PHOTO_LIMITS } from '@dayline/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { cancelBooking } from '../../test/fixtures/bookings';
import {
  closeConversation,
  createConversation,
  createMessagePhoto,
  listMessages,
  postMessagePhoto,
  sendMessage,
} from '../../test/fixtures/chat';
import {
  countStatuses,
  readBody,
  readItems,
  sendInParallel,
} from '../../test/client';
import { createImage } from '../../test/fixtures/images';
import { getPhotoFile, postPhoto } from '../../test/fixtures/photos';
import { queueAtShopLock } from '../../test/shop-lock';
import { createShopClient } from '../../test/fixtures/shops';
import { listPhotoFiles } from '../../test/test-server';

describe('POST /photos with kind message', () => {
  it('answers with the photo of the conversation', async () => {
    const conversation = await createConversation();

    const response = await postMessagePhoto(
      conversation.customer,
      conversation,
    );

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      ...messagePhotoSchema.parse(response.body),
      shopId: conversation.shop.id,
      targetId: conversation.id,
    });
  });

  it('re-encodes the image', async () => {
    const conversation = await createConversation();
    const { customer, owner } = conversation;
    const file = await createImage({ width: 4096, height: 64 })
      .png()
      .toBuffer();

    const { url } = await readBody(
      postMessagePhoto(customer, conversation, {}, file),
    );

    const metadata = await sharp(
      await readBody(getPhotoFile(url, owner)),
    ).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 2048 });
  });

  it("does not repeat another participant's clientId", async () => {
    const conversation = await createConversation();
    const fields = { clientId: 'draft-1' };
    await createMessagePhoto(conversation, fields);

    const response = await postMessagePhoto(
      conversation.owner,
      conversation,
      fields,
    );

    expect(response.status).toBe(201);
  });

  it('does not repeat the clientId of another conversation', async () => {
    const conversation = await createConversation();
    const { shop, customer } = conversation;
    const fields = { clientId: 'draft-1' };
    const otherConversation = await createConversation({ shop, customer });
    await createMessagePhoto(otherConversation, fields);

    const photo = await createMessagePhoto(conversation, fields);

    expect(photo.targetId).toBe(conversation.id);
  });

  it('stores nothing for a repeated clientId', async () => {
    const conversation = await createConversation();
    const fields = { clientId: 'draft-1' };
    const photo = await createMessagePhoto(conversation, fields);

    const repeat = await postMessagePhoto(
      conversation.customer,
      conversation,
      fields,
    );

    expect(repeat).toMatchObject({ status: 200, body: photo });
    expect(await listPhotoFiles()).toHaveLength(2);
  });

  it('is outside the limit of a kind', async () => {
    const conversation = await createConversation();
    const count = PHOTO_LIMITS.maxCountPerKind + 1;

    const responses = await sendInParallel(count, () =>
      postMessagePhoto(conversation.owner, conversation),
    );

    expect(countStatuses(responses)).toEqual({ 201: count });
  });

  it('adds nothing to the gallery', async () => {
    const conversation = await createConversation();

    await createMessagePhoto(conversation);

    expect(await readItems(conversation.owner.get('/photos'))).toEqual([]);
  });

  it('is refused in a closed conversation, and leaves no file', async () => {
    const conversation = await createConversation();
    await closeConversation(conversation);

    const response = await postMessagePhoto(conversation.owner, conversation);

    expect(response.body.code).toBe('booking_not_allowed');
    expect(await listPhotoFiles()).toEqual([]);
  });

  it("does not find the customer's conversation under another shop", async () => {
    const { id, customer } = await createConversation();
    const { shop } = await createConversation({ customer });

    const response = await postMessagePhoto(customer, { id, shop });

    expect(response.status).toBe(404);
  });
});

describe('POST /photos from a non-member', () => {
  it('forbids a customer every other kind', async () => {
    const { shop, customer } = await createConversation();

    const response = await postPhoto(createShopClient(shop.id, customer), {
      kind: 'work',
    });

    expect(response.status).toBe(403);
  });

  it('forbids anyone else before it reads the body', async () => {
    const { shop } = await createConversation();
    const { customer: otherShopCustomer } = await createConversation();
    const client = createShopClient(shop.id, otherShopCustomer);

    const response = await client.post('/photos');

    expect(response.status).toBe(403);
  });
});

describe('a message with a photoId', () => {
  it('needs no text', async () => {
    const conversation = await createConversation();
    const photo = await createMessagePhoto(conversation);

    const message = await sendMessage(conversation.customer, conversation, {
      text: undefined,
      photoId: photo.id,
    });

    expect(message).toMatchObject({ text: '', photo });
    expect(await listMessages(conversation)).toEqual([message]);
  });

  it('cannot show the photo of another conversation', async () => {
    const conversation = await createConversation();
    const otherConversation = await createConversation({
      shop: conversation.shop,
    });
    const { id: photoId } = await createMessagePhoto(otherConversation);

    const error = await sendMessage(conversation.owner, conversation, {
      photoId,
    });

    expect(error.code).toBe('not_found');
  });
});

describe('the files of a chat image', () => {
  it.each(['url', 'thumbnailUrl'])('need a token at %s', async (field) => {
    const photo = await createMessagePhoto(await createConversation());

    const response = await getPhotoFile(photo[field]);

    expect(response.status).toBe(404);
  });

  it('must not be cached', async () => {
    const conversation = await createConversation();
    const { url } = await createMessagePhoto(conversation);

    const response = await getPhotoFile(url, conversation.customer);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('are deleted with the shop', async () => {
    const conversation = await createConversation();
    const { shop, booking, owner } = conversation;
    const { id: photoId } = await createMessagePhoto(conversation);
    await sendMessage(owner, conversation, { photoId });
    await cancelBooking(shop, booking);

    await readBody(owner.delete(''));

    expect(await listPhotoFiles()).toEqual([]);
  });

  it("are deleted when uploads precede and follow the shop's deletion at its lock", async () => {
    const conversation = await createConversation();
    const { shop, booking, owner, customer } = conversation;
    await cancelBooking(shop, booking);

    const responses = await queueAtShopLock(shop, [
      postMessagePhoto(customer, conversation),
      owner.delete(''),
      postMessagePhoto(customer, conversation),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([201, 204, 404]);
    expect(await listPhotoFiles()).toEqual([]);
  });
});
