import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from './text';

it('has no line height while it may shrink to fit', () => {
  render(<Text adjustsFontSizeToFit>Today</Text>);

  expect(
    StyleSheet.flatten(screen.root.props.style).lineHeight,
  ).toBeUndefined();
});

it('passes `aria-live` on as the native live region', () => {
  render(<Text aria-live="polite">2</Text>);

  expect(screen.root).toHaveProp('accessibilityLiveRegion', 'polite');
});
