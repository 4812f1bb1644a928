import type { StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';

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
          {staff.map(({ id, displayName, title, photoId }) => (
            <Row
              key={id}
              title={displayName}
              subtitle={title}
              leading={<Avatar name={displayName} photoId={photoId} />}
              onPress={() => onSelect(id)}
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
