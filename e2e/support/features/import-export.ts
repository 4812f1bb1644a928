import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { openShopRow, pressControl } from '../app';
import type { ShopAccount } from '../shops';

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getSamplePath(fileName: string): string {
  return fileURLToPath(
    new URL(`../../../server/test/imports/${fileName}`, import.meta.url),
  );
}

export function createCsvFile(name: string, lines: string[]): FilePayload {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

export async function openImportAndExport(
  page: Page,
  account: ShopAccount,
): Promise<void> {
  await openShopRow(page, account, /^Import and export/);
}

export async function openImport(
  page: Page,
  account: ShopAccount,
  kind: 'customers' | 'bookings',
): Promise<void> {
  await openImportAndExport(page, account);
  await pressControl(page, new RegExp(`^Import (upcoming )?${kind}`));
}

/** Answers the file chooser that stands for the document picker in a browser. */
export async function chooseFile(
  page: Page,
  file: string | FilePayload,
  buttonName: string | RegExp = /^Choose (another )?file/,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, buttonName);
  await (await fileChooser).setFiles(file);
}
