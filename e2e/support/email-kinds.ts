/** The `<state>` of the capture of each kind of email. A new kind does not compile until it is listed here. */
import type { ChangeKind } from '@dayline/server/emails/booking-wording';
import type {
  CustomerTopic,
  TeamSubject,
} from '@dayline/server/models/notifications/jobs';

/** A `change` has one email per `ChangeKind`, and a `message` is only pushed. */
type OtherKind<Topic extends { type: string }> = Exclude<
  Topic['type'],
  'change' | 'message'
>;

const CHANGE_STATES: Record<ChangeKind, string> = {
  pending: 'requested',
  confirmed: 'confirmed',
  declined: 'declined',
  cancelled_by_shop: 'cancelled-by-shop',
  cancelled_by_customer: 'cancelled-by-customer',
  completed: 'completed',
  no_show: 'no-show',
  moved: 'moved',
  reassigned: 'reassigned',
  updated: 'updated',
};

const CUSTOMER_STATES: Record<OtherKind<CustomerTopic>, string> = {
  reminder: 'reminder',
  unread_messages: 'messages',
};

const TEAM_STATES: Record<OtherKind<TeamSubject['topic']>, string> = {
  unread_messages: 'messages',
  review: 'review',
  assignment: 'assignment',
  unassignment: 'unassignment',
  class: 'class',
};

/** The `email-<audience>--<state>` part of the file name of each kind's captures. */
export function listEmailKinds(): string[] {
  return [
    'email-account--sign-in-code',
    ...Object.values({ ...CHANGE_STATES, ...CUSTOMER_STATES }).map(
      (state) => `email-customer--${state}`,
    ),
    ...Object.values({ ...CHANGE_STATES, ...TEAM_STATES }).map(
      (state) => `email-team--${state}`,
    ),
  ];
}
