export const WALK_IN_LABEL = 'Walk-in';

interface NamedRecord {
  /** Empty for a walk-in, and once the customer is erased. */
  customerName: string;
  /** Absent from reviews and conversations, which a walk-in cannot have. */
  isWalkIn?: boolean;
}

/** Returns what to call the customer of a booking, review or conversation. */
export function getCustomerLabel({
  customerName,
  isWalkIn,
}: NamedRecord): string {
  return customerName || (isWalkIn ? WALK_IN_LABEL : 'Anonymous');
}
