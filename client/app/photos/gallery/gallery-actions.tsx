import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/controls/button';
import { ButtonPair } from '@/components/controls/button-pair';
import { usePhotos, type PhotoTarget } from '@/hooks/data/photos';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

interface GalleryActionsProps {
  target: PhotoTarget;
  /** Reorder takes its `size`. */
  uploadAction: ButtonProps;
}

export function GalleryActions({
  target,
  uploadAction,
}: GalleryActionsProps): ReactNode {
  const navigation = useStackNavigation();
  const { data: photos = [] } = usePhotos(target.kind, target.targetId);
  if (photos.length < 2) return <Button {...uploadAction} />;
  return (
    <ButtonPair
      size={uploadAction.size}
      leading={{
        variant: 'outline',
        icon: 'menu',
        label: 'Reorder',
        onPress: () => navigation.navigate('PhotoOrder', target),
      }}
      trailing={uploadAction}
    />
  );
}
