import type { Locator, Page } from '@playwright/test';

/** gesture-handler takes a first step of 15 px or more for a scroll. */
export const MAX_STEP_PX = 10;

export interface Point {
  x: number;
  y: number;
}

/** Holds the row `label` of a reorderable list over the row `targetLabel`. It uses the mouse, as a touch would scroll the page. */
export async function dragRow(
  page: Page,
  label: string,
  targetLabel: string,
): Promise<void> {
  const handle = getHandle(page, label);
  await handle.hover();
  const start = await getCenter(handle);
  const target = await getCenter(getHandle(page, targetLabel));
  await page.mouse.down();
  await page.getByTestId('dragged-row').waitFor();
  await moveMouse(page, start, target.y - start.y);
}

/** Moves the mouse from `start`, its current position, down by `offsetY` pixels. */
export async function moveMouse(
  page: Page,
  start: Point,
  offsetY: number,
): Promise<void> {
  const steps = Math.max(1, Math.ceil(Math.abs(offsetY) / MAX_STEP_PX));
  await page.mouse.move(start.x, start.y + offsetY, { steps });
}

export async function dropRow(page: Page): Promise<void> {
  await page.mouse.up();
  await page.getByTestId('dragged-row').waitFor({ state: 'detached' });
}

export function getHandle(page: Page, label: string): Locator {
  return page.getByRole('button', { name: `Reorder ${label}`, exact: true });
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
