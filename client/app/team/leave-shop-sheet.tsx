import type { ReactNode } from 'react';
import { Sheet } from '@/components/sheets/sheet';

export function LeaveShopSheet(): ReactNode {
  return <Sheet title="Leave this shop?">{null}</Sheet>;
}
