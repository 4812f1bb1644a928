import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/**
 * Like `memo`, but compares nested props by value. Any change to a day creates
 * all of its entries anew, so their identity does not tell which one changed.
 */
export function memoizeByValue<Props extends object>(
  Component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(
    Component,
    (previous, next) => replaceEqualDeep(previous, next) === previous,
  );
}
