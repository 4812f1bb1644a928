import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { RowGroup } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { useStyles } from './dated-list-section-styles';

interface DatedListSectionProps {
  title: string;
  /** Names the Add button for screen readers. */
  addLabel: string;
  /** Undefined for a read-only list. */
  onAdd: (() => void) | undefined;
  children: ReactNode;
}

/** A card of rows under the week: days off, or hours for one date. */
export function DatedListSection({
  title,
  addLabel,
  onAdd,
  children,
}: DatedListSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Section
      title={title}
      trailing={
        onAdd && (
          <Button
            variant="text"
            size="small"
            label="Add"
            accessibilityLabel={addLabel}
            requiresNetwork
            onPress={onAdd}
            style={styles.addButton}
          />
        )
      }
    >
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
