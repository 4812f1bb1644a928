import type { Photo } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/display/badge';
import { PhotoImage } from '@/components/display/photo-image';
import { Text } from '@/components/display/text';
import { QueryView } from '@/components/feedback/query-view';
import { ListSkeleton } from '@/components/feedback/skeleton';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { Card } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ReorderableList } from '@/components/lists/reorderable-list';
import { usePhotoOrder, usePhotos } from '@/hooks/data/photos';
import type { ScreenProps } from '@/navigation/types';
import { useStyles } from './photo-order-styles';
import { useDescribePhoto } from './use-describe-photo';

export function PhotoOrderScreen({
  route,
}: ScreenProps<'PhotoOrder'>): ReactNode {
  const { kind, targetId } = route.params;
  const query = usePhotos(kind, targetId);
  const { items: photos, reorderItems } = usePhotoOrder(query.data ?? []);
  const describePhoto = useDescribePhoto();

  return (
    <Screen header={<StackHeader title="Reorder photos" />} query={query}>
      <QueryView
        query={query}
        subject="your photos"
        skeleton={<ListSkeleton rowCount={5} />}
      >
        {() =>
          photos.length === 0 ? (
            <UnavailableState
              icon="image"
              title="No photos to reorder"
              message="Someone on your team has deleted them."
            />
          ) : (
            <ReorderableList
              items={photos}
              getLabel={(photo) =>
                photo.caption || `Photo ${photos.indexOf(photo) + 1}`
              }
              header={
                <Text variant="detail">
                  Drag to set the order that customers see.
                  {kind === 'shop' && ' The first one is your cover.'}
                </Text>
              }
              renderItem={(photo, dragHandle) => (
                <PhotoCard
                  photo={photo}
                  targetName={describePhoto(photo).targetName}
                  isCover={kind === 'shop' && photo === photos[0]}
                  dragHandle={dragHandle}
                />
              )}
              onReorder={reorderItems}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

interface PhotoCardProps {
  photo: Photo;
  targetName: string | undefined;
  isCover: boolean;
  dragHandle: ReactNode;
}

function PhotoCard({
  photo,
  targetName,
  isCover,
  dragHandle,
}: PhotoCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {dragHandle}
      <PhotoImage photo={photo} size="thumbnail" style={styles.thumbnail} />
      <View style={styles.texts}>
        {photo.caption ? (
          <Text weight="medium" numberOfLines={2} isDense>
            {photo.caption}
          </Text>
        ) : (
          <Text variant="detail" isDense>
            No caption
          </Text>
        )}
        {Boolean(targetName) && (
          <Text variant="detail" numberOfLines={1} isDense>
            {targetName}
          </Text>
        )}
        {isCover && <Badge tone="primary" label="Cover" />}
      </View>
    </Card>
  );
}
