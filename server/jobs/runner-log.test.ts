import { expect, it, onTestFinished, vi } from 'vitest';
import { redirectConsoleErrors } from './runner-log';

it.each(['error', 'trace'])('logs the error of console.%s', (method) => {
  vi.stubGlobal('console', {});
  onTestFinished(() => vi.unstubAllGlobals());
  const logger = { error: vi.fn() };
  redirectConsoleErrors(logger);

  console[method](new Error('Connection terminated'));

  expect(logger.error).toHaveBeenCalledWith(
    { stack: expect.stringContaining('Connection terminated') },
    'console error',
  );
});
