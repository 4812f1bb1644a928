import {
  MS_PER_MINUTE,
  type ChatSide,
  type Formatter,
  type Message,
} from '@dayline/core';
import {
  hasRead,
  type OutgoingMessage,
  type ThreadState,
} from './thread-state';

/** One sender's messages that follow each other this closely share a caption. */
const GROUP_INTERVAL_MS = 5 * MS_PER_MINUTE;

interface DayRow {
  kind: 'day';
  key: string;
  date: string;
}

interface MessageRow {
  kind: 'message';
  key: string;
  message: Message;
  isOwn: boolean;
  endsGroup: boolean;
  /** Set on the viewer's last message only. */
  receipt: 'sent' | 'read' | null;
}

interface OutgoingRow {
  kind: 'outgoing';
  key: string;
  message: OutgoingMessage;
}

export type ThreadRow = DayRow | MessageRow | OutgoingRow;

type RowState = Pick<
  ThreadState,
  'messages' | 'outgoingMessages' | 'readAtBySide'
>;

/** Omits the draft, so that typing does not lay out the rows again. */
export function selectRowState({
  messages,
  outgoingMessages,
  readAtBySide,
}: ThreadState): RowState {
  return { messages, outgoingMessages, readAtBySide };
}

/** Lays out a thread for a viewer on `side`, oldest first. */
export function listThreadRows(
  state: RowState,
  side: ChatSide,
  formatter: Formatter,
): ThreadRow[] {
  const { messages, outgoingMessages } = state;
  const otherSide = side === 'shop' ? 'customer' : 'shop';
  const lastOwnMessage = messages
    .filter(({ senderSide }) => senderSide === side)
    .at(-1);
  const rows: ThreadRow[] = [];
  let previousDate: string | undefined;

  for (const [index, message] of messages.entries()) {
    const date = formatter.getDate(message.createdAt);
    if (date !== previousDate) rows.push({ kind: 'day', key: date, date });
    previousDate = date;
    const isOwn = message.senderSide === side;
    const receipt = hasRead(state, otherSide, message.createdAt)
      ? 'read'
      : 'sent';
    rows.push({
      kind: 'message',
      // An own message keeps the key that it had while outgoing.
      key: isOwn ? message.clientId : message.id,
      message,
      isOwn,
      endsGroup: !areGrouped(message, messages[index + 1], formatter),
      receipt: message === lastOwnMessage ? receipt : null,
    });
  }
  for (const message of outgoingMessages) {
    rows.push({ kind: 'outgoing', key: message.clientId, message });
  }
  return rows;
}

function areGrouped(
  message: Message,
  nextMessage: Message | undefined,
  formatter: Formatter,
): boolean {
  return (
    nextMessage?.senderId === message.senderId &&
    nextMessage.senderSide === message.senderSide &&
    Date.parse(nextMessage.createdAt) - Date.parse(message.createdAt) <
      GROUP_INTERVAL_MS &&
    formatter.getDate(nextMessage.createdAt) ===
      formatter.getDate(message.createdAt)
  );
}
