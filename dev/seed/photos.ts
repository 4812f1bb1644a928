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

type Subject =
  | { kind: 'shop' }
  | { kind: 'service'; serviceName: string }
  | { kind: 'work'; staffName: StaffName };

interface Artwork {
  /** In `artwork/`. */
  fileName: string;
  caption: string;
  subject: Subject;
}

interface RenderedArtwork extends Artwork {
  image: EncodedImage;
}

/** The first one is the shop's cover. */
const ARTWORKS: Artwork[] = [
  {
    fileName: 'styling-chairs.svg',
    caption: 'The studio',
    subject: { kind: 'shop' },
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
  for (const { subject, caption, image } of artworks) {
    await insertPhoto(database, salon.shop.id, {
      kind: subject.kind,
      targetId: getTargetId(salon, subject),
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
  subject: Subject,
): string | null {
  switch (subject.kind) {
    case 'shop':
      return null;
    case 'service':
      return getByName(services, subject.serviceName).id;
    case 'work':
      return getByName(team, subject.staffName).staffId;
  }
}
