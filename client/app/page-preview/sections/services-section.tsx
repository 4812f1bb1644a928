import type { PublicPage } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import { ServiceSheet } from './service-sheet';
import { ServiceTerms } from './service-terms';
import { useStyles } from './services-section-styles';
import { TimetableSummary } from './timetable';

export function ServicesSection({ page }: { page: PublicPage }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();

  if (page.services.length === 0) {
    return (
      <EmptyState
        icon="scissors"
        tone="blue"
        title="Nothing to book yet"
        message="A service shows here once it's turned on and someone performs it."
        action={{
          label: 'Go to Services',
          variant: 'outline',
          onPress: () => navigation.navigate('Services'),
        }}
      />
    );
  }
  return page.services.map((service, index) => (
    <Touchable
      key={service.id}
      onPress={() => openSheet(<ServiceSheet page={page} service={service} />)}
      style={[styles.row, index > 0 && styles.divided]}
    >
      <View style={styles.texts}>
        <Text variant="row">{service.name}</Text>
        <ServiceTerms service={service} currency={page.shop.currency} />
        {service.startTimes.length > 0 && (
          <TimetableSummary service={service} />
        )}
      </View>
      <View style={styles.bookLabel}>
        <Text variant="label" color={colors.tones.blue.foreground} isDense>
          Book
        </Text>
      </View>
    </Touchable>
  ));
}
