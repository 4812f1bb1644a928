import { screen } from '@testing-library/react-native';
import {
  addAccessCode,
  GENERATED_ACCESS_CODE,
} from '@/test/fake-server/routes/access-code';
import {
  createPrivateShop,
  openPublicContent,
} from '@/test/screens/open-public-content';
import { fillField, pressControl, setOnline } from '@/test/render-app';

async function openNewCode(shop = createPrivateShop()) {
  await openPublicContent(shop);
  await pressControl('Add access code');
  return shop;
}

async function openCode(fields = {}, shop = createPrivateShop()) {
  const accessCode = addAccessCode(shop, { code: 'JUNIPER27', ...fields });
  const app = await openPublicContent(shop);
  await pressControl(/^JUNIPER27/);
  return { ...app, accessCode };
}

describe('a new code', () => {
  it('is generated and shown when the field is left empty', async () => {
    await openNewCode();

    await fillField('Name', 'Bridal party');
    await pressControl('Create code');

    await screen.findByRole('heading', { name: 'Bridal party' });
    expect(screen.getByText(GENERATED_ACCESS_CODE)).toBeOnTheScreen();
  });

  it("stores the owner's own code without case or spaces", async () => {
    await openNewCode();

    await fillField('Your own code', 'summer 27');
    await pressControl('Create code');

    expect(await screen.findByText('SUMMER27')).toBeOnTheScreen();
  });

  it.each([
    ['VIP', 'Use at least 6 characters.'],
    ['ÉTÉ2027', 'Use only the letters A to Z, numbers and dashes.'],
    ['juniper27', 'You already have this code. Choose another.'],
  ])('refuses %s under the field', async (code, message) => {
    const shop = createPrivateShop();
    addAccessCode(shop, { code: 'JUNIPER27' });
    await openNewCode(shop);

    await fillField('Your own code', code);
    await pressControl('Create code');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your own code')).toHaveDisplayValue(code);
  });

  it('is stored once, with later edits, when Retry follows a lost response', async () => {
    const shop = await openNewCode();
    shop.server.loseNextResponse('POST /shops/:id/access-codes');
    await pressControl('Create code');
    await screen.findByText('Retry');

    await fillField('Name', 'Bridal party');
    await pressControl('Retry');

    await screen.findByText('Code created');
    expect(shop.accessCodes).toMatchObject([{ label: 'Bridal party' }]);
  });

  it('asks before typed text is discarded', async () => {
    await openNewCode();
    await fillField('Name', 'Bridal party');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored code', () => {
  it('shows its number of uses', async () => {
    await openCode({ uses: 12 });

    expect(await screen.findByText('12 uses')).toBeOnTheScreen();
  });

  it('is shared with the booking link', async () => {
    const { device } = await openCode();

    await pressControl('Share with your link');

    expect(device.sharing.shareText).toHaveBeenCalledWith(
      'Book with Juniper Studio: https://dayline.example/book/juniper-studio\nYour access code: JUNIPER27',
    );
  });

  it('can be copied while offline', async () => {
    const { device } = await openCode();
    await setOnline(device, false);

    await pressControl('Copy code');

    await screen.findByText('Code copied');
    expect(device.sharing.copyText).toHaveBeenCalledWith('JUNIPER27');
  });

  it('keeps its code when it is renamed', async () => {
    const { accessCode } = await openCode();

    await pressControl('Rename');
    await fillField('Name', 'Members');
    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Members' });
    expect(accessCode).toMatchObject({ label: 'Members', code: 'JUNIPER27' });
  });

  it.each([
    [true, /Everyone who uses it loses access/],
    [false, /It's your only active code/],
  ])(
    'names the effect of deactivation when another has active %s',
    async (active, effect) => {
      const shop = createPrivateShop();
      addAccessCode(shop, { code: 'FRIENDS', active });
      await openCode({}, shop);

      await pressControl('Deactivate');

      expect(await screen.findByText(effect)).toBeOnTheScreen();
    },
  );

  it('cannot be shared while it is inactive', async () => {
    await openCode({ active: false });

    await screen.findByText('Reactivate');

    expect(screen.queryByText('Share with your link')).not.toBeOnTheScreen();
  });

  it('can be reactivated', async () => {
    const { accessCode } = await openCode({ active: false });

    await pressControl('Reactivate');

    await screen.findByText('Code reactivated');
    expect(accessCode.active).toBe(true);
  });
});
