import { expect, type Locator } from '@playwright/test';
import { waitForPaint } from './capture';

type Axis = 'x' | 'y';

/**
 * Scrolls the nearest scroll view around `element` by `distance` pixels, once that is enabled.
 * A wheel event would be lost if it arrived before the frame that enables it.
 */
export async function scrollContainerBy(
  element: Locator,
  axis: Axis,
  distance: number,
): Promise<void> {
  await expect
    .poll(() => element.evaluate(scrollNearestContainer, { axis, distance }))
    .toBe(true);
  // The app receives the scroll event with the next frame.
  await waitForPaint(element.page());
}

/** Runs in the page. Returns false if neither `element` nor an ancestor scrolls along `axis`. */
function scrollNearestContainer(
  element: Element,
  { axis, distance }: { axis: Axis; distance: number },
): boolean {
  for (let node: Element | null = element; node; node = node.parentElement) {
    const overflow = getComputedStyle(node).getPropertyValue(
      `overflow-${axis}`,
    );
    if (overflow === 'auto' || overflow === 'scroll') {
      node.scrollBy(axis === 'x' ? { left: distance } : { top: distance });
      return true;
    }
  }
  return false;
}
