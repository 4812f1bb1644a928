import { fileURLToPath } from 'node:url';
import type { Shop } from '@dayline/core';
import type { Database } from '@dayline/server/models/database/index';
import type { PhotoStorage } from '@dayline/server/adapters/photo-storage';
import {
  insertPhoto,
  updateMissingProfilePhoto,
} from '@dayline/server/models/photos';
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
  | { kind: 'staff' | 'work'; staffName: StaffName };

/** `fileName` is in `artwork/`. */
type Artwork = PhotoTarget & { fileName: string; caption: string };

export type RenderedArtwork = Artwork & {
  shop: Shop;
  targetId: string | null;
  image: EncodedImage;
};

/** The first one is the salon's cover. */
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
    kind: 'staff',
    staffName: 'Maya',
    fileName: 'maya.svg',
    caption: 'Maya, our colorist',
  },
  {
    kind: 'staff',
    staffName: 'Theo',
    fileName: 'theo.svg',
    caption: 'Theo, our barber',
  },
  {
    kind: 'staff',
    staffName: 'Imani',
    fileName: 'imani.svg',
    caption: 'Imani, our braider',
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

const PRIVATE_SHOP_COVER: Artwork = {
  kind: 'shop',
  fileName: 'dressing-table.svg',
  caption: 'The dressing room',
};

/** Browser tests load the seed many times in one process. */
const imageByFileName = new Map<string, EncodedImage>();

export function renderArtworks(
  salon: Salon,
  privateShop: Shop,
): Promise<RenderedArtwork[]> {
  return Promise.all([
    ...ARTWORKS.map((artwork) =>
      renderArtwork(artwork, salon.shop, getTargetId(salon, artwork)),
    ),
    renderArtwork(PRIVATE_SHOP_COVER, privateShop, null),
  ]);
}

/** A photo of kind `staff` also becomes the `photoId` of its staff member. */
export async function insertPhotos(
  database: Database,
  photoStorage: PhotoStorage,
  artworks: RenderedArtwork[],
): Promise<void> {
  for (const { shop, kind, targetId, caption, image } of artworks) {
    const photo = await insertPhoto(database, shop.id, {
      kind,
      targetId,
      objectKey: await writePhotoFiles(photoStorage, image),
      width: image.width,
      height: image.height,
      caption,
      createdAt: shop.createdAt,
    });
    if (kind === 'staff' && targetId) {
      await updateMissingProfilePhoto(database, targetId, photo.id);
    }
  }
}

/** Rasterizes a drawing in `artwork/` and encodes it as the server encodes an upload. */
export async function encodeArtwork(fileName: string): Promise<EncodedImage> {
  const image =
    imageByFileName.get(fileName) ??
    (await encodeImage(await rasterizeArtwork(fileName)));
  imageByFileName.set(fileName, image);
  return image;
}

function rasterizeArtwork(fileName: string): Promise<Buffer> {
  const url = new URL(`artwork/${fileName}`, import.meta.url);
  return sharp(fileURLToPath(url)).png({ compressionLevel: 0 }).toBuffer();
}

async function renderArtwork(
  artwork: Artwork,
  shop: Shop,
  targetId: string | null,
): Promise<RenderedArtwork> {
  const image = await encodeArtwork(artwork.fileName);
  return { ...artwork, shop, targetId, image };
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
    case 'staff':
    case 'work':
      return getByName(team, target.staffName).staffId;
  }
}
