import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { ImportFlow } from '../flow/use-import-flow';

export function NextImports({ flow }: { flow: ImportFlow }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Section title="More to bring in?">
      <RowGroup>
        {flow.kind === 'customers' && (
          <Row
            title="Import upcoming bookings"
            leading={<RowIcon icon="calendar" />}
            requiresNetwork
            onPress={() => navigation.replace('Import', { kind: 'bookings' })}
          />
        )}
        <Row
          title="Import another file"
          leading={<RowIcon icon="file-text" tone="blue" />}
          requiresNetwork
          onPress={flow.pickFile}
        />
      </RowGroup>
    </Section>
  );
}
