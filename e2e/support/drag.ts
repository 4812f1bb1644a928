import type { Locator, Page } from '@playwright/test';

const DRAG_STEP_COUNT = 12;

/** Holds the row `label` of a reorderable list over the row `targetLabel`. It uses the mouse, as a touch would scroll the page. */
export async function dragRow(
  page: Page,
  label: string,
  targetLabel: string,
): Promise<void> {
  const target = await getHandle(page, targetLabel).boundingBox();
  if (!target) throw new Error(`targetLabel "${targetLabel}" is not visible`);
  await getHandle(page, label).hover();
  await page.mouse.down();
  await page.getByTestId('dragged-row').waitFor();
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: DRAG_STEP_COUNT },
  );
}

export async function dropRow(page: Page): Promise<void> {
  await page.mouse.up();
  await page.getByTestId('dragged-row').waitFor({ state: 'detached' });
}

export function getHandle(page: Page, label: string): Locator {
  return page.getByRole('button', { name: `Reorder ${label}`, exact: true });
}
