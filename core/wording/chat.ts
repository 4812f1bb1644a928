export const LABEL_BY_RECEIPT = { sent: 'Sent', read: 'Read' };
