import type { ReactNode } from 'react';

export function InsightsScreen(): ReactNode {
  return null;
}
