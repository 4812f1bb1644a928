import { links } from './links';

jest.mock('expo-linking', () => {
  let launchUrl = 'dayline://open';
  return {
    addEventListener: () => ({ remove: jest.fn() }),
    getLinkingURL: () => launchUrl,
    clearInitialURL: () => (launchUrl = null),
  };
});

it('reports the launch URL to the first subscriber only', () => {
  const handler = jest.fn();

  links.onReceive(handler);
  links.onReceive(handler);

  expect(handler.mock.calls).toEqual([['dayline://open']]);
});
