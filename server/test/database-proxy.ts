import { onTestFinished } from 'vitest';
import { startTcpProxy } from './tcp-proxy';
import { dependencies } from './test-server';

/** Forwards to the test's database until the test ends, so that it can cause an outage. */
export async function startDatabaseProxy() {
  const proxy = await startTcpProxy(dependencies.settings.databaseUrl);
  onTestFinished(proxy.close);
  return proxy;
}
