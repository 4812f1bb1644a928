import { useScaledWindowSize } from '@/hooks/device/use-scaled-window-size';

const MIN_REGULAR_SIZE = { width: 375, height: 740 };
const MIN_WIDTH_FOR_DETAILS = 360;

/** Tells whether the window is small for the text size, so that titles and notices take their short form. */
export function useIsCompact(): boolean {
  const { width, height } = useScaledWindowSize();
  return width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
}

/** Tells whether the window is so narrow for the text size that a row must omit its details. */
export function useIsNarrow(): boolean {
  return useScaledWindowSize().width < MIN_WIDTH_FOR_DETAILS;
}
