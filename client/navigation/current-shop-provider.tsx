import { Formatter, isValidTimezone } from '@dayline/core';
import { useMemo, type ReactNode } from 'react';
import { useMemberships } from '@/hooks/data/account';
import { useSelectedShop } from '@/hooks/data/shops';
import { useOfflinePrefetch } from '@/hooks/offline/offline-bookings';
import { CurrentShopContext } from '@/hooks/use-current-shop';
import { FormatterContext } from '@/hooks/use-formatter';
import { useRuntime } from '@/hooks/use-runtime';

/** Provides the open shop, once it has loaded and if the phone knows its timezone, and a formatter for that timezone. */
export function CurrentShopProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { locale } = useRuntime();
  const { data: shop } = useSelectedShop();
  const { data: memberships } = useMemberships();
  const membership = memberships?.find(({ shopId }) => shopId === shop?.id);

  const currentShop = useMemo(
    () =>
      shop && membership && isValidTimezone(shop.timezone)
        ? { shop, membership }
        : null,
    [shop, membership],
  );
  const timezone = currentShop?.shop.timezone ?? locale.timezone;
  const formatter = useMemo(
    () =>
      new Formatter({
        locale: locale.languageTag,
        uses24HourClock: locale.uses24HourClock,
        timezone,
      }),
    [locale, timezone],
  );

  return (
    <CurrentShopContext value={currentShop}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
      {currentShop && <OfflinePrefetch />}
    </CurrentShopContext>
  );
}

function OfflinePrefetch(): null {
  useOfflinePrefetch();
  return null;
}
