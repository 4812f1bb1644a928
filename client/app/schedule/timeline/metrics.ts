export const AXIS_WIDTH = 50;

/** The space after the last column. */
export const TRAILING_INSET = 6;

/** The space above the first hour line and below the last, where half of a label extends. */
export const GRID_INSET = 14;

/** The space between a block and its frame, which separates adjacent blocks. */
export const BLOCK_INSET = { vertical: 1, horizontal: 2 };

export const BLOCK_LINE_HEIGHT = 15;

/** A narrower block, as in a week, shows single words in smaller type. */
export const MIN_REGULAR_BLOCK_WIDTH = 80;
