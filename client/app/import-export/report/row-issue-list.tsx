import type { SkippedRow } from '@dayline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useContentStyle } from '@/components/layout/scroll-content';
import { SectionHeader } from '@/components/layout/section-header';
import type { ImportReport } from '@/hooks/data/imports';
import { useColors } from '@/theme';
import { describeSkippedRow, sortSkippedRows } from '../wording/skipped-rows';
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
  const isSkipped = 'code' in issue;
  return (
    <Card accessible style={styles.card}>
      <View style={styles.rowNumber}>
        <Badge
          label={`Row ${issue.rowNumber}`}
          tone={isSkipped ? 'warning' : 'blue'}
        />
      </View>
      <Text variant="detail" color={colors.body} style={styles.reason}>
        {isSkipped
          ? describeSkippedRow(issue)
          : `“${issue.name}” has the email address of ${issue.profileName}, so they count as one customer. To keep them apart, remove it from this row.`}
      </Text>
    </Card>
  );
}
