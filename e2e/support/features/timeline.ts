import type { Locator, Page } from '@playwright/test';
import { getCenter, MAX_STEP_PX, type Point } from '../drag';

export const HOUR_HEIGHT = 80;

/** Holds `block` until it lifts, and returns where the mouse is. It uses the mouse, as a touch would scroll the page. */
export async function liftBlock(page: Page, block: Locator): Promise<Point> {
  await block.hover();
  const start = await getCenter(block);
  await page.mouse.down();
  await getDraggedBlock(page).waitFor();
  return start;
}

/** Lifts `block` and moves it by `offset`, without dropping it. */
export async function dragBlock(
  page: Page,
  block: Locator,
  offset: Point,
): Promise<void> {
  await moveMouseBy(page, await liftBlock(page, block), offset);
}

/** Swipes the timeline sideways by `offsetX` from the middle of `element`. */
export async function swipeFrom(
  page: Page,
  element: Locator,
  offsetX: number,
): Promise<void> {
  await element.hover();
  const start = await getCenter(element);
  await page.mouse.down();
  await moveMouseBy(page, start, { x: offsetX, y: 0 });
  await page.mouse.up();
}

export function getDraggedBlock(page: Page): Locator {
  return page.getByTestId('dragged-block');
}

export function getBlock(page: Page, name: RegExp): Locator {
  return page.getByTestId('timeline').getByRole('button', { name });
}

async function moveMouseBy(
  page: Page,
  start: Point,
  offset: Point,
): Promise<void> {
  const steps = Math.ceil(Math.hypot(offset.x, offset.y) / MAX_STEP_PX);
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps });
}
