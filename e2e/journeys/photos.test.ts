import { createImage } from '@dayline/server/test/fixtures/images';
import {
  fillField,
  getVisibleText,
  launchApp,
  pressControl,
} from '../support/app';
import { dragRow, dropRow } from '../support/drag';
import { expect, SAFE_AREA_INSETS, test } from '../support/fixtures';
import { scrollContainerBy } from '../support/scroll';
import { chooseFromLibrary } from '../support/features/photo-library';
import { openPhotos, waitForTiles } from '../support/features/photos';
import { createEmptyShop } from '../support/shops';

test('an owner uploads, captions, reorders and deletes photos', async ({
  page,
  backend,
}) => {
  const account = await createEmptyShop(backend);
  // The widths tell the stored photos apart.
  const files = await Promise.all(
    [4000, 600, 900].map((width) =>
      createImage({ width, height: 600 }).jpeg().toBuffer(),
    ),
  );
  async function listStoredPhotos() {
    return (await account.api.listPhotos(account.shopId, {})).items;
  }
  await openPhotos(page, account);

  await test.step('uploads several in the order of picking', async () => {
    await chooseFromLibrary(page, ...files);
    await waitForTiles(page, 3);
    expect(await listStoredPhotos()).toMatchObject([
      { width: 2048 },
      { width: 600 },
      { width: 900 },
    ]);
  });

  await test.step('moves to the last one and captions it', async () => {
    await pressControl(page, 'Photo 2');
    await expect(getVisibleText(page, 'Photo 2 of 3')).toBeVisible();
    const pager = page.getByTestId('photo-pager');
    await expect(pager).toHaveJSProperty(
      'scrollLeft',
      page.viewportSize().width,
    );
    await scrollContainerBy(pager, 'x', page.viewportSize().width);
    await expect(getVisibleText(page, 'Photo 3 of 3')).toBeVisible();
    await pressControl(page, 'Add caption');
    await fillField(page, 'Caption', 'The lounge');
    await pressControl(page, 'Save caption');
    await expect(
      page.getByRole('button', { name: 'Edit caption' }),
    ).toBeVisible();
    await pressControl(page, 'Close');
  });

  await test.step('drags it to the top, which makes it the cover', async () => {
    await pressControl(page, 'Reorder');
    await dragRow(page, 'The lounge', 'Photo 1');
    await dropRow(page);
    await pressControl(page, 'Back');
    await expect(page.getByLabel('Cover photo, The lounge')).toBeVisible();
  });

  await test.step('deletes the old cover', async () => {
    await pressControl(page, 'Photo 2');
    await pressControl(page, 'Delete');
    await pressControl(page, 'Delete photo');
    await expect(getVisibleText(page, '2 of 30')).toBeVisible();
    expect(await listStoredPhotos()).toMatchObject([
      { width: 900, caption: 'The lounge' },
      { width: 600 },
    ]);
  });
});

test('the source menu clears the home bar on a screen with a footer', async ({
  page,
  backend,
}) => {
  await launchApp(page, await createEmptyShop(backend));

  await pressControl(page, /Shop photo/);

  const closeButton = page.getByRole('button', { name: 'Close' });
  await expect
    .poll(() =>
      closeButton.evaluate(
        (element) => innerHeight - element.getBoundingClientRect().bottom,
      ),
    )
    .toBeCloseTo(SAFE_AREA_INSETS.bottom, 0);
});
