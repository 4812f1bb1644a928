import type { BookingCustomer } from '@dayline/core';
import { use, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { TextInputProps } from '@/components/controls/text-input';
import type { FieldProps } from '@/components/forms/form-field';
import { TextField } from '@/components/forms/text-field';
import { ScrollToViewContext } from '@/components/layout/scroll-content';
import { useStyles } from './search-field-styles';
import { SuggestionList } from './suggestion-list';
import type { CustomerPickerState } from './use-customer-picker';

const MIN_SEARCH_LENGTH_BY_FIELD = { customerName: 2, customerPhone: 3 };

interface SearchFieldProps
  extends
    FieldProps<BookingCustomer, keyof typeof MIN_SEARCH_LENGTH_BY_FIELD>,
    TextInputProps {
  picker?: CustomerPickerState;
}

/** A text field that, given `picker`, suggests the customers who match its text. `children` go under it. */
export function SearchField({
  picker,
  children,
  ...fieldProps
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const scrollToView = use(ScrollToViewContext);
  const fieldRef = useRef<View>(null);
  const { control, name } = fieldProps;
  const searchText = useWatch({ control, name })?.trim() ?? '';
  const isSearching =
    picker?.searchFieldName === name &&
    searchText.length >= MIN_SEARCH_LENGTH_BY_FIELD[name];

  /** The keyboard would cover the suggestions of a field lower on the screen. */
  function scrollToField(): void {
    if (fieldRef.current) scrollToView?.(fieldRef.current);
  }

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <TextField {...fieldProps} />
      {isSearching && (
        <SuggestionList
          searchText={searchText}
          onShow={scrollToField}
          onChoose={picker.chooseCustomer}
        />
      )}
      {children}
    </View>
  );
}
