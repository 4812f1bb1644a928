import { useWindowDimensions } from 'react-native';

/** Returns the window's size divided by the system text scale, for a layout's breakpoints. */
export function useScaledWindowSize(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}
