import {
  addDays,
  hasErrorCode,
  type Formatter,
  type Message,
} from '@dayline/core';
import { describeError } from '@/services/error-messages';

/** Returns the name of the team member who sent `message`; null for the customer and for `userId`. */
export function getColleagueName(
  message: Message,
  userId: string,
): string | null {
  return message.senderId === userId ? null : message.senderName;
}

/** One line: "On my way!", "You: Photo" or "Theo: See you at 3". */
export function describeLastMessage(message: Message, userId: string): string {
  const content = message.text.replace(/\s+/g, ' ') || 'Photo';
  if (message.senderSide === 'customer') return content;
  return `${getColleagueName(message, userId) ?? 'You'}: ${content}`;
}

/** "9:30 AM" for today's message, "Yesterday", or "Jan 8". */
export function formatMessageAge(
  { createdAt }: Message,
  today: string,
  formatter: Formatter,
): string {
  const date = formatter.getDate(createdAt);
  if (date === today) return formatter.formatTime(createdAt);
  if (date === addDays(today, -1)) return 'Yesterday';
  return formatter.formatDateRange(date, date, today);
}

export function describeSendError(error: Error): string {
  return hasErrorCode(error, 'booking_not_allowed')
    ? 'This conversation is closed.'
    : describeError(error);
}
