import {
  closeSetupChecklist,
  getVisibleText,
  launchApp,
  openShopRow,
  openTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { createCrowdedShop, createUnbookedShop } from '../../support/shops';

async function scrollToCenter(page, text) {
  await getVisibleText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
}

test('editing a timetable', async ({ page, backend }) => {
  await openShopRow(page, await createUnbookedShop(backend), /^Services/);
  await scrollToCenter(page, 'Braiding class');
  await captureScreen(page, 'services', 'timetable');

  await pressControl(page, /^Braiding class/);
  await pressControl(page, 'Add class time');
  await pressControl(page, 'Sunday', 'checkbox');
  await pressControl(page, 'Wednesday', 'checkbox');
  await captureScreen(page, 'service-editor', 'timetable-add');

  await pressControl(page, 'Add');
  await scrollToCenter(page, 'Add class time');
  await captureScreen(page, 'service-editor', 'timetable');

  await pressControl(page, /Sat at 3:00/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'service-editor', 'timetable-edit');
});

test('with no class time', async ({ page, backend }) => {
  await openShopRow(page, await createUnbookedShop(backend), /^Services/);
  await pressControl(page, /^Balayage/);
  await pressControl(page, 'Weekly timetable', 'radio');
  await pressControl(page, 'Save');
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen(page, 'service-editor', 'timetable-invalid');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const { api, shopId } = account;
  const [{ id, staffIds }] = (await api.listServices(shopId)).items;
  const startTimes = [1, 3, 5].flatMap((weekday) => [
    { staffId: staffIds[1], weekday, startMin: 1110 },
    { staffId: staffIds[2], weekday, startMin: 1140 },
  ]);
  await api.updateService(shopId, id, { startTimes });
  await api.updateService(shopId, id, { staffIds: staffIds.toSpliced(2, 1) });
  await launchApp(page, account);
  await closeSetupChecklist(page);
  await openTab(page, 'Shop');
  await pressControl(page, /^Services/);
  await expect(getVisibleText(page, 'needs a teacher')).toBeVisible();
  await captureCrowdedScreen(page, 'services', 'timetable-crowded');

  await pressControl(page, /^Express/);
  await expect(getVisibleText(page, 'Class times')).toBeVisible();
  await captureCrowdedScreen(page, 'service-editor', 'timetable-crowded');
  await scrollToCenter(page, /at 6:30/);
  await captureScreen(page, 'service-editor', 'timetable-crowded');

  await pressControl(page, /at 7:00/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureCrowdedScreen(page, 'service-editor', 'timetable-crowded-sheet');
});
