import type { Page } from '@playwright/test';
import { pressControl } from '../app';

/** Presses a row of Today's action sheet. */
export async function pressCalendarAction(
  page: Page,
  name: RegExp,
): Promise<void> {
  await pressControl(page, 'Calendar actions');
  await pressControl(page, name);
}

/** Sets a time field through its sheet, by pressing `optionNames` in order. */
export async function pickTime(
  page: Page,
  fieldName: RegExp,
  ...optionNames: string[]
): Promise<void> {
  await pressControl(page, fieldName);
  for (const name of optionNames) await pressControl(page, name, 'radio');
  await pressControl(page, 'Done');
}
