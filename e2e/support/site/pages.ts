/** Helpers for the `sitePage` fixture. */
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Account } from '../backend';
import { waitForPaint } from '../capture';
import { writeScreenshot } from '../write-screenshot';

/** The last is the fixture's default, so a capture leaves the page as it found it. */
const VARIANTS = [
  { width: 1280, height: 800, colorScheme: 'light', suffix: '-wide' },
  { width: 390, height: 844, colorScheme: 'dark', suffix: '' },
  { width: 390, height: 844, colorScheme: 'light', suffix: '' },
] as const;

/** Opens `path` in the session of `account`. */
export async function openSiteAs(
  page: Page,
  { token }: Account,
  path: string,
): Promise<void> {
  const initScript = await page.addInitScript(
    (session) => localStorage.setItem('session', session),
    JSON.stringify({ state: { token }, version: 0 }),
  );
  await page.goto(path);
  // A reload after Sign out must not restore the session.
  await initScript.dispose();
}

/** Runs every rule of axe, or only those of `ruleIds`. */
export async function expectNoAxeViolations(
  page: Page,
  ruleIds?: string[],
): Promise<void> {
  // Legacy mode opens no second page, which only cross-origin frames need.
  const builder = new AxeBuilder({ page }).setLegacyMode();
  if (ruleIds) builder.withRules(ruleIds);
  const { violations } = await builder.analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
  expect(descriptions).toEqual([]);
}

/**
 * Captures `site-<pageName>` on a phone, and on a desktop as `<state>-wide`, and
 * checks each with axe. Wait for the state before calling it.
 */
export async function captureSitePage(
  page: Page,
  pageName: string,
  state: string,
  { fullPage } = { fullPage: false },
): Promise<void> {
  for (const { width, height, colorScheme, suffix } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    if (fullPage) await fitViewportToPage(page, width);
    await waitForPaint(page);
    await page.waitForFunction(areVisibleImagesLoaded);
    await writeScreenshot(
      page,
      `site-${pageName}`,
      state + suffix,
      colorScheme,
    );
    await expectNoAxeViolations(page);
    await page.setViewportSize({ width, height });
  }
}

/** Playwright's `fullPage` would leave a pinned footer in the middle and lazy images unloaded. */
export async function fitViewportToPage(
  page: Page,
  width: number,
): Promise<void> {
  const height = await page.evaluate(
    () => document.documentElement.scrollHeight,
  );
  await page.setViewportSize({ width, height });
}

/** Runs in the page. */
function areVisibleImagesLoaded(): boolean {
  return [...document.images].every((image) => {
    const { top, left } = image.getBoundingClientRect();
    const isVisible =
      image.checkVisibility() && top < innerHeight && left < innerWidth;
    return image.complete || !isVisible;
  });
}
