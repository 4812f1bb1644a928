import { formatCount } from '@dayline/core';

export function describeUses(useCount: number): string {
  return useCount === 0 ? 'Never used' : formatCount(useCount, 'use');
}
