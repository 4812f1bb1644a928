import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { GalleryScreen } from './gallery/gallery-screen';
import { WORDING_BY_KIND } from './gallery/kind-wording';

export function PhotosScreen({ route }: ScreenProps<'Photos'>): ReactNode {
  const [kind, setKind] = useState(route.params?.kind ?? 'shop');
  return (
    <GalleryScreen
      title="Photos"
      heading={WORDING_BY_KIND[kind].heading}
      target={{ kind }}
      onKindChange={setKind}
    />
  );
}
