import slugify from 'slugify';
import type { Database } from '../../models/database';
import { selectTakenSlugs } from '../../models/shops';

const MAX_BASE_LENGTH = 60;

/** For a name in a script that slugify cannot transliterate, such as Chinese. */
const DEFAULT_BASE = 'shop';

/** Returns the first free one of "studio-mia", "studio-mia-2", …. Call it under the creation lock. */
export async function generateSlug(
  database: Database,
  shopName: string,
  ownerId: string,
): Promise<string> {
  const base = toSlug(shopName) || DEFAULT_BASE;
  const takenSlugs = new Set(await selectTakenSlugs(database, base, ownerId));
  let slug = base;
  for (let suffix = 2; takenSlugs.has(slug); suffix += 1) {
    slug = `${base}-${suffix}`;
  }
  return slug;
}

function toSlug(text: string): string {
  return slugify(text, { lower: true, strict: true })
    .slice(0, MAX_BASE_LENGTH)
    .replace(/-$/, '');
}
