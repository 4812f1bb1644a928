import type { Formatter } from '@dayline/core';
import { createContext, use } from 'react';

export const FormatterContext = createContext<Formatter | null>(null);

/** Formats in the device's locale and in the open shop's timezone. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter)
    throw new Error('useFormatter was called outside CurrentShopProvider');
  return formatter;
}
