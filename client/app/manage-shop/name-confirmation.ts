/**
 * Compares letters and digits only, since a phone's keyboard changes case,
 * quotes and dashes, and may lack an accent or an emoji of `shopName`.
 */
export function matchesShopName(text: string, shopName: string): boolean {
  const foldedName = foldName(shopName);
  if (foldedName === '') return text.trim() === shopName;
  return foldName(text) === foldedName;
}

function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
