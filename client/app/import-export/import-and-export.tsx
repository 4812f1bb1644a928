import type { ReactNode } from 'react';

export function ImportAndExportScreen(): ReactNode {
  return null;
}
