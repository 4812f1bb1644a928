import { getAvatarTone, getInitials, getPhotoUrls } from '@dayline/core';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';
import { useStyles } from './avatar-styles';
import { IconCircle, TintedCircle } from './icon-circle';
import { PhotoImage } from './photo-image';
import { Text } from './text';

const MIN_SIZE_FOR_TWO_INITIALS = 40;

interface AvatarProps {
  /** Empty for someone whose name is not known. */
  name: string;
  /** Covers the initials once it has loaded. */
  photoId?: string | null;
  size?: number;
}

/** Initials on a tint that the name determines, so a person looks the same everywhere. */
export function Avatar({ name, photoId, size = 40 }: AvatarProps): ReactNode {
  const styles = useStyles();
  const tone = getAvatarTone(name);
  const { foreground } = useColors().tones[tone];
  if (name === '' && !photoId) {
    return <IconCircle icon="user" tone="neutral" size={size} />;
  }
  return (
    <TintedCircle tone={tone} size={size}>
      <Text
        weight="semibold"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {getInitials(name, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2)}
      </Text>
      {photoId && (
        <PhotoImage
          photo={{ id: photoId, caption: '', ...getPhotoUrls(photoId) }}
          size="thumbnail"
          style={styles.photo}
        />
      )}
    </TintedCircle>
  );
}
