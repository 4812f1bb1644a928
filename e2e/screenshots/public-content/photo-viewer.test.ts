import { fillField, getVisibleText, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { openCrowdedPhotos, openPhotos } from '../../support/features/photos';
import { createSeededShop } from '../../support/shops';

async function openSecondPhoto(page, backend) {
  await openPhotos(page, await createSeededShop(backend));
  await pressControl(page, /^Photo 2/);
  const image = page.getByRole('dialog').getByAltText('Our yellow door');
  await expect(image).toBeInViewport();
  return image;
}

async function readScale(page, image) {
  const { width } = await image.boundingBox();
  return width / page.viewportSize().width;
}

/** Moves one finger along each of `paths`, which are `[fromX, toX]` at half the screen's height. */
async function moveFingers(page, paths) {
  const stepCount = 20;
  const y = page.viewportSize().height / 2;
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([fromX, toX], id) => ({
        id,
        x: fromX + ((toX - fromX) * step) / stepCount,
        y,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('viewing', async ({ page, backend }) => {
  await openSecondPhoto(page, backend);
  await captureScreen(page, 'photo-viewer', 'default');

  await pressControl(page, 'Delete');
  await expect(getVisibleText(page, 'Delete this photo?')).toBeVisible();
  await captureScreen(page, 'photo-viewer', 'delete');

  await pressControl(page, 'Keep photo');
  await pressControl(page, 'Make cover');
  await expect(getVisibleText(page, 'Cover changed')).toBeVisible();
  await expect(getVisibleText(page, 'Cover changed')).toBeHidden();
  await captureScreen(page, 'photo-viewer', 'cover');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Delete' })).toBeDisabled();
  await captureScreen(page, 'photo-viewer', 'offline');
});

test('load failed', async ({ page, backend }) => {
  await openPhotos(page, await createSeededShop(backend));
  await failRequests(page, 'GET', /^\/photos\/[^/]+$/);
  await pressControl(page, /^Cover/);

  await expect(
    page.getByText("Couldn't load the full photo").first(),
  ).toBeInViewport();
  await captureScreen(page, 'photo-viewer', 'load-failed');
});

test('zooming in and out with a double tap', async ({ page, backend }) => {
  const image = await openSecondPhoto(page, backend);

  await page.mouse.dblclick(195, 420);
  await expect.poll(() => readScale(page, image)).toBeCloseTo(2.5);
  await captureScreen(page, 'photo-viewer', 'zoomed');

  await page.mouse.dblclick(195, 420);
  await expect.poll(() => readScale(page, image)).toBeCloseTo(1);
});

test('pinching, then dragging to the edge', async ({ page, backend }) => {
  const image = await openSecondPhoto(page, backend);

  await moveFingers(page, [
    [165, 45],
    [225, 345],
  ]);
  await expect.poll(() => readScale(page, image)).toBeGreaterThan(2);

  await moveFingers(page, [[20, 370]]);
  await moveFingers(page, [[20, 370]]);
  await expect.poll(async () => (await image.boundingBox()).x).toBeCloseTo(0);
  await captureScreen(page, 'photo-viewer', 'zoomed-edge');
});

test('editing the caption', async ({ page, backend }) => {
  await openSecondPhoto(page, backend);
  await pressControl(page, 'Edit caption');
  await expect(page.getByRole('textbox')).toBeFocused();
  await captureScreen(page, 'photo-viewer', 'caption');

  await fillField(page, 'Caption', 'Our yellow door. '.repeat(13));
  await pressControl(page, 'Save caption');
  await expect(getVisibleText(page, '200 characters')).toBeVisible();
  await captureScreen(page, 'photo-viewer', 'caption-invalid');

  await failRequests(page, 'PATCH', /photos/);
  await fillField(page, 'Caption', 'Look for the yellow door on Alder Street');
  await pressControl(page, 'Save caption');
  await expect(getVisibleText(page, "Couldn't save")).toBeVisible();
  await captureScreen(page, 'photo-viewer', 'caption-save-failed');

  await stallRequests(page, 'PATCH', /photos/);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'photo-viewer', 'caption-saving');
});

test('crowded', async ({ page, backend }) => {
  await openCrowdedPhotos(page, backend);
  await pressControl(page, /^Photo 1,/);
  await expect(page.getByRole('dialog').locator('img').first()).toBeVisible();
  await captureCrowdedScreen(page, 'photo-viewer');
});
