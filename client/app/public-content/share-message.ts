import type { ShopPreview } from '@dayline/core';

/** Words the booking link for a customer, with `code` if it is given. */
export function createShareMessage(
  { page, bookingUrl }: ShopPreview,
  code?: string,
): string {
  const invitation = `Book with ${page.shop.name}: ${bookingUrl}`;
  return code ? `${invitation}\nYour access code: ${code}` : invitation;
}
