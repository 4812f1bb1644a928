import type { ReactNode } from 'react';

export function CustomerProfileScreen(): ReactNode {
  return null;
}
