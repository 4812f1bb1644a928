import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactElement } from 'react';

export interface SheetControls {
  /**
   * Shows `sheet`, a component that renders `Sheet`, over the screen or the
   * open sheet. Its props stay as they are now, so it keeps its own state.
   */
  openSheet: (sheet: ReactElement) => void;
  /** Closes the caller's sheet and any above it; from a screen, all of them. */
  closeSheet: () => void;
  /** Whether a sheet lies over the caller. */
  isCovered: boolean;
}

export const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) throw new Error('useSheet was called outside SheetHost');
  return controls;
}

/** Tells whether neither a sheet nor another screen lies over the caller. */
export function useIsTopmost(): boolean {
  const isFocused = useIsFocused();
  const { isCovered } = useSheet();
  return isFocused && !isCovered;
}
