import type { PublicPage } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/feedback/empty-state';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { PhotoTiles } from './photo-tiles';
import { useStyles } from './section-styles';

export function WorkSection({ page }: { page: PublicPage }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const photos = page.photos.filter(({ kind }) => kind === 'work');

  if (photos.length === 0) {
    return (
      <EmptyState
        icon="image"
        tone="blue"
        title="No work to show yet"
        message="Photos of finished work help new customers choose you."
        action={{
          label: 'Go to Photos',
          variant: 'outline',
          onPress: () => navigation.navigate('Photos', { kind: 'work' }),
        }}
      />
    );
  }
  return (
    <View style={styles.item}>
      <PhotoTiles photos={photos} />
    </View>
  );
}
