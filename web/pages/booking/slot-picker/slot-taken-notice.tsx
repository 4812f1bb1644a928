import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';

export function SlotTakenNotice(): ReactNode {
  return (
    <Notice tone="danger">
      <strong>That time was just taken.</strong> Pick another.
    </Notice>
  );
}
