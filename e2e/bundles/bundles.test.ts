import { TEST_LOGINS } from '@dayline/dev/test-logins';
import { beforeAll, describe, expect, it } from 'vitest';
import { exportBundle } from './export-bundle';

describe.each(['ios', 'android'] as const)('the %s bundle', (platform) => {
  let bundle;

  beforeAll(async () => {
    bundle = await exportBundle(platform);
  });

  function listOwnSources(pattern) {
    return bundle.sources.filter(
      (path) => !path.includes('/node_modules/') && pattern.test(path),
    );
  }

  it("includes the app's own entry", () => {
    expect(bundle.sources).toContain('/client/index.ts');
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
    const webSources = bundle.sources.filter((path) =>
      path.includes('/node_modules/react-native-web/'),
    );

    expect(webSources).toEqual([]);
  });

  it('has no test login', () => {
    const bundledLogins = Object.values(TEST_LOGINS).filter((email) =>
      bundle.code.includes(email),
    );

    expect(bundledLogins).toEqual([]);
  });
});
