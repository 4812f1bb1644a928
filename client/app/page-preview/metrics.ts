import { spacing } from '@/theme';

/** The booking site's gutter, which is wider than the app's. */
export const PAGE_GUTTER = spacing.xxl;
