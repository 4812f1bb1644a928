import type { Page } from '@playwright/test';

const DRAG_STEP_COUNT = 12;

/** Drags the row `label` of a reorderable list over the row `targetLabel`. Returns the function that drops it. */
export async function dragRow(
  page: Page,
  label: string,
  targetLabel: string,
): Promise<() => Promise<unknown>> {
  const start = await getHandleCenter(page, label);
  const end = await getHandleCenter(page, targetLabel);
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const y = start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT;
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: start.x, y }],
    });
    await page.getByTestId('dragged-row').waitFor();
  }
  return () =>
    devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
}

async function getHandleCenter(
  page: Page,
  label: string,
): Promise<{ x: number; y: number }> {
  const name = `Reorder ${label}`;
  const box = await page
    .getByRole('button', { name, exact: true })
    .boundingBox();
  if (!box) throw new Error(`The handle "${name}" is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
