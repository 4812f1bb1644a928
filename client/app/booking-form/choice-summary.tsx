import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ChangeRow } from './slot-picker/change-row';
import { useSlotLabels } from './slot-picker/use-slot-labels';
import type { SlotChoice } from './slot-picker/custom-time';

interface ChoiceSummaryProps {
  choice: SlotChoice;
  onChange: () => void;
}

export function ChoiceSummary({
  choice: { terms, staffMember, startAt },
  onChange,
}: ChoiceSummaryProps): ReactNode {
  const { formatStart, formatTerms } = useSlotLabels();
  return (
    <RowGroup>
      <ChangeRow
        icon="clock"
        subject="time"
        title={formatStart(startAt)}
        subtitle={`with ${staffMember?.displayName ?? 'anyone available'}`}
        onPress={onChange}
      />
      <Row
        leading={<IconCircle icon="scissors" />}
        title={terms.serviceName}
        subtitle={formatTerms(terms)}
      />
    </RowGroup>
  );
}
