import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 740;

/** Tells whether the window is small for the text size, so that the summary must shrink for the timeline. */
export function useIsCompact(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return (
    width / fontScale < MIN_REGULAR_WIDTH ||
    height / fontScale < MIN_REGULAR_HEIGHT
  );
}
