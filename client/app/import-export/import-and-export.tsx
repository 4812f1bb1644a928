import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '@/components/display/icon';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { useExport } from '@/hooks/data/customers/exports';
import type { ScreenProps } from '@/navigation/types';
import { useColors } from '@/theme';

export function ImportAndExportScreen({
  navigation,
}: ScreenProps<'ImportAndExport'>): ReactNode {
  const { shareExport, pendingKind } = useExport();
  return (
    <Screen header={<StackHeader title="Import and export" />}>
      <ScrollContent>
        <Section title="Bring your data in">
          <RowGroup>
            <Row
              title="Import customers"
              subtitle="A list of names, with any phones, emails and notes."
              leading={<IconCircle icon="user-plus" />}
              requiresNetwork
              onPress={() =>
                navigation.navigate('Import', { kind: 'customers' })
              }
            />
            <Row
              title="Import upcoming bookings"
              subtitle="Each with a date, time, customer and service."
              leading={<IconCircle icon="calendar" />}
              requiresNetwork
              onPress={() =>
                navigation.navigate('Import', { kind: 'bookings' })
              }
            />
          </RowGroup>
        </Section>
        <Text variant="caption">
          From a CSV or Excel file. Start with customers, so that each booking
          is linked to the right person.
        </Text>
        <Section title="Take your data out">
          <RowGroup>
            <Row
              title="Export customers"
              subtitle="Everyone, with contact details and team notes."
              leading={<IconCircle icon="users" tone="blue" />}
              trailing={<ExportMark isPending={pendingKind === 'customers'} />}
              requiresNetwork
              onPress={() => shareExport({ kind: 'customers' })}
            />
            <Row
              title="Export bookings"
              subtitle="Past and upcoming, with their prices and statuses."
              leading={<IconCircle icon="calendar" tone="blue" />}
              trailing={<ExportMark isPending={pendingKind === 'bookings'} />}
              requiresNetwork
              onPress={() => shareExport({ kind: 'bookings' })}
            />
          </RowGroup>
        </Section>
        <Text variant="caption">
          As CSV files for a spreadsheet. They hold personal details, so share
          them with care.
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function ExportMark({ isPending }: { isPending: boolean }): ReactNode {
  const colors = useColors();
  if (!isPending) return <Icon name="download" />;
  return (
    <ActivityIndicator
      accessibilityLabel="Preparing your file"
      color={colors.accent}
    />
  );
}
