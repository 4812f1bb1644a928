/** Mail clients reliably support only tables and inline styles. */
import escapeHtml from 'escape-html';
import type { BookingCard, EmailContent, LabeledText, Link } from './content';
import { COLORS, FONT_FAMILY, TEXT_STYLES, TONES, type Tone } from './theme';

export function renderHtmlPart(content: EmailContent): string {
  const column = renderTable(
    `max-width:520px;font-family:${FONT_FAMILY};text-align:left;word-break:break-word`,
    `<td style="padding:0 4px 16px;font-size:20px;line-height:28px;font-weight:700;color:${content.tone.color}">${escapeHtml(content.senderName)}</td>`,
    `<td style="padding:28px 20px 20px;background:${COLORS.card};border:1px solid ${COLORS.border};border-radius:16px">${renderMain(content)}</td>`,
    `<td style="padding:16px 4px 0;${TEXT_STYLES.secondary}">${renderFooter(content)}</td>`,
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(content.subject)}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
<div style="display:none">${escapeHtml(content.notice ?? content.summary)}</div>
${renderTable(`background:${COLORS.background}`, `<td align="center" style="padding:32px 16px">${column}</td>`)}
</body>
</html>
`;
}

/** Each of `rows` is the HTML of one row's cells. */
function renderTable(style: string, ...rows: string[]): string {
  return `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${style}">
${rows.map((cells) => `<tr>${cells}</tr>`).join('\n')}
</table>`;
}

function renderParagraph(style: string, text: string): string {
  const html = escapeHtml(text).replace(/\r\n?|\n/g, '<br>');
  return `<p style="margin:0;${style}">${html}</p>`;
}

function renderMain(content: EmailContent): string {
  const { tone, code, stars, quotes = [], bookingCard, action } = content;
  const sections = [
    code && renderCode(code, tone),
    stars && renderStars(stars),
    ...quotes.map(renderQuote),
    bookingCard && renderBookingCard(bookingCard, tone),
    action && renderButton(action, tone),
  ].filter(Boolean);
  return `${content.notice ? renderNotice(content.notice) : ''}
<h1 style="margin:0 0 8px;${TEXT_STYLES.title}">${escapeHtml(content.heading)}</h1>
${renderParagraph(TEXT_STYLES.body, content.summary)}
${renderTable('', ...sections.map((section) => `<td style="padding-top:20px">${section}</td>`))}`;
}

function renderNotice(notice: string): string {
  const { color, tint } = TONES.amber;
  return renderParagraph(
    `margin-bottom:20px;padding:12px 16px;background:${tint};border-radius:12px;font-size:14px;line-height:20px;font-weight:600;color:${color}`,
    notice,
  );
}

function renderCode(code: string, { color, tint }: Tone): string {
  return renderParagraph(
    `padding:20px 0 20px 8px;background:${tint};border-radius:12px;font-size:34px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center;color:${color}`,
    code,
  );
}

function renderStars(stars: string): string {
  return renderParagraph(
    `font-size:28px;line-height:32px;letter-spacing:2px;color:${COLORS.star}`,
    stars,
  );
}

function renderQuote({ label, text }: LabeledText): string {
  return renderTable(
    '',
    `<td style="padding-bottom:6px;${TEXT_STYLES.secondary}">${escapeHtml(label)}</td>`,
    `<td style="padding:12px 16px;background:${COLORS.fill};border-radius:4px 16px 16px">${renderParagraph(TEXT_STYLES.body, text)}</td>`,
  );
}

function renderBookingCard(card: BookingCard, tone: Tone): string {
  const details = renderTable(
    '',
    renderDetailRow('Status', renderStatus(card.status)),
    ...card.rows.map(({ label, text }) =>
      renderDetailRow(label, escapeHtml(text)),
    ),
  );
  return renderTable(
    `border:1px solid ${COLORS.border};border-radius:12px`,
    `<td style="padding:16px;border-bottom:1px solid ${COLORS.border}">${renderSchedule(card, tone)}</td>`,
    `<td style="padding:10px 16px">${details}</td>`,
  );
}

function renderSchedule(card: BookingCard, tone: Tone): string {
  const { color, tint } = card.isCancelled ? TONES.grey : tone;
  const decoration = card.isCancelled ? ';text-decoration:line-through' : '';
  const dateTile = renderTable(
    `background:${tint};border-radius:12px;font-weight:700;text-align:center;color:${color}`,
    `<td style="padding-top:10px;font-size:12px;line-height:16px;letter-spacing:1px;text-transform:uppercase">${escapeHtml(card.month)}</td>`,
    `<td style="padding-bottom:8px;font-size:24px;line-height:30px">${card.dayOfMonth}</td>`,
  );
  return renderTable(
    '',
    `<td width="60" valign="top">${dateTile}</td>
<td style="padding-left:12px">
${renderParagraph(TEXT_STYLES.row + decoration, card.date)}
${renderParagraph(TEXT_STYLES.detail + decoration, card.time)}
${renderParagraph(TEXT_STYLES.secondary, card.timezoneName)}
</td>`,
  );
}

function renderStatus({ label, tone }: BookingCard['status']): string {
  return `<span style="padding:3px 10px;background:${tone.tint};border-radius:12px;font-size:13px;font-weight:600;color:${tone.color}">${escapeHtml(label)}</span>`;
}

function renderDetailRow(label: string, valueHtml: string): string {
  return `<td width="84" valign="top" style="padding:6px 0;${TEXT_STYLES.secondary}">${escapeHtml(label)}</td>
<td style="padding:6px 0;${TEXT_STYLES.detail};font-weight:500">${valueHtml}</td>`;
}

function renderButton({ label, url }: Link, { color }: Tone): string {
  return renderTable(
    '',
    `<td align="center" height="48" style="background:${color};border-radius:12px">
<a href="${escapeHtml(url)}" style="display:block;padding:12px;font-size:16px;line-height:24px;font-weight:600;text-decoration:none;color:${COLORS.onPrimary}">${escapeHtml(label)}</a>
</td>`,
  );
}

function renderFooter({ footnote, unsubscribeUrl }: EmailContent): string {
  if (!unsubscribeUrl) return escapeHtml(footnote);
  return `${escapeHtml(footnote)} <a href="${escapeHtml(unsubscribeUrl)}" style="color:${COLORS.secondary}">Unsubscribe</a> from reminders and review invitations.`;
}
