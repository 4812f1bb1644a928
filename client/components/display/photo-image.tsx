import type { Photo } from '@dayline/core';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { usePhotoSource } from '@/hooks/device/use-photo-source';
import { useColors } from '@/theme';

interface PhotoImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  photo: Pick<Photo, 'id' | 'caption' | 'url' | 'thumbnailUrl'>;
  size: 'thumbnail' | 'full';
}

export function PhotoImage({
  photo,
  size,
  style,
  contentFit,
}: PhotoImageProps): ReactNode {
  const colors = useColors();
  const source = usePhotoSource(
    size === 'full' ? photo.url : photo.thumbnailUrl,
  );
  return (
    <Image
      source={source}
      alt={photo.caption}
      contentFit={contentFit}
      recyclingKey={photo.id}
      style={[{ backgroundColor: colors.fill }, style]}
    />
  );
}
