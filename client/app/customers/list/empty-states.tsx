import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/feedback/empty-state';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export function NoCustomers(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="users"
      title="No customers yet"
      message="Bring your list from a spreadsheet or another app. Anyone who books is added for you."
      action={{
        label: 'Import customers',
        icon: 'upload',
        requiresNetwork: true,
        onPress: () => navigation.navigate('Import', { kind: 'customers' }),
      }}
      secondaryAction={{
        label: 'Add a customer',
        requiresNetwork: true,
        onPress: () => navigation.navigate('CustomerEditor', {}),
      }}
    />
  );
}

export function NoDueCustomers({
  onShowAll,
}: {
  onShowAll: () => void;
}): ReactNode {
  return (
    <EmptyState
      icon="check"
      title="No one is due for a visit"
      message="Regulars show up here when they've been away longer than usual and have nothing booked."
      action={{
        label: 'Show all customers',
        variant: 'tinted',
        onPress: onShowAll,
      }}
    />
  );
}

interface NoMatchingCustomersProps {
  isDueOnly: boolean;
  onSearchAll: () => void;
  onClearSearch: () => void;
}

export function NoMatchingCustomers({
  isDueOnly,
  onSearchAll,
  onClearSearch,
}: NoMatchingCustomersProps): ReactNode {
  // The wrapper does not grow, so the message stays at the top, above the keyboard.
  return (
    <View>
      <EmptyState
        icon="search"
        tone="neutral"
        title="No customers found"
        message={
          isDueOnly
            ? 'No one who is due for a visit matches this search.'
            : 'Try part of the name, phone number or email.'
        }
        action={{
          label: isDueOnly ? 'Search all customers' : 'Show all customers',
          variant: 'tinted',
          onPress: isDueOnly ? onSearchAll : onClearSearch,
        }}
      />
    </View>
  );
}
