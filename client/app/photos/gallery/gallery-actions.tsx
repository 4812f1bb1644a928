import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/controls/button';
import { usePhotos, type PhotoTarget } from '@/hooks/data/photos';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './gallery-actions-styles';

interface GalleryActionsProps {
  target: PhotoTarget;
  /** Reorder takes its `size`. */
  uploadAction: ButtonProps;
}

export function GalleryActions({
  target,
  uploadAction,
}: GalleryActionsProps): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { data: photos = [] } = usePhotos(target.kind, target.targetId);
  return (
    <View style={styles.actions}>
      {photos.length > 1 && (
        <Button
          variant="outline"
          size={uploadAction.size}
          icon="menu"
          label="Reorder"
          requiresNetwork
          onPress={() => navigation.navigate('PhotoOrder', target)}
          style={styles.action}
        />
      )}
      <Button {...uploadAction} style={styles.action} />
    </View>
  );
}
