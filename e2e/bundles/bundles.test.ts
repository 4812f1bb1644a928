import { TEST_LOGINS } from '@dayline/dev/test-logins';
import { beforeAll, describe, expect, it } from 'vitest';
import { EXPORT_TIMEOUT_MS } from '../support/expo-export';
import { exportBundles } from './export-bundles';
import { listWorkletCalls } from './worklets';

let bundles;

beforeAll(async () => {
  bundles = await exportBundles();
}, EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function listOwnSources(pattern) {
    return bundles[platform].sources.filter(
      (path) => !path.includes('/node_modules/') && pattern.test(path),
    );
  }

  it("includes the app's own entry", () => {
    expect(bundles[platform].sources).toContain('/client/index.ts');
  });

  it('has nothing from dev/', () => {
    expect(listOwnSources(/^\/dev\//)).toEqual([]);
  });

  it('has nothing from a test/ directory', () => {
    expect(listOwnSources(/\/test\//)).toEqual([]);
  });

  it('has no test file', () => {
    expect(listOwnSources(/\.test\./)).toEqual([]);
  });

  it('has nothing from react-native-web', () => {
    const webSources = bundles[platform].sources.filter((path) =>
      path.includes('/node_modules/react-native-web/'),
    );

    expect(webSources).toEqual([]);
  });

  // Any other call crashes on a phone's UI thread, and works in Jest and in a browser.
  it('has worklets that call only worklets', () => {
    const calls = listWorkletCalls(
      bundles[platform].code,
      listOwnSources(/^\/client\/(app|components|hooks)\//),
    );

    expect(calls).not.toEqual([]);
    expect(calls.filter((call) => !call.isCalleeWorklet)).toEqual([]);
  });

  it('has no test login', () => {
    const bundledLogins = Object.values(TEST_LOGINS).filter((email) =>
      bundles[platform].code.includes(email),
    );

    expect(bundledLogins).toEqual([]);
  });
});
