import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import type { ImportKind } from '@/hooks/data/customers/imports';
import { useColors } from '@/theme';
import { useStyles } from './file-guide-styles';

const GUIDE_BY_KIND: Record<
  ImportKind,
  { headers: string[]; facts: string[] }
> = {
  customers: {
    headers: ['Name', 'Phone', 'Email', 'Notes'],
    facts: [
      'One customer per row. Only the name is needed, and any column order works.',
      "Customers you already have aren't added twice, and their details aren't overwritten.",
      'Nobody gets an email.',
    ],
  },
  bookings: {
    headers: ['Date', 'Time', 'Name', 'Service', 'Staff'],
    facts: [
      "One upcoming booking per row, in your shop's local time.",
      'Services and staff are matched by name, so add them to Dayline first.',
      'Nothing is double-booked.',
      'Nobody gets an email now. A booking with an email address gets the usual reminder.',
    ],
  },
};

/** Of the bars that stand for text in the drawing, by row and column. */
const BAR_WIDTH_PERCENTAGES = [
  [85, 70, 95, 60, 70],
  [60, 70, 80, 90, 50],
  [75, 70, 65, 45, 80],
];

/** A drawing of a suitable file, and what the import does with it. */
export function FileGuide({ kind }: { kind: ImportKind }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { headers, facts } = GUIDE_BY_KIND[kind];
  return (
    <Card style={styles.card}>
      <TableDrawing headers={headers} />
      {facts.map((fact) => (
        <View key={fact} style={styles.fact}>
          <Icon name="check" color={colors.accent} />
          <Text variant="detail" color={colors.body} style={styles.factText}>
            {fact}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function TableDrawing({ headers }: { headers: string[] }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`A table with the columns ${headers.join(', ')}`}
      style={styles.table}
    >
      {headers.map((header, columnIndex) => (
        <View
          key={header}
          aria-hidden
          style={[styles.column, columnIndex > 0 && styles.laterColumn]}
        >
          <View style={styles.headerCell}>
            <Text
              variant="caption"
              weight="semibold"
              color={colors.tones.primary.foreground}
              allowFontScaling={false}
            >
              {header}
            </Text>
          </View>
          {BAR_WIDTH_PERCENTAGES.map((percentages, rowIndex) => (
            <View key={rowIndex} style={styles.cell}>
              <View
                style={[
                  styles.bar,
                  { width: `${percentages[columnIndex] ?? 0}%` },
                ]}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
