import type { Email } from '../adapters/mailer';
import type { BookingCard, EmailContent, LabeledText } from './content';
import { renderHtmlPart } from './html-part';

export function renderEmail(to: string, content: EmailContent): Email {
  return {
    to,
    subject: content.subject,
    text: renderTextPart(content),
    html: renderHtmlPart(content),
    headers: {
      // Keeps out-of-office replies away (RFC 3834).
      'Auto-Submitted': 'auto-generated',
      ...(content.unsubscribeUrl && {
        'List-Unsubscribe': `<${content.unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  };
}

function renderTextPart(content: EmailContent): string {
  const { quotes = [], bookingCard, action, unsubscribeUrl } = content;
  const paragraphs = [
    content.senderName,
    content.notice,
    content.heading,
    content.summary,
    content.code,
    content.stars,
    ...quotes.map(renderQuote),
    bookingCard && renderBookingCard(bookingCard),
    action && `${action.label}: ${action.url}`,
    content.footnote,
    unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`,
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

/** Marks each line, so that no user's text can pass as the email's own. */
function renderQuote({ label, text }: LabeledText): string {
  const lines = text.split(/\r\n?|\n/).map((line) => `> ${line}`);
  return [`${label}:`, ...lines].join('\n');
}

function renderBookingCard(card: BookingCard): string {
  return [
    card.date,
    `${card.time} ${card.timezoneName}`,
    `Status: ${card.status.label}`,
    ...card.rows.map(({ label, text }) => `${label}: ${text}`),
  ].join('\n');
}
