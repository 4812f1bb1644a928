import { describe, expect, it } from 'vitest';
import { createClient, readBody } from '../test/client';
import { startDatabaseProxy } from '../test/database-proxy';
import { createPhoto } from '../test/fixtures/photos';
import {
  createPrivateShop,
  createPublishedShop,
  getHtml,
} from '../test/fixtures/public-page';
import { executeSql, startSecondServer } from '../test/test-server';

const SHOP_PATH = '/book/studio-mia';
const NOINDEX_TAG = '<meta name="robots" content="noindex" />';

/** Returns the escaped `content` of each meta tag, by its name or property. */
async function readMetaTags(path = SHOP_PATH) {
  const { text } = await getHtml(path).expect(200);
  const matches = text.matchAll(/<meta \w+="([^"]+)" content="([^"]*)" \/>/g);
  return Object.fromEntries(
    [...matches].map(([, key, content]) => [key, content]),
  );
}

function expectUnindexedPage(response, expectedStatus) {
  expect(response).toMatchObject({
    status: expectedStatus,
    type: 'text/html',
    text: expect.stringContaining(NOINDEX_TAG),
  });
}

describe('the HTML of a public shop', () => {
  it('has the tags of a link preview', async () => {
    const { photo } = await createPublishedShop();

    expect(await readMetaTags()).toMatchObject({
      description: 'Cuts and colour',
      'og:title': 'Studio Mia',
      'og:description': 'Cuts and colour',
      'og:url': 'http://dayline.example/book/studio-mia',
      'og:image': `http://dayline.example${photo.url}`,
      'og:image:width': '80',
      'twitter:card': 'summary_large_image',
    });
  });

  it.each([SHOP_PATH, '/book/STUDIO-MIA/time?service=1'])(
    'has its title and canonical URL at %s',
    async (path) => {
      await createPublishedShop();

      const { text } = await getHtml(path);

      expect(text.match(/<title>.*<\/title>/g)).toEqual([
        '<title>Studio Mia · Dayline</title>',
      ]);
      expect(text).toContain(
        '<link rel="canonical" href="http://dayline.example/book/studio-mia" />',
      );
      expect(text).not.toContain(NOINDEX_TAG);
    },
  );

  it('has the first shop photo as its image', async () => {
    const shop = await createPublishedShop();
    const cover = await createPhoto(shop);
    await readBody(
      shop.owner.put('/photos/order', { ids: [cover.id, shop.photo.id] }),
    );

    expect((await readMetaTags())['og:image']).toContain(cover.id);
  });

  it('has no image without a shop photo', async () => {
    await createPublishedShop();
    await executeSql(`update photos set kind = 'work'`);

    expect(await readMetaTags()).not.toHaveProperty('og:image');
  });

  it('escapes markup and quotes', async () => {
    const markup = `"'></title><script>&`;
    const shop = await createPublishedShop({
      name: markup,
      description: markup,
    });
    await readBody(
      shop.owner.patch(`/photos/${shop.photo.id}`, { caption: markup }),
    );

    const { text } = await getHtml(SHOP_PATH);

    expect(text).not.toContain('<script>');
    expect(text).toContain(
      'content="&quot;&#39;&gt;&lt;/title&gt;&lt;script&gt;&amp;"',
    );
  });

  it('keeps the patterns of String.replace as text', async () => {
    await createPublishedShop({ name: 'Cuts $$ $& $`' });

    expect((await readMetaTags())['og:title']).toBe('Cuts $$ $&amp; $`');
  });

  it.each([
    ['on one line', 'Cuts\n\nand colour', 'Cuts and colour'],
    ['if the shop has none', '', 'Book an appointment at Studio Mia.'],
    [
      'that is truncated between characters',
      `${'a'.repeat(199)}💇 and more`,
      `${'a'.repeat(199)}…`,
    ],
  ])('has a description %s', async (_, description, expectedDescription) => {
    await createPublishedShop({ description });

    expect((await readMetaTags()).description).toBe(expectedDescription);
  });
});

describe('the HTML of any other shop', () => {
  it('has only the noindex tag for a private shop', async () => {
    await createPrivateShop();

    expect(await readMetaTags()).toEqual({ robots: 'noindex' });
  });

  it.each(['unknown', 'studio%00mia'])(
    'is not found for the slug %s',
    async (slug) => {
      expectUnindexedPage(await getHtml(`/book/${slug}`), 404);
    },
  );

  it.each(['draft', 'suspended'])(
    'is the same for a %s shop as for none',
    async (shopStatus) => {
      const { status, text } = await getHtml(SHOP_PATH);
      await createPublishedShop();
      await executeSql('update shops set status = $1', [shopStatus]);

      expect(await getHtml(SHOP_PATH)).toMatchObject({ status, text });
    },
  );
});

describe('the HTML of a shop that cannot be read', () => {
  it('has status 429 once API requests have used up the rate limit', async () => {
    const client = createClient({
      url: await startSecondServer({ rateLimitPerMinute: 1 }),
    });
    await client.get('/public/shops').expect(200);

    const response = await getHtml(SHOP_PATH, client);

    expectUnindexedPage(response, 429);
    expect(response.headers).toHaveProperty('retry-after');
  });

  it('has status 503 during an outage of PostgreSQL', async () => {
    const proxy = await startDatabaseProxy();
    const url = await startSecondServer({ databaseUrl: proxy.url });
    proxy.resetConnections(/find_published_shop/);

    expectUnindexedPage(await getHtml(SHOP_PATH, createClient({ url })), 503);
  });
});

describe('the other pages', () => {
  it('let the search be indexed', async () => {
    expect(await readMetaTags('/')).not.toHaveProperty('robots');
  });

  it.each([
    '/account',
    '/account/bookings/1/messages',
    '/open',
    '/unsubscribe/token',
  ])('keep %s from being indexed', async (path) => {
    expectUnindexedPage(await getHtml(path), 200);
  });
});

describe('an unknown path', () => {
  it.each(['/unknown', '/account/unknown', '/account/bookings/1/unknown'])(
    'gets the site with status 404 in a browser at %s',
    async (path) => {
      expectUnindexedPage(await getHtml(path), 404);
    },
  );

  it('has status 404 under a published shop', async () => {
    await createPublishedShop();

    expectUnindexedPage(await getHtml(`${SHOP_PATH}/unknown`), 404);
  });

  it.each([
    ['get', 'application/json, text/plain, */*'],
    ['get', 'image/webp,*/*;q=0.8'],
    ['post', 'text/html'],
  ])('gets JSON for a %s that accepts %s', async (method, acceptedTypes) => {
    const client = createClient();

    const response = await client[method]('/unknown').accept(acceptedTypes);

    expect(response.body.code).toBe('not_found');
  });
});

it.each([
  ['/', 'no-cache'],
  ['/assets/index.css', 'public, max-age=31536000, immutable'],
])('serves %s with Cache-Control %s', async (path, expectedHeader) => {
  const { headers } = await createClient().get(path).expect(200);

  expect(headers['cache-control']).toBe(expectedHeader);
});
