import { formatCount, type CustomerProfile } from '@dayline/core';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { getContactLine } from '@/app/customers/contact-line';
import { useSearchTerm } from '@/app/customers/use-search-term';
import { Avatar } from '@/components/display/avatar';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { WrappingRow } from '@/components/layout/wrapping-row';
import { useCustomerSuggestions } from '@/hooks/data/customers/customer-suggestions';
import { useCurrentShop } from '@/hooks/use-current-shop';

interface SuggestionListProps {
  searchText: string;
  onShow: () => void;
  onChoose: (customer: CustomerProfile) => void;
}

/** Renders nothing without a match, which is the usual case for a new customer. */
export function SuggestionList({
  searchText,
  onShow,
  onChoose,
}: SuggestionListProps): ReactNode {
  const customers = useCustomerSuggestions(useSearchTerm(searchText));
  if (customers.length === 0) return null;
  return (
    <View aria-live="polite" onLayout={onShow}>
      <RowGroup>
        {customers.map((customer) => (
          <SuggestionRow
            key={customer.id}
            customer={customer}
            onPress={() => {
              Keyboard.dismiss();
              onChoose(customer);
            }}
          />
        ))}
      </RowGroup>
    </View>
  );
}

interface SuggestionRowProps {
  customer: CustomerProfile;
  onPress: () => void;
}

function SuggestionRow({ customer, onPress }: SuggestionRowProps): ReactNode {
  const { shop } = useCurrentShop();
  const { name, blocked, visitCount } = customer;
  const contactLine = getContactLine(customer, shop.countryCode);
  const visits =
    visitCount === 0 ? 'No visits' : formatCount(visitCount, 'visit');
  const status = blocked ? 'Blocked' : visits;
  return (
    <WrappingRow
      leading={<Avatar name={name} />}
      accessory={
        blocked ? (
          <Badge tone="danger" label={status} />
        ) : (
          <Text variant="caption" isDense>
            {status}
          </Text>
        )
      }
      accessibilityLabel={`Choose ${name}, ${contactLine}, ${status}`}
      onPress={onPress}
    >
      <Text weight="medium" numberOfLines={2} isDense>
        {name}
      </Text>
      <Text variant="detail" numberOfLines={1} isDense>
        {contactLine}
      </Text>
    </WrappingRow>
  );
}
