import { useScaledWindowSize } from '@/hooks/device/use-scaled-window-size';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 740;

/** Tells whether the window is small for the text size, so that the summary must shrink for the timeline. */
export function useIsCompact(): boolean {
  const { width, height } = useScaledWindowSize();
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}
