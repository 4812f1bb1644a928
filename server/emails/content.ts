/** What an email says, as plain text. The HTML part and the text part are both built from it. */
import type { Tone } from './theme';

export interface LabeledText {
  label: string;
  text: string;
}

export interface Link {
  label: string;
  url: string;
}

export interface BookingCard {
  /** "Jan" */
  month: string;
  dayOfMonth: number;
  date: string;
  time: string;
  timezoneName: string;
  /** Declined or cancelled, so its time is struck through. */
  isCancelled: boolean;
  status: { label: string; tone: Tone };
  rows: LabeledText[];
}

export interface EmailContent {
  tone: Tone;
  subject: string;
  /** Above the heading: the shop, or Dayline. */
  senderName: string;
  /** A warning that the rest of the email is out of date. */
  notice?: string;
  heading: string;
  /** Also the preview line of an inbox, unless there is a `notice`. */
  summary: string;
  code?: string;
  /** "★★★★☆" */
  stars?: string;
  quotes?: LabeledText[];
  bookingCard?: BookingCard;
  action?: Link;
  footnote: string;
  unsubscribeUrl?: string;
}
