import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors, type Tone } from '@/theme';
import type { PlacementRules } from '../placement/placement';
import { listConflictWarnings } from '../placement/warnings';
import type { ServiceAvailability, StaffAvailability } from './availability';
import { StaffTiles } from './staff-tiles';
import { useStyles } from './walk-in-footer-styles';
import { describeObstacle } from './wording';

interface WalkInFooterProps {
  /** That of the selected service. */
  availability: ServiceAvailability | undefined;
  /** Undefined until someone who can take the service is selected. */
  assignee: StaffAvailability | undefined;
  rules: PlacementRules;
  isSaving: boolean;
  onSelectStaff: (staffId: string) => void;
  onSubmit: () => void;
  onBookAnotherDay: () => void;
}

export function WalkInFooter({
  availability,
  assignee,
  rules,
  isSaving,
  onSelectStaff,
  onSubmit,
  onBookAnotherDay,
}: WalkInFooterProps): ReactNode {
  const formatter = useFormatter();
  // The tiles would cover the name's suggestions and the search results.
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const laterStartAt =
    assignee?.state === 'free_later' ? assignee.placement.startAt : undefined;
  return (
    <>
      {availability && !isTyping && (
        <StaffTiles
          key={availability.service.id}
          staff={availability.staff}
          schedule={rules.schedule}
          selectedId={assignee?.placement.staffMember.id}
          onSelect={onSelectStaff}
        />
      )}
      {availability && assignee && (
        <AssigneeNotice
          assignee={assignee}
          currentStartAt={availability.startAt}
          rules={rules}
        />
      )}
      {availability && !assignee ? (
        <>
          <NoticeLine
            tone="warning"
            text={
              availability.opening === 'closed'
                ? 'The shop is closed.'
                : 'Nobody is free for this today.'
            }
          />
          <Button
            variant="tinted"
            label="Book another day"
            requiresNetwork
            onPress={onBookAnotherDay}
          />
        </>
      ) : (
        <Button
          label={
            laterStartAt
              ? `Book for ${formatter.formatTime(laterStartAt)}`
              : 'Start now'
          }
          icon={laterStartAt ? 'clock' : 'play'}
          isDisabled={!assignee}
          isLoading={isSaving}
          requiresNetwork
          onPress={onSubmit}
        />
      )}
    </>
  );
}

interface AssigneeNoticeProps {
  assignee: StaffAvailability;
  currentStartAt: string;
  rules: PlacementRules;
}

/** Says why `assignee` cannot start at once, or what starting would override. */
function AssigneeNotice({
  assignee: { state, placement },
  currentStartAt,
  rules: { schedule, bookings },
}: AssigneeNoticeProps): ReactNode {
  const formatter = useFormatter();
  if (state === 'free_later') {
    const currentPlacement = { ...placement, startAt: currentStartAt };
    const obstacle = describeObstacle(currentPlacement, bookings, formatter);
    return obstacle && <NoticeLine tone="neutral" text={obstacle} />;
  }

  const warnings = listConflictWarnings(placement, schedule, formatter);
  if (warnings.length === 0) return null;
  const text = warnings.map(({ title }) => `${title}.`).join(' ');
  return <NoticeLine tone="warning" text={text} />;
}

interface NoticeLineProps {
  tone: Extract<Tone, 'neutral' | 'warning'>;
  text: string;
}

function NoticeLine({ tone, text }: NoticeLineProps): ReactNode {
  const styles = useStyles();
  const { foreground, background } = useColors().tones[tone];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon
        name={tone === 'warning' ? 'alert-triangle' : 'info'}
        size={16}
        color={foreground}
      />
      <Text
        variant="label"
        weight="medium"
        color={foreground}
        numberOfLines={3}
        isDense
        style={styles.noticeText}
      >
        {text}
      </Text>
    </View>
  );
}
