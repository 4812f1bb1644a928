import type { PublicPage, PublicService } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/display/avatar';
import { FoldedText } from '@/components/display/folded-text';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { Sheet } from '@/components/sheets/sheet';
import { PhotoTiles } from './photo-tiles';
import { useStyles } from './service-sheet-styles';
import { ServiceTerms } from './service-terms';
import { Timetable } from './timetable';

interface ServiceSheetProps {
  page: PublicPage;
  service: PublicService;
}

export function ServiceSheet({ page, service }: ServiceSheetProps): ReactNode {
  const styles = useStyles();
  const photos = page.photos.filter(({ targetId }) => targetId === service.id);
  const staff = page.staff.filter(({ id }) => service.staffIds.includes(id));
  return (
    <Sheet title={service.name}>
      <View style={styles.group}>
        <ServiceTerms service={service} currency={page.shop.currency} />
        <FoldedText text={service.description} />
      </View>
      {photos.length > 0 && <PhotoTiles photos={photos} />}
      {service.startTimes.length > 0 ? (
        <Timetable service={service} staff={staff} />
      ) : (
        <View style={styles.group}>
          <Text variant="label" role="heading">
            With
          </Text>
          <View style={styles.staff}>
            {staff.map(({ id, displayName, photoId }) => (
              <View key={id} style={styles.member}>
                <Avatar name={displayName} photoId={photoId} size={32} />
                <Text
                  variant="label"
                  weight="medium"
                  numberOfLines={2}
                  style={styles.memberName}
                >
                  {displayName}
                </Text>
              </View>
            ))}
          </View>
        </View>
      )}
      <Notice
        tone="blue"
        icon="eye"
        title="This is a preview"
        message="From here, customers choose a time."
      />
    </Sheet>
  );
}
