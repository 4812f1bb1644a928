import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createClassShop,
  openCancelSheet,
  openClass,
} from '@/test/screens/open-class';
import { fillField, pressControl } from '@/test/render-app';

const TESSA = { customerName: 'Tessa Moore', customerPhone: '+12125550142' };
const SMS_URL_PREFIX = `sms:+12125550142${Platform.OS === 'ios' ? '&' : '?'}body=`;

it('texts the message to an attendee who has no account', async () => {
  const { device } = await openClass(createClassShop(TESSA));
  await pressControl('Message everyone');
  await fillField('Message', 'Combs & clips');

  await pressControl('Text Tessa Moore');

  expect(device.links.openUrl).toHaveBeenCalledWith(
    `${SMS_URL_PREFIX}Combs%20%26%20clips`,
  );
});

it('offers to text them the reason after a cancellation', async () => {
  const { device } = await openClass(createClassShop(TESSA));
  await openCancelSheet();
  await pressControl('Teacher unavailable', 'radio');
  await pressControl('Cancel class');
  await screen.findByText('Class cancelled');

  await pressControl('Text Tessa Moore');

  const [url] = device.links.openUrl.mock.lastCall;
  expect(decodeURIComponent(url)).toMatch(
    /Braiding class on Mon, Jun 7 at 10:00\sAM is cancelled: Teacher unavailable$/,
  );
});
