/** Mail clients reliably support only tables and inline styles. */
import escapeHtml from 'escape-html';
import type { BookingCard, EmailContent, LabeledText, Link } from './content';
import { DARK_STYLESHEET, renderStyle, type Style } from './html-style';
import { FONT_FAMILY, TEXT_STYLES, TONES, type Tone } from './theme';

export function renderHtmlPart(content: EmailContent): string {
  const senderStyle: Style = {
    color: content.tone.color,
    css: 'padding:0 4px 16px;font-size:20px;line-height:28px;font-weight:700',
  };
  const cardStyle: Style = {
    background: 'card',
    'border-color': 'divider',
    css: 'padding:28px 20px 20px;border:1px solid;border-radius:16px',
  };
  const column = renderTable(
    {
      css: `max-width:520px;font-family:${FONT_FAMILY};text-align:left;word-break:break-word`,
    },
    `<td ${renderStyle(senderStyle)}>${escapeHtml(content.senderName)}</td>`,
    `<td ${renderStyle(cardStyle)}>${renderMain(content)}</td>`,
    `<td ${renderStyle(TEXT_STYLES.secondary, 'padding:16px 4px 0')}>${renderFooter(content)}</td>`,
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(content.subject)}</title>
<style>${DARK_STYLESHEET}</style>
</head>
<body ${renderStyle({ background: 'page', css: 'margin:0' })}>
<div style="display:none">${escapeHtml(content.notice ?? content.summary)}</div>
${renderTable({ background: 'page' }, `<td align="center" style="padding:32px 16px">${column}</td>`)}
</body>
</html>
`;
}

/** Each of `rows` is the HTML of one row's cells. */
function renderTable(style: Style, ...rows: string[]): string {
  return `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" ${renderStyle(style)}>
${rows.map((cells) => `<tr>${cells}</tr>`).join('\n')}
</table>`;
}

function renderParagraph(style: Style, text: string): string {
  const html = escapeHtml(text).replace(/\r\n?|\n/g, '<br>');
  return `<p ${renderStyle(style, 'margin:0')}>${html}</p>`;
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
<h1 ${renderStyle(TEXT_STYLES.title, 'margin:0 0 8px')}>${escapeHtml(content.heading)}</h1>
${renderParagraph(TEXT_STYLES.body, content.summary)}
${renderTable({}, ...sections.map((section) => `<td style="padding-top:20px">${section}</td>`))}`;
}

function renderNotice(notice: string): string {
  const css =
    'margin:0 0 20px;padding:12px 16px;border-radius:12px;font-size:14px;line-height:20px;font-weight:600';
  return `<p ${renderStyle(TONES.amber, css)}>${escapeHtml(notice)}</p>`;
}

function renderCode(code: string, tone: Tone): string {
  const css =
    'padding:20px 0 20px 8px;border-radius:12px;font-size:34px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center';
  return renderParagraph({ ...tone, css }, code);
}

function renderStars(stars: string): string {
  return renderParagraph(
    {
      color: 'star',
      css: 'font-size:28px;line-height:32px;letter-spacing:2px',
    },
    stars,
  );
}

function renderQuote({ label, text }: LabeledText): string {
  const bubbleStyle: Style = {
    background: 'fill',
    css: 'padding:12px 16px;border-radius:4px 16px 16px',
  };
  return renderTable(
    {},
    `<td ${renderStyle(TEXT_STYLES.secondary, 'padding-bottom:6px')}>${escapeHtml(label)}</td>`,
    `<td ${renderStyle(bubbleStyle)}>${renderParagraph(TEXT_STYLES.body, text)}</td>`,
  );
}

function renderBookingCard(card: BookingCard, tone: Tone): string {
  const details = renderTable(
    {},
    renderDetailRow('Status', renderStatus(card.status)),
    ...card.rows.map(({ label, text }) =>
      renderDetailRow(label, escapeHtml(text)),
    ),
  );
  const scheduleStyle: Style = {
    'border-color': 'divider',
    css: 'padding:16px;border-bottom:1px solid',
  };
  return renderTable(
    { 'border-color': 'divider', css: 'border:1px solid;border-radius:12px' },
    `<td ${renderStyle(scheduleStyle)}>${renderSchedule(card, tone)}</td>`,
    `<td style="padding:10px 16px">${details}</td>`,
  );
}

function renderSchedule(card: BookingCard, tone: Tone): string {
  const dateTile = renderTable(
    {
      ...(card.isCancelled ? TONES.grey : tone),
      css: 'border-radius:12px;font-weight:700;text-align:center',
    },
    `<td style="padding-top:10px;font-size:12px;line-height:16px;letter-spacing:1px;text-transform:uppercase">${escapeHtml(card.month)}</td>`,
    `<td style="padding-bottom:8px;font-size:24px;line-height:30px">${card.dayOfMonth}</td>`,
  );
  const timeCss = `margin:0;text-decoration:${card.isCancelled ? 'line-through' : 'none'}`;
  return renderTable(
    {},
    `<td width="60" valign="top">${dateTile}</td>
<td style="padding-left:12px">
<p ${renderStyle(TEXT_STYLES.row, timeCss)}>${escapeHtml(card.date)}</p>
<p ${renderStyle(TEXT_STYLES.detail, timeCss)}>${escapeHtml(card.time)}</p>
${renderParagraph(TEXT_STYLES.secondary, card.timezoneName)}
</td>`,
  );
}

function renderStatus({ label, tone }: BookingCard['status']): string {
  const css =
    'padding:3px 10px;border-radius:12px;font-size:13px;font-weight:600';
  return `<span ${renderStyle(tone, css)}>${escapeHtml(label)}</span>`;
}

function renderDetailRow(label: string, valueHtml: string): string {
  return `<td width="84" valign="top" ${renderStyle(TEXT_STYLES.secondary, 'padding:6px 0')}>${escapeHtml(label)}</td>
<td ${renderStyle(TEXT_STYLES.detail, 'padding:6px 0;font-weight:500')}>${valueHtml}</td>`;
}

function renderButton({ label, url }: Link, { color }: Tone): string {
  const linkStyle: Style = {
    color: 'onPrimary',
    css: 'display:block;padding:12px;font-size:16px;line-height:24px;font-weight:600;text-decoration:none',
  };
  return renderTable(
    {},
    `<td align="center" height="48" ${renderStyle({ background: color, css: 'border-radius:12px' })}>
<a href="${escapeHtml(url)}" ${renderStyle(linkStyle)}>${escapeHtml(label)}</a>
</td>`,
  );
}

function renderFooter({ footnote, unsubscribeUrl }: EmailContent): string {
  if (!unsubscribeUrl) return escapeHtml(footnote);
  return `${escapeHtml(footnote)} <a href="${escapeHtml(unsubscribeUrl)}" ${renderStyle({ color: 'secondary' })}>Unsubscribe</a> from reminders and review invitations.`;
}
