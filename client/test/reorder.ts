import { fireEventAsync, screen } from '@testing-library/react-native';

/** Performs the screen reader action `moveUp` or `moveDown` on the row with this label. */
export async function moveRow(label, actionName) {
  const handle = await screen.findByRole('button', {
    name: `Reorder ${label}`,
  });
  await fireEventAsync(handle, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export function listRowLabels() {
  return screen
    .getAllByRole('button', { name: /^Reorder ./ })
    .map(({ props }) => props.accessibilityLabel.replace('Reorder ', ''));
}
