import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/display/icon';
import { PhotoImage } from '@/components/display/photo-image';
import { Text } from '@/components/display/text';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { usePhotos } from '@/hooks/data/photos';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import { COVER_HEIGHT, useStyles } from './shop-cover-styles';

/** The shop's first photo, or the prompt to add one. */
export function ShopCover(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useStackNavigation();
  const { data: photos, isLoading } = usePhotos('shop');

  if (isLoading) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={COVER_HEIGHT} borderRadius={0} />
      </Skeleton>
    );
  }
  if (!photos) {
    return (
      <View style={styles.placeholder}>
        <Icon name="image" size={28} color={colors.disabled} />
      </View>
    );
  }
  if (photos[0])
    return <PhotoImage photo={photos[0]} size="full" style={styles.photo} />;
  return (
    <Touchable
      onPress={() => navigation.navigate('Photos')}
      style={[styles.placeholder, styles.prompt]}
    >
      <Icon name="camera" size={28} color={colors.tones.primary.foreground} />
      <View>
        <Text
          variant="row"
          align="center"
          color={colors.tones.primary.foreground}
        >
          Add a cover photo
        </Text>
        <Text variant="detail" align="center" color={colors.body}>
          Show off your space
        </Text>
      </View>
    </Touchable>
  );
}
