import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { expectNoAxeViolations, fitViewportToPage } from './site/pages';
import { COLOR_SCHEMES, writeScreenshot } from './write-screenshot';

const PHONE_VIEWPORT = { width: 390, height: 844 };

const require = createRequire(import.meta.url);
const FONT_PATH =
  require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');

/** An email downloads no font. Inter stands in for a phone's system font, which Linux lacks. */
const FONT_FACE = `@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url(data:font/woff2;base64,${readFileSync(FONT_PATH, 'base64')});
}`;

/** Writes `screenshots/email-<audience>--<state>--<light|dark>.png`, and checks the contrast of each. */
export async function captureEmailHtml(
  page: Page,
  html: string,
  audience: 'account' | 'customer' | 'team',
  state: string,
): Promise<void> {
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.setContent(html);
  await page.addStyleTag({ content: FONT_FACE });
  await page.evaluate(() => document.fonts.load('1rem Inter'));
  await fitViewportToPage(page, PHONE_VIEWPORT.width);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `email-${audience}`, state, colorScheme);
    await expectNoAxeViolations(page, ['color-contrast']);
  }
}
