import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Sheet } from '@/components/sheets/sheet';
import { useTeamMembers } from '@/hooks/data/team';
import type { MemberProps } from './member-props';
import { MemberRows } from './member-rows';
import { useScheduleAction } from './use-schedule-action';

/** For a member who has no staff member, and so no Staff editor. */
export function MemberSheet({ member, name }: MemberProps): ReactNode {
  const { data: members } = useTeamMembers();
  const scheduleAction = useScheduleAction(member.id);
  const latestMember = members?.find(({ id }) => id === member.id) ?? member;
  return (
    <Sheet title={name} footer={<Button {...scheduleAction} />}>
      <Text variant="detail">
        Helps run the shop, but isn't on the schedule.
      </Text>
      <MemberRows member={latestMember} name={name} isOutlined />
    </Sheet>
  );
}
