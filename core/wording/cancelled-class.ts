import { LENGTH_BOUNDS } from '../limits';

/** Returns the label of the time block over a cancelled class. */
export function getCancelledClassLabel(serviceName: string): string {
  const codePoints = [...`Cancelled: ${serviceName}`];
  return codePoints.slice(0, LENGTH_BOUNDS.label.max).join('').trim();
}
