import type { Insights } from '@dayline/core';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';

type Revenue = Pick<Insights, 'revenueMinor' | 'completedCount'>;

interface RevenueTexts {
  /** "$1,600" */
  amount: string;
  /** "8 bookings" */
  count: string;
  accessibilityLabel: string;
}

/** Returns the function that words the revenue of a day, month, service or staff member. */
export function useDescribeRevenue(): (
  name: string,
  revenue: Revenue,
) => RevenueTexts {
  const formatter = useFormatter();
  const { currency } = useCurrentShop().shop;
  return (name, { revenueMinor, completedCount }) => {
    const amount = formatter.formatPrice(revenueMinor, currency);
    const count = formatter.formatLargeCount(completedCount, 'booking');
    return {
      amount,
      count,
      accessibilityLabel: `${name}: ${amount}, ${count}`,
    };
  };
}
