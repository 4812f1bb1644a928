import { formatDuration } from '@dayline/core';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import type { PartyTerms } from '../placement/placement';

interface SlotLabels {
  /** "Tomorrow, 10:30 AM" */
  formatStart: (startAt: string) => string;
  /** "$55" */
  formatTotal: (terms: PartyTerms) => string;
  /** "45 min · $55" or "1 h · $60 for 2 people" */
  formatTerms: (terms: PartyTerms) => string;
}

export function useSlotLabels(): SlotLabels {
  const formatter = useFormatter();
  const { shop } = useCurrentShop();
  const { today } = useNow();

  function formatStart(startAt: string): string {
    return formatter.formatDateTime(startAt, today);
  }

  function formatTotal(terms: PartyTerms): string {
    return formatter.formatPrice(terms.priceMinor, shop.currency);
  }

  function formatTerms(terms: PartyTerms): string {
    const label = `${formatDuration(terms.durationMin)} · ${formatTotal(terms)}`;
    return terms.partySize > 1
      ? `${label} for ${terms.partySize} people`
      : label;
  }

  return { formatStart, formatTotal, formatTerms };
}
