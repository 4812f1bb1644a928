import type { StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { StaffMemberRow } from '../hours/staff-member-row';

interface AbsentMemberListProps {
  staff: StaffMember[];
  onSelect: (staffId: string) => void;
}

export function AbsentMemberList({
  staff,
  onSelect,
}: AbsentMemberListProps): ReactNode {
  return (
    <ScrollContent>
      <Section title="Who is away?">
        <RowGroup>
          {staff.map((staffMember) => (
            <StaffMemberRow
              key={staffMember.id}
              staffMember={staffMember}
              onPress={() => onSelect(staffMember.id)}
            />
          ))}
        </RowGroup>
      </Section>
      <Text variant="detail">
        Dayline finds a free colleague for each of their bookings. Nothing
        changes until you confirm.
      </Text>
    </ScrollContent>
  );
}
