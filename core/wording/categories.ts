import type { ShopCategory } from '../schemas/shop/shop';

export const LABEL_BY_CATEGORY: Record<ShopCategory, string> = {
  beauty: 'Beauty',
  wellness: 'Wellness',
  lifestyle: 'Lifestyle',
  other: 'Other',
};
