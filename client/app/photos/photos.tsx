import type { PhotoKind } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { GalleryScreen } from './gallery/gallery-screen';
import { WORDING_BY_KIND } from './gallery/kind-wording';

export function PhotosScreen(): ReactNode {
  const [kind, setKind] = useState<PhotoKind>('shop');
  return (
    <GalleryScreen
      title="Photos"
      heading={WORDING_BY_KIND[kind].heading}
      target={{ kind }}
      onKindChange={setKind}
    />
  );
}
