const LABEL_BY_RECEIPT = { sent: 'Sent', read: 'Read' };

/** "1:08 PM" or "1:08 PM · Read". `time` is when the message was sent. */
export function formatMessageCaption(
  time: string,
  receipt: 'sent' | 'read' | null,
): string {
  return receipt ? `${time} · ${LABEL_BY_RECEIPT[receipt]}` : time;
}
