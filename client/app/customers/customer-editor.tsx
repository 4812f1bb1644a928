import type { ReactNode } from 'react';

export function CustomerEditorScreen(): ReactNode {
  return null;
}
