import type { SkippedRow } from '@dayline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { SegmentedControl } from '@/components/choices/segmented-control';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useContentStyle } from '@/components/layout/scroll-content';
import { SectionHeader } from '@/components/layout/section-header';
import type { ImportReport } from '@/hooks/data/customers/imports';
import { useColors, type Tone } from '@/theme';
import {
  describeSkippedRow,
  needsFix,
  sortSkippedRows,
} from '../wording/skipped-rows';
import { useStyles } from './row-issue-list-styles';

type RowIssue = SkippedRow | ImportReport['nameMismatches'][number];

interface RowIssueListProps {
  report: ImportReport;
  skippedTitle: string;
  /** Scrolls with the list, above it. */
  children: ReactNode;
  footer?: ReactElement | null;
}

/** Lists the skipped rows or the name mismatches. Either can be too long to scroll past to the other. */
export function RowIssueList({
  report,
  skippedTitle,
  children,
  footer,
}: RowIssueListProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const [groupIndex, setGroupIndex] = useState(0);
  const groups = [
    { title: skippedTitle, issues: sortSkippedRows(report.skippedRows) },
    { title: 'Shared emails', issues: report.nameMismatches },
  ].filter(({ issues }) => issues.length > 0);
  const group = groups[groupIndex];

  return (
    <FlatList<RowIssue>
      data={group?.issues}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      contentContainerStyle={[contentStyle, styles.list]}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {children}
          {groups.length > 1 ? (
            <SegmentedControl
              label="Rows to show"
              segments={groups.map(({ title }, index) => ({
                value: index,
                label: title,
              }))}
              value={groupIndex}
              onChange={setGroupIndex}
            />
          ) : (
            group && <SectionHeader title={group.title} />
          )}
        </>
      }
      renderItem={renderIssue}
      ListFooterComponent={footer}
    />
  );
}

function renderIssue({ item }: { item: RowIssue }): ReactElement {
  return <IssueCard issue={item} />;
}

function IssueCard({ issue }: { issue: RowIssue }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { tone, reason } = describeIssue(issue);
  return (
    <Card accessible style={styles.card}>
      <View style={styles.titleLine}>
        <Text
          weight="medium"
          color={issue.name === null ? colors.secondary : colors.heading}
          numberOfLines={2}
          style={styles.name}
        >
          {issue.name ?? 'No name'}
        </Text>
        <Badge label={`Row ${issue.rowNumber}`} tone={tone} />
      </View>
      <Text variant="detail" color={colors.body}>
        {reason}
      </Text>
    </Card>
  );
}

function describeIssue(issue: RowIssue): { tone: Tone; reason: string } {
  if ('code' in issue) {
    return {
      tone: needsFix(issue) ? 'warning' : 'neutral',
      reason: describeSkippedRow(issue),
    };
  }
  return {
    tone: 'blue',
    reason: `Their email address belongs to ${issue.profileName}, so they count as one customer.`,
  };
}
