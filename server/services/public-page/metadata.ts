/** What search engines and link previews read of a shop's page. Neither has an access code. */
import { getPhotoUrls, getShopPath, type Shop } from '@dayline/core';
import { selectPhotos } from '../../models/photos';
import type { RequestContext } from '../context';
import { requirePublishedShop } from './access';

const MAX_DESCRIPTION_LENGTH = 200;

const graphemeSegmenter = new Intl.Segmenter();

/** Its URLs are absolute. */
export interface PageMetadata {
  title: string;
  description: string;
  url: string;
  image?: { url: string; width: number; height: number; altText: string };
}

/** Returns null for a private shop. */
export async function getShopMetadata(
  context: RequestContext,
): Promise<PageMetadata | null> {
  const { database, settings } = context;
  const shop = await requirePublishedShop(context);
  if (shop.visibility !== 'public') return null;

  const [cover] = await selectPhotos(database, shop.id, { kind: 'shop' });
  return {
    title: shop.name,
    description: summarizeShop(shop),
    url: settings.publicUrl + getShopPath(shop.slug),
    image: cover && {
      url: settings.publicUrl + getPhotoUrls(cover.id).url,
      width: cover.width,
      height: cover.height,
      altText: cover.caption || shop.name,
    },
  };
}

function summarizeShop({ name, description }: Shop): string {
  const text =
    description.replace(/\s+/g, ' ') || `Book an appointment at ${name}.`;
  // A cut at the start of a grapheme splits no emoji or accent.
  const overflow = graphemeSegmenter
    .segment(text)
    .containing(MAX_DESCRIPTION_LENGTH);
  return overflow ? `${text.slice(0, overflow.index).trimEnd()}…` : text;
}
