import type { CustomerProfile } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { mergePages } from '@/app/bookings/list/merge-pages';
import { SearchInput } from '@/components/controls/search-input';
import { Avatar } from '@/components/display/avatar';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { SectionHeader } from '@/components/layout/section-header';
import { WrappingRow } from '@/components/layout/wrapping-row';
import { PagedList } from '@/components/lists/paged-list';
import { Sheet } from '@/components/sheets/sheet';
import {
  useCustomerPages,
  useCustomerSearches,
} from '@/hooks/data/customers/customers';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { getContactLine } from '../contact-line';
import { RowsSkeleton } from '../rows-skeleton';
import { useSearchTerm } from '../use-search-term';
import { useStyles } from './duplicate-sheet-styles';
import {
  listDuplicateSearchTerms,
  listLikelyDuplicates,
} from './likely-duplicates';
import { MergeSheet } from './merge-sheet';

const SKELETON = <RowsSkeleton rowCount={3} hasAvatars />;

interface DuplicateSheetProps {
  customer: CustomerProfile;
}

/** Picks the profile to merge with `customer`. */
export function DuplicateSheet({ customer }: DuplicateSheetProps): ReactNode {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const searchTerm = useSearchTerm(searchText);
  return (
    <Sheet title="Choose the duplicate" hasOwnScrolling isFullHeight>
      <View style={styles.search}>
        <Text variant="detail" numberOfLines={2}>
          Who is the same person as {customer.name}?
        </Text>
        <SearchInput
          placeholder="Search customers"
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      {searchTerm === '' ? (
        <Suggestions customer={customer} />
      ) : (
        <SearchResults
          key={searchTerm}
          customer={customer}
          searchTerm={searchTerm}
        />
      )}
    </Sheet>
  );
}

function Suggestions({ customer }: DuplicateSheetProps): ReactNode {
  const styles = useStyles();
  const query = useCustomerSearches(listDuplicateSearchTerms(customer));
  const duplicates = listLikelyDuplicates(
    customer,
    mergePages(query.data ?? []),
  );
  return (
    <QueryView query={query} subject="likely duplicates" skeleton={SKELETON}>
      {() => (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        >
          {duplicates.length === 0 ? (
            <EmptyState
              icon="users"
              tone="neutral"
              title="No likely duplicates"
              message="No one has a similar name or the same phone number. Search to find someone else."
            />
          ) : (
            <SectionHeader title="Likely duplicates" />
          )}
          {duplicates.map(({ candidate, reason }) => (
            <CandidateRow
              key={candidate.id}
              customer={customer}
              candidate={candidate}
              reason={reason}
            />
          ))}
        </ScrollView>
      )}
    </QueryView>
  );
}

function SearchResults({
  customer,
  searchTerm,
}: DuplicateSheetProps & { searchTerm: string }): ReactNode {
  const styles = useStyles();
  const query = useCustomerPages({ q: searchTerm });
  return (
    <QueryView query={query} subject="your customers" skeleton={SKELETON}>
      {({ pages }) => (
        <PagedList
          query={query}
          subject="customers"
          data={mergePages(pages).filter(({ id }) => id !== customer.id)}
          renderItem={({ item: candidate }) => (
            <CandidateRow customer={customer} candidate={candidate} />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              tone="neutral"
              title="No other customers found"
              message="Try part of the name, phone number or email."
            />
          }
          contentContainerStyle={styles.list}
        />
      )}
    </QueryView>
  );
}

interface CandidateRowProps extends DuplicateSheetProps {
  candidate: CustomerProfile;
  reason?: string;
}

function CandidateRow({
  customer,
  candidate,
  reason,
}: CandidateRowProps): ReactNode {
  const { countryCode } = useCurrentShop().shop;
  const { openSheet, closeSheet } = useSheet();
  return (
    <WrappingRow
      leading={<Avatar name={candidate.name} />}
      accessory={reason !== undefined && <Badge label={reason} tone="blue" />}
      onPress={() =>
        openSheet(
          <MergeSheet
            customer={customer}
            candidate={candidate}
            onClose={closeSheet}
          />,
        )
      }
    >
      <Text variant="row" numberOfLines={2}>
        {candidate.name}
      </Text>
      <Text variant="detail" numberOfLines={1}>
        {getContactLine(candidate, countryCode)}
      </Text>
    </WrappingRow>
  );
}
