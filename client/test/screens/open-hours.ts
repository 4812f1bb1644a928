import { screen } from '@testing-library/react-native';
import { openShop, openTab, pressControl } from '../render-app';

/** Opens Hours from the Shop tab, and waits until it has loaded. */
export async function openHours(shop, options = {}) {
  const app = await openShop(shop, options);
  await openTab('Shop');
  await pressControl(/^Hours/);
  await screen.findByText('Days off');
  return app;
}

/** Presses a row of Today's action sheet. */
export async function pressCalendarAction(name) {
  await pressControl('Calendar actions');
  await pressControl(name);
}

/** Sets the hour of a time field through its sheet. */
export async function pickTime(fieldName, hourName) {
  await pressControl(fieldName);
  await pressControl(hourName, 'radio');
  await pressControl('Done');
}
