import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { pressControl, renderApp } from '@/test/render-app';

describe('a shop whose timezone the phone does not know', () => {
  async function selectShop() {
    const { server, profile } = createOpenShop();
    profile.timezone = 'Europe/Unknown';
    await renderApp(server, { token: server.createSession() });
    await pressControl(/Juniper Studio/);
    await screen.findByRole('heading', { name: 'This phone needs an update' });
  }

  it('names the timezone', async () => {
    await selectShop();

    expect(screen.getByText(/Europe\/Unknown/)).toBeOnTheScreen();
  });

  it('leads back to Shop picker', async () => {
    await selectShop();

    await pressControl('Go to your shops');

    expect(
      await screen.findByRole('heading', { name: 'Your shops' }),
    ).toBeOnTheScreen();
  });
});
