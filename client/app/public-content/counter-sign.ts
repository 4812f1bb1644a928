import type { Shop } from '@dayline/core';
import escapeHtml from 'escape-html';
import { renderSVG } from 'uqr';
import { qrCodeColors } from '@/theme';
import { SIGN_CSS } from './counter-sign-styles';

const QUIET_ZONE_MODULE_COUNT = 4;
const MAX_SHORT_NAME_LENGTH = 24;

/** Returns the HTML document of a one-page sign with the QR code of `bookingUrl`. */
export function renderCounterSign(
  shop: Pick<Shop, 'name' | 'visibility'>,
  bookingUrl: string,
): string {
  const qrCodeSvg = renderSVG(bookingUrl, {
    ecc: 'M',
    border: QUIET_ZONE_MODULE_COUNT,
    blackColor: qrCodeColors.foreground,
    whiteColor: qrCodeColors.background,
  });
  const nameClass =
    shop.name.length > MAX_SHORT_NAME_LENGTH ? 'long-name' : 'short-name';
  const instruction =
    shop.visibility === 'private'
      ? 'Ask us for your access code.'
      : "Point your phone's camera at the code.";

  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(shop.name)}</title>
    <style>${SIGN_CSS}</style>
  </head>
  <body>
    <main>
      <h1 class="${nameClass}" dir="auto">${escapeHtml(shop.name)}</h1>
      <hr>
      <h2>Scan to book</h2>
      <p class="instruction">${instruction}</p>
      ${qrCodeSvg}
      <p class="link-label">Or visit</p>
      <p class="link">${escapeHtml(bookingUrl)}</p>
    </main>
  </body>
</html>`;
}
