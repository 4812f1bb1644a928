import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/choices/chip';
import { ChipGroup } from '@/components/choices/chip-group';
import { SearchInput } from '@/components/controls/search-input';
import { QueryView } from '@/components/feedback/query-view';
import { Screen } from '@/components/layout/screen';
import { useCustomerPages } from '@/hooks/data/customers/customers';
import { ignoreNextPage } from '@/hooks/data/loadable';
import { useStyles } from './customers-styles';
import { CustomerList } from './list/customer-list';
import { CustomersHeader } from './list/customers-header';
import {
  NoCustomers,
  NoDueCustomers,
  NoMatchingCustomers,
} from './list/empty-states';
import { RowsSkeleton } from './rows-skeleton';
import { useSearchTerm } from './use-search-term';

export function CustomersScreen(): ReactNode {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [isDueOnly, setIsDueOnly] = useState(false);
  const searchTerm = useSearchTerm(searchText);
  const query = useCustomerPages({
    q: searchTerm || undefined,
    due: isDueOnly || undefined,
  });
  const hasNoCustomers =
    searchText === '' &&
    !isDueOnly &&
    query.data?.pages[0]?.items.length === 0 &&
    !query.hasNextPage;

  function renderEmptyState(): ReactElement {
    const showAll = (): void => setIsDueOnly(false);
    if (searchTerm !== '') {
      return (
        <NoMatchingCustomers
          isDueOnly={isDueOnly}
          onSearchAll={showAll}
          onClearSearch={() => setSearchText('')}
        />
      );
    }
    return isDueOnly ? <NoDueCustomers onShowAll={showAll} /> : <NoCustomers />;
  }

  return (
    <Screen header={<CustomersHeader />} query={ignoreNextPage(query)}>
      {!hasNoCustomers && (
        <View style={styles.filters}>
          <SearchInput
            placeholder="Search customers"
            value={searchText}
            onChange={setSearchText}
          />
          <ChipGroup label="Show">
            <Chip
              role="radio"
              label="All"
              isSelected={!isDueOnly}
              onPress={() => setIsDueOnly(false)}
            />
            <Chip
              role="radio"
              label="Due for a visit"
              isSelected={isDueOnly}
              onPress={() => setIsDueOnly(true)}
            />
          </ChipGroup>
        </View>
      )}
      <QueryView
        query={query}
        subject="your customers"
        skeleton={<RowsSkeleton rowCount={9} hasAvatars />}
      >
        {() => (
          <CustomerList
            // Other filters start a new list at the top.
            key={`${isDueOnly}:${searchTerm}`}
            query={query}
            isDueOnly={isDueOnly}
            emptyState={renderEmptyState()}
          />
        )}
      </QueryView>
    </Screen>
  );
}
