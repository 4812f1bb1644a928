import { screen } from '@testing-library/react-native';
import { addAccessCode } from '../fake-server/routes/access-code';
import {
  createPrivateShop,
  openPublicContent,
} from '../screens/open-public-content';
import { pressControl } from '../render-app';

const NO_ACCESS_TEXT = 'Not accessible without code';

it('previews a private shop as not accessible once its only code is deactivated', async () => {
  const shop = createPrivateShop();
  addAccessCode(shop, { code: 'JUNIPER27' });
  await openPublicContent(shop);
  await pressControl('Preview your page');
  await screen.findByText('Cut and finish');
  expect(screen.queryByText(NO_ACCESS_TEXT)).not.toBeOnTheScreen();
  await pressControl('Back');

  await pressControl(/^JUNIPER27/);
  await pressControl('Deactivate');
  await pressControl('Deactivate code');
  await screen.findByText('Code deactivated');
  await pressControl('Close');
  await pressControl('Preview your page');

  expect(await screen.findByText(NO_ACCESS_TEXT)).toBeOnTheScreen();
});
