/** Returns what to show for a booking's `customerName`, which is empty once its customer is erased. */
export function getCustomerLabel(customerName: string): string {
  return customerName || 'Anonymous';
}
