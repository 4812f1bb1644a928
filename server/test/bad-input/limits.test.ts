/** Each limit is a literal here, so that a changed constant fails. */
import { MS_PER_MINUTE } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { routes } from '../../routes';
import { postVerify, requestCode, signIn } from '../fixtures/accounts';
import { sendInParallel } from '../client';
import {
  editService,
  postCustomerBooking,
} from '../fixtures/customer-bookings';
import { JPEG_FILE } from '../fixtures/images';
import { postPhoto } from '../fixtures/photos';
import { createPublishedShop } from '../fixtures/public-page';
import {
  loadSamples,
  getSampleInput,
  listUnionSamples,
  sendSample,
} from '../route-samples';
import { createEmptyShop } from '../fixtures/shops';
import { expectNoChange } from '../stored-state';
import { advanceClock, dumpDatabase } from '../test-server';
import {
  loadEndpointSamples,
  selectFields,
  sendFieldValue,
  sendFrame,
} from './endpoints';

const PARAGRAPH_NAMES = [
  'text',
  'note',
  'reason',
  'bio',
  'reply',
  'description',
];

async function expectRefusal(sendRequest, expectedStatus, limitText) {
  const { status, body } = await expectNoChange(sendRequest);

  expect({ status, message: body.message }).toEqual({
    status: expectedStatus,
    message: expect.stringContaining(limitText),
  });
}

describe('a JSON body', () => {
  const jsonRoutes = routes.filter(
    ({ body, isMultipart }) => body && !isMultipart,
  );

  function sendPaddedSample(samples, route, byteCount) {
    const input = JSON.stringify(getSampleInput(samples, route)).padEnd(
      byteCount,
    );
    return sendSample(samples, route, { input }).type('json');
  }

  it('of 100 KB passes the validation of every route', async () => {
    const samples = await loadSamples();

    for (const route of jsonRoutes) {
      const { status } = await sendPaddedSample(samples, route, 102_400);
      // The routes share their samples, so an earlier write can cause a conflict.
      expect(status, route.path).toBeOneOf([200, 201, 204, 409, 422]);
    }
  });

  it('of one byte more is refused by every route', async () => {
    const samples = await loadSamples();

    for (const route of jsonRoutes) {
      await expectRefusal(
        () => sendPaddedSample(samples, route, 102_401),
        413,
        '102400 bytes',
      );
    }
  });
});

describe('a socket frame', () => {
  function createPaddedMessage(samples, byteCount) {
    const frame = listUnionSamples(samples).find(
      ({ type }) => type === 'message.send',
    );
    return JSON.stringify(frame).padEnd(byteCount);
  }

  it('of 64 KB is accepted', async () => {
    const samples = await loadEndpointSamples();

    const { status } = await sendFrame(
      samples.socket,
      createPaddedMessage(samples, 65_536),
    );

    expect(status).toBe(200);
  });

  it('of one byte more closes the socket with 1009', async () => {
    const samples = await loadEndpointSamples();

    const closeCode = await expectNoChange(() => {
      samples.socket.webSocket.send(createPaddedMessage(samples, 65_537));
      return samples.socket.closeCode;
    });

    expect(closeCode).toBe(1009);
  });
});

describe.each([
  ['a gallery photo', 'work', 'staff'],
  ['a chat image', 'message', 'conversations'],
])('%s', (_, kind, targetCollection) => {
  function postFile({ shop, idByCollection }, file) {
    const targetId = idByCollection[targetCollection];
    return postPhoto(shop.owner, { kind, targetId }, file);
  }

  it('of 10 MB is stored', async () => {
    const file = Buffer.concat([JPEG_FILE], 10_485_760);

    expect((await postFile(await loadSamples(), file)).status).toBe(201);
  });

  it('of one byte more is refused', async () => {
    const samples = await loadSamples();
    const file = Buffer.concat([JPEG_FILE], 10_485_761);

    await expectRefusal(() => postFile(samples, file), 413, '10485760 bytes');
  });

  it('whose header states 50,000,001 pixels is refused', async () => {
    const samples = await loadSamples();
    const file = Buffer.from(JPEG_FILE);
    const frameHeaderOffset = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(3561, frameHeaderOffset + 5);
    file.writeUInt16BE(14_041, frameHeaderOffset + 7);

    await expectRefusal(() => postFile(samples, file), 413, '50000000 pixels');
  });
});

describe('a paragraph', () => {
  const fields = selectFields(({ name }) => PARAGRAPH_NAMES.includes(name));

  it.each(fields.map((field) => [field.label, field]))(
    'of 2,000 characters is stored as %s',
    async (_, field) => {
      const text = '💇'.repeat(2000);

      await sendFieldValue(await loadEndpointSamples(), field, text);

      expect(JSON.stringify(await dumpDatabase())).toContain(text);
    },
  );

  it('of one character more is refused in every field', async () => {
    const samples = await loadEndpointSamples();

    for (const field of fields) {
      await expectRefusal(
        () => sendFieldValue(samples, field, 'a'.repeat(2001)),
        400,
        '<=2000 characters',
      );
    }
  });
});

describe.each([
  {
    limitName: 'page size of 200',
    fields: selectFields(({ name }) => name === 'limit'),
    lastValue: 200,
    nextValue: 201,
    limitText: '<=200',
  },
  {
    // The sample ranges start on 2030-06-03.
    limitName: 'slot range of 42 days',
    fields: selectFields(
      ({ name, endpoint }) => name === 'to' && endpoint.name.endsWith('/slots'),
    ),
    lastValue: '2030-07-14',
    nextValue: '2030-07-15',
    limitText: '42 days',
  },
])('the $limitName', ({ fields, lastValue, nextValue, limitText }) => {
  it('is accepted by every route', async () => {
    const samples = await loadSamples();

    for (const field of fields)
      await sendFieldValue(samples, field, lastValue).expect(200);

    expect(fields).not.toHaveLength(0);
  });

  it('cannot be exceeded on any route', async () => {
    const samples = await loadSamples();

    for (const field of fields) {
      await expectRefusal(
        () => sendFieldValue(samples, field, nextValue),
        400,
        limitText,
      );
    }
  });
});

describe('the right sign-in code', () => {
  const EMAIL = 'mia@example.com';

  it('is refused after 10 minutes', async () => {
    const code = await requestCode(EMAIL);
    advanceClock(10 * MS_PER_MINUTE);

    await expectRefusal(() => postVerify(EMAIL, code), 422, '10 minutes');
  });

  it('is refused as the 6th attempt', async () => {
    const code = await requestCode(EMAIL);
    const wrongCode = code === '000000' ? '111111' : '000000';
    await sendInParallel(5, () => postVerify(EMAIL, wrongCode));

    await expectRefusal(() => postVerify(EMAIL, code), 422, '5 attempts');
  });
});

it('stores 30 photos of one kind and refuses the next', async () => {
  const { owner } = await createEmptyShop();
  await sendInParallel(30, () => postPhoto(owner).expect(201));

  await expectRefusal(() => postPhoto(owner), 422, '30 photos');
});

it('stores 10 upcoming bookings of one customer and refuses the next', async () => {
  const shop = await createPublishedShop();
  const customer = await signIn();
  await editService(shop, { capacity: 50 });
  await sendInParallel(10, () =>
    postCustomerBooking(shop, customer).expect(201),
  );

  await expectRefusal(
    () => postCustomerBooking(shop, customer),
    422,
    '10 upcoming',
  );
});
