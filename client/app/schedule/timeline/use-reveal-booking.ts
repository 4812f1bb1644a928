import { useEffect } from 'react';
import {
  findBookingBlock,
  type TimelineLayout,
} from '../layout/timeline-layout';
import { clampValue } from './gestures/drag-geometry';
import type { ScrollAxis } from './use-scroll-axis';

/** The part of the viewport that lies before the start of the block. */
const LEADING_FRACTION = 1 / 3;

export interface RevealRequest {
  bookingId: string;
  /** Must withdraw the request. */
  onRevealed: () => void;
}

interface RevealOptions {
  request: RevealRequest | undefined;
  layout: TimelineLayout;
  horizontal: ScrollAxis;
  vertical: ScrollAxis;
}

/** Scrolls both ways to the block of the requested booking, once `layout` holds it. */
export function useRevealBooking({
  request,
  layout,
  horizontal,
  vertical,
}: RevealOptions): void {
  useEffect(() => {
    if (!request || vertical.viewportLength === 0) return;
    const block = findBookingBlock(layout, request.bookingId);
    if (!block) return;
    const x = getRevealOffset(horizontal, block.frame.left);
    const y = getRevealOffset(vertical, block.frame.top);
    horizontal.viewRef.current?.scrollTo({ x, animated: false });
    vertical.viewRef.current?.scrollTo({ y, animated: false });
    request.onRevealed();
  }, [request, layout, horizontal, vertical]);
}

function getRevealOffset(
  { viewportLength, maxOffset }: ScrollAxis,
  position: number,
): number {
  return clampValue(position - viewportLength * LEADING_FRACTION, 0, maxOffset);
}
