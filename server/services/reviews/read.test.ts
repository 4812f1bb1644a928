import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, readBody, readItems } from '../../test/client';
import { readPageIds } from '../../test/paging';
import {
  createPublishedShop,
  getPublic,
} from '../../test/fixtures/public-page';
import { createReview } from '../../test/fixtures/reviews';
import { createShop } from '../../test/fixtures/shops';
import { executeSql } from '../../test/test-server';
import { NOW } from '../../test/time';

let shop;
/** Newest first. */
let reviewIds;

beforeEach(async () => {
  shop = await createPublishedShop();
  reviewIds = [];
  for (const fields of [
    { text: 'A', rating: 5 },
    { text: 'B', rating: 2, reply: 'Sorry' },
    { text: 'C', rating: 1, hidden: true },
    { text: 'D', rating: 5, reply: 'Thanks' },
    { text: 'E', rating: 5 },
  ]) {
    reviewIds.unshift((await createReview(shop, fields)).id);
  }
  await createReview(await createShop(), { text: 'Of another shop' });
});

describe('GET /reviews', () => {
  it.each([
    [{}, ['E', 'D', 'C', 'B', 'A']],
    [{ state: 'unanswered' }, ['E', 'A']],
    [{ state: 'hidden' }, ['C']],
    [{ rating: 5 }, ['E', 'D', 'A']],
    [{ state: 'unanswered', rating: 2 }, []],
  ])('lists the matches of %o, newest first', async (query, expectedTexts) => {
    const reviews = await readItems(shop.owner.get('/reviews', query));

    expect(reviews.map(({ text }) => text)).toEqual(expectedTexts);
  });

  it('continues each page at its nextCursor', async () => {
    expect(await readPageIds(shop.owner, '/reviews', { limit: 2 })).toEqual([
      reviewIds.slice(0, 2),
      reviewIds.slice(2, 4),
      reviewIds.slice(4),
    ]);
  });

  it('has no nextCursor on a last page that is full', async () => {
    const page = await readBody(shop.owner.get('/reviews', { limit: 5 }));

    expect(page.nextCursor).toBeNull();
  });

  it('lists each of the reviews that share an instant once', async () => {
    await executeSql('update reviews set created_at = $1', [NOW]);

    const pages = await readPageIds(shop.owner, '/reviews', { limit: 1 });

    expect(pages.flat().sort()).toEqual(reviewIds.sort());
  });

  it('refuses a cursor that no page gave', async () => {
    const response = await shop.owner.get('/reviews', { cursor: 'abc' });

    expect(response.body.fieldErrors).toHaveProperty('cursor');
  });
});

describe('GET /reviews/summary', () => {
  it('counts a hidden review only in hiddenCount', async () => {
    expect(await readBody(shop.owner.get('/reviews/summary'))).toEqual({
      average: 4.25,
      count: 4,
      distribution: [
        { rating: 5, count: 3 },
        { rating: 4, count: 0 },
        { rating: 3, count: 0 },
        { rating: 2, count: 1 },
        { rating: 1, count: 0 },
      ],
      unansweredCount: 2,
      hiddenCount: 1,
    });
  });
});

describe('GET /public/shops/:slug/reviews', () => {
  it('pages through the visible reviews', async () => {
    const path = `${shop.pagePath}/reviews`;

    expect(await readPageIds(createClient(), path, { limit: 2 })).toEqual([
      reviewIds.slice(0, 2),
      reviewIds.slice(3),
    ]);
  });

  it("ignores the team's filter for hidden reviews", async () => {
    const path = `${shop.pagePath}/reviews?state=hidden`;

    const reviews = await readItems(getPublic(path));

    expect(reviews.map(({ text }) => text)).toEqual(['E', 'D', 'B', 'A']);
  });
});
