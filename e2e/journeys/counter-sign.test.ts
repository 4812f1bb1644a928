import { openShopTab, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createEmptyShop, createLongName } from '../support/shops';

/** Presses Print, and returns the HTML document that the app sends to the printer. */
async function printCounterSign(page, account) {
  await page.addInitScript(() => {
    window.print = () => {
      window.parent.printedHtml = window.frameElement.srcdoc;
    };
  });
  await openShopTab(page, account);
  await pressControl(page, 'Share your booking link');
  await pressControl(page, /^Print/);
  return (await page.waitForFunction(() => window.printedHtml)).jsonValue();
}

function countPdfPages(pdf) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('prints the sign of the longest shop name on one page', async ({
  page,
  backend,
}) => {
  const account = await createEmptyShop(backend, {
    name: createLongName('Salon'),
  });

  await page.setContent(await printCounterSign(page, account));

  expect(countPdfPages(await page.pdf({ format: 'A4' }))).toBe(1);
  expect(countPdfPages(await page.pdf({ format: 'Letter' }))).toBe(1);
});
