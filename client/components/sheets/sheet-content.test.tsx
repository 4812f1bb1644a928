import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { lightColors } from '@/theme/colors';
import { SheetContent } from './sheet-content';

const INPUT_TOP = 200;
const INPUT_HEIGHT = 50;

function resizeWithFocusedInput(viewportHeight) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) =>
      onSuccess(0, INPUT_TOP, 300, INPUT_HEIGHT),
  });
  render(<SheetContent>{null}</SheetContent>);
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { height: viewportHeight } },
  });
}

it('scrolls to a focused input that the keyboard has pushed out of view', () => {
  resizeWithFocusedInput(180);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 82 });
});

it('does not scroll while the focused input fits', () => {
  resizeWithFocusedInput(400);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

it.each([
  ['shows its bottom line when the content overflows', 600, 'border'],
  ['hides its bottom line when the content fits', 400, 'card'],
])('%s', (_name, contentHeight, colorName) => {
  resizeWithFocusedInput(400);

  fireEvent(screen.root, 'contentSizeChange', 300, contentHeight);

  expect(screen.root).toHaveStyle({
    borderBottomColor: lightColors[colorName],
  });
});
