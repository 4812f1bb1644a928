import { fileURLToPath } from 'node:url';
import type { Database } from '@dayline/server/models/database';
import type { PhotoStorage } from '@dayline/server/adapters/photo-storage';
import { insertPhoto } from '@dayline/server/models/photos';
import { writePhotoFiles } from '@dayline/server/services/photos/files';
import {
  encodeImage,
  type EncodedImage,
} from '@dayline/server/services/photos/image';
import sharp from 'sharp';
import { getByName } from './get-by-name';
import type { Salon } from './salon';
import type { StaffName } from './salon-data';

type PhotoTarget =
  | { kind: 'shop' }
  | { kind: 'service'; serviceName: string }
  | { kind: 'work'; staffName: StaffName };

/** `fileName` is in `artwork/`. */
type Artwork = PhotoTarget & { fileName: string; caption: string };

type RenderedArtwork = Artwork & { image: EncodedImage };

/** The first one is the shop's cover. */
const ARTWORKS: Artwork[] = [
  { kind: 'shop', fileName: 'styling-chairs.svg', caption: 'The studio' },
  { kind: 'shop', fileName: 'storefront.svg', caption: 'Our yellow door' },
  { kind: 'shop', fileName: 'lounge.svg', caption: 'The lounge' },
  {
    kind: 'service',
    serviceName: 'Cut and finish',
    fileName: 'scissors-and-comb.svg',
    caption: 'Tools of the trade',
  },
  {
    kind: 'service',
    serviceName: 'Gel manicure',
    fileName: 'nail-polish.svg',
    caption: 'This season’s shades',
  },
  {
    kind: 'work',
    staffName: 'Maya',
    fileName: 'balayage.svg',
    caption: 'Honey balayage',
  },
  {
    kind: 'work',
    staffName: 'Imani',
    fileName: 'braid.svg',
    caption: 'A classic three-strand braid',
  },
  {
    kind: 'work',
    staffName: 'Theo',
    fileName: 'skin-fade.svg',
    caption: 'Mid skin fade',
  },
];

/** Rasterizes each drawing and encodes it as the server encodes an upload. */
export function renderArtworks(): Promise<RenderedArtwork[]> {
  return Promise.all(
    ARTWORKS.map(async (artwork) => {
      const url = new URL(`artwork/${artwork.fileName}`, import.meta.url);
      const file = await sharp(fileURLToPath(url))
        .png({ compressionLevel: 0 })
        .toBuffer();
      return { ...artwork, image: await encodeImage(file) };
    }),
  );
}

export async function insertPhotos(
  database: Database,
  photoStorage: PhotoStorage,
  salon: Salon,
  artworks: RenderedArtwork[],
): Promise<void> {
  for (const artwork of artworks) {
    const { kind, caption, image } = artwork;
    await insertPhoto(database, salon.shop.id, {
      kind,
      targetId: getTargetId(salon, artwork),
      objectKey: await writePhotoFiles(photoStorage, image),
      width: image.width,
      height: image.height,
      caption,
      createdAt: salon.shop.createdAt,
    });
  }
}

function getTargetId(
  { services, team }: Salon,
  target: PhotoTarget,
): string | null {
  switch (target.kind) {
    case 'shop':
      return null;
    case 'service':
      return getByName(services, target.serviceName).id;
    case 'work':
      return getByName(team, target.staffName).staffId;
  }
}
