/** A customer's steps through the booking flow of the site. */
import { readSignInCode } from '@dayline/dev/smtp-inbox';
import type { Locator, Page } from '@playwright/test';
import type { Backend } from '../backend';

interface TimeChoice {
  /** Omitted for Anyone. */
  staffName?: string;
  /** Such as "Monday, Jan 11", in the week on screen. Omitted for the first free day. */
  day?: string;
  /** Such as "10:00 AM". Omitted for the day's first time. */
  time?: string;
}

interface CustomerDetails {
  name: string;
  email: string;
  phone?: string;
  note?: string;
}

/** Finds a staff chip, a day tile or a time tile by the start of its name. */
export function getOption(page: Page, namePrefix: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${namePrefix}\\b`) });
}

export function getSubmitButton(page: Page): Locator {
  return page.getByRole('button', { name: /^(Confirm booking|Send request)$/ });
}

/** Works on the shop's page and on the services step. */
export async function chooseService(
  page: Page,
  serviceName: string,
): Promise<void> {
  await page
    .getByRole('link', { name: `Book ${serviceName}`, exact: true })
    .click();
}

/** Completes the time step. */
export async function chooseTime(
  page: Page,
  { staffName, day, time }: TimeChoice = {},
): Promise<void> {
  if (staffName) await getOption(page, staffName).check();
  if (day) await getOption(page, day).check();
  const firstTime = page.getByRole('radio', { name: /^\d+:\d\d/ }).first();
  await (time ? getOption(page, time) : firstTime).check();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Name').waitFor();
}

export async function fillDetails(
  page: Page,
  { name, email, phone, note }: CustomerDetails,
): Promise<void> {
  await page.getByLabel('Name').fill(name);
  if (phone) await page.getByLabel('Phone').fill(phone);
  await page.getByLabel('Email').fill(email);
  if (note) await page.locator('textarea').fill(note);
}

/** Waits for the code step, and enters the newest code that was sent to `email`. */
export async function enterEmailedCode(
  page: Page,
  backend: Backend,
  email: string,
): Promise<void> {
  const codeInput = page.getByLabel('Sign-in code');
  await codeInput.waitFor();
  await codeInput.fill(readSignInCode(backend.inbox, email));
}

/** Enters a code other than the one that was sent to `email`, and waits for the refusal. */
export async function enterWrongCode(
  page: Page,
  backend: Backend,
  email: string,
): Promise<void> {
  const code = readSignInCode(backend.inbox, email);
  await page
    .getByLabel('Sign-in code')
    .fill(code === '123456' ? '654321' : '123456');
  await page.getByText("That code isn't right").waitFor();
}

export async function waitForBookingPage(page: Page): Promise<void> {
  await page.waitForURL(/\/account\/bookings\/[^/]+$/);
}

/** Takes a signed-out customer from the shop's page to the page of their new booking. */
export async function bookOnSite(
  page: Page,
  backend: Backend,
  booking: { serviceName: string } & TimeChoice & CustomerDetails,
): Promise<void> {
  await chooseService(page, booking.serviceName);
  await chooseTime(page, booking);
  await fillDetails(page, booking);
  await getSubmitButton(page).click();
  await enterEmailedCode(page, backend, booking.email);
  await waitForBookingPage(page);
}
