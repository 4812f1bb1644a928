import { ApiError, MS_PER_MINUTE } from '@dayline/core';
import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { fillField, pressControl, renderApp } from '@/test/render-app';
import { enterSentCode, requestCode } from '@/test/sign-in';

const EMAIL = 'maya@juniper.example';
/** The fake server's codes never start with 0. */
const WRONG_CODE = '000000';

async function openCodeStep() {
  const app = await renderApp(createOpenShop().server);
  await requestCode(EMAIL);
  await screen.findByText('Check your email');
  return app;
}

describe('the email step', () => {
  it('refuses an incomplete address without sending a code', async () => {
    const { server } = await renderApp();

    await requestCode('maya@juniper');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(server.sentCode).toBeNull();
  });

  it('says when to try again after too many codes', async () => {
    const { server } = await renderApp();
    server.failRoute(
      'POST /auth/code',
      new ApiError('rate_limited', 'Too many codes', {
        retryAfterSeconds: 840,
      }),
    );

    await requestCode(EMAIL);

    expect(await screen.findByText(/Try again in 14 min/)).toBeOnTheScreen();
  });

  it('says so when the address does not receive email', async () => {
    const { server } = await renderApp();
    server.failRoute(
      'POST /auth/code',
      new ApiError('invalid_request', 'Rejected'),
    );

    await requestCode(EMAIL);

    expect(await screen.findByText(/doesn't receive email/)).toBeOnTheScreen();
  });

  it('keeps the address when the code cannot be sent', async () => {
    const { server } = await renderApp();
    server.failRoute('POST /auth/code', new ApiError('unavailable', 'No SMTP'));

    await requestCode(EMAIL);

    expect(await screen.findByText("Couldn't send the code")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('the code step', () => {
  it('signs in on the sixth digit', async () => {
    const { server, device } = await openCodeStep();

    await enterSentCode(server);

    expect(await screen.findByText('Juniper Studio')).toBeOnTheScreen();
    expect(await device.tokenStorage.readToken()).toBe(server.token);
  });

  it('keeps Sign in disabled until the sixth digit', async () => {
    await openCodeStep();

    await fillField('Sign-in code', '48190');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('keeps the code while the server checks it', async () => {
    const { server } = await openCodeStep();
    server.pauseRoute('POST /auth/verify');
    await enterSentCode(server);
    await screen.findByRole('button', { name: 'Sign in', busy: true });

    await fillField('Sign-in code', '');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(
      server.sentCode,
    );
  });

  it('returns to the typed address on Change', async () => {
    await openCodeStep();

    await pressControl('Change email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('offers a new code once the countdown ends', async () => {
    const { server } = await openCodeStep();
    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();

    server.nowMs += MS_PER_MINUTE;

    expect(
      await screen.findByRole('button', { name: 'Send a new code' }),
    ).toBeEnabled();
  });

  it('offers a new code at once after a wrong one', async () => {
    await openCodeStep();

    await fillField('Sign-in code', WRONG_CODE);

    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Send a new code' }),
    ).toBeEnabled();
  });

  it('starts over when a new code is sent', async () => {
    await openCodeStep();
    await fillField('Sign-in code', WRONG_CODE);

    await pressControl('Send a new code');

    expect(
      await screen.findByText('Send a new code in 0:30'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
    expect(screen.queryByText(/That code isn't right/)).toBeNull();
  });

  it('signs in with the same code on Retry after a network failure', async () => {
    const { server } = await openCodeStep();
    const restoreRoute = server.failRoute('POST /auth/verify');
    await enterSentCode(server);
    await screen.findByText(/Couldn't sign you in/);

    restoreRoute();
    await pressControl('Retry');

    expect(await screen.findByText('Juniper Studio')).toBeOnTheScreen();
  });

  it('says when a new code cannot be sent', async () => {
    const { server } = await openCodeStep();
    await fillField('Sign-in code', WRONG_CODE);
    server.failRoute('POST /auth/code', new ApiError('unavailable', 'No SMTP'));

    await pressControl('Send a new code');

    expect(
      await screen.findByText(/Couldn't send a new code/),
    ).toBeOnTheScreen();
  });
});
