export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radius = { small: 8, control: 12, card: 16, sheet: 20, full: 999 };

/** The distance between content and the sides of the screen. */
export const GUTTER = 20;

/** The smallest width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** How far the system's text size may enlarge text. */
export const MAX_FONT_SCALE = {
  default: 1.6,
  /** For text in a box that cannot grow: headers, tiles and timeline blocks. */
  dense: 1.2,
};
