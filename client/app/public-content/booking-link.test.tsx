import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { addAccessCode } from '@/test/fake-server/routes/access-code';
import { createPrivateShop } from '@/test/screens/open-public-content';
import { openShop, openTab, pressControl } from '@/test/render-app';

const BOOKING_URL = 'https://dayline.example/book/juniper-studio';

async function openBookingLink(shop = createOpenShop()) {
  const { device } = await openShop(shop);
  if (shop.profile.status === 'draft') await pressControl('Back');
  await openTab('Shop');
  await pressControl('Share your booking link');
  return device;
}

it('shares the link', async () => {
  const { sharing } = await openBookingLink();

  await pressControl('Share link');

  expect(sharing.shareText).toHaveBeenCalledWith(
    `Book with Juniper Studio: ${BOOKING_URL}`,
  );
});

it('copies the link alone', async () => {
  const { sharing } = await openBookingLink();

  await pressControl('Copy link');

  await screen.findByText('Link copied');
  expect(sharing.copyText).toHaveBeenCalledWith(BOOKING_URL);
});

it('prints a sign with the link', async () => {
  const { sharing } = await openBookingLink();

  await pressControl(/^Print/);

  expect(sharing.printHtml).toHaveBeenCalledWith(
    expect.stringContaining(BOOKING_URL),
  );
});

it('ignores Print while the print dialog is opening', async () => {
  const { sharing } = await openBookingLink();
  sharing.printHtml.mockReturnValue(new Promise(() => {}));

  await pressControl(/^Print/);
  await pressControl(/^Print/);

  expect(sharing.printHtml).toHaveBeenCalledTimes(1);
});

it('reports a failed print', async () => {
  const { sharing } = await openBookingLink();
  sharing.printHtml.mockRejectedValue(new Error('No print service'));

  await pressControl(/^Print/);

  expect(await screen.findByText("Couldn't print this.")).toBeOnTheScreen();
});

it("leads from an unpublished shop's notice to Setup checklist", async () => {
  const shop = createOpenShop();
  shop.profile.status = 'draft';
  await openBookingLink(shop);

  await pressControl(/Your link won't work until you publish/);

  expect(await screen.findByText('Set up your shop')).toBeOnTheScreen();
});

it("leads from a private shop's notice to its codes", async () => {
  const shop = createPrivateShop();
  addAccessCode(shop, { code: 'JUNIPER27' });
  await openBookingLink(shop);

  await pressControl(/Your link asks for an access code/);

  expect(await screen.findByText('JUNIPER27')).toBeOnTheScreen();
});
