import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';
import { REQUIRED_ENVIRONMENT } from './test/environment';

function readSettingsWith(overrides) {
  return readSettings({ ...REQUIRED_ENVIRONMENT, ...overrides });
}

describe('readSettings', () => {
  it('fills in the defaults', () => {
    expect(readSettings(REQUIRED_ENVIRONMENT)).toMatchObject({
      port: 4000,
      trustedProxyCount: 0,
      rateLimitPerMinute: 1200,
      pushGatewayUrl: null,
    });
  });

  it.each(Object.keys(REQUIRED_ENVIRONMENT))(
    'names %s among the missing settings',
    (name) => {
      expect(() => readSettings({})).toThrow(`${name} is required`);
    },
  );

  it.each([
    ['DATABASE_URL', 'mysql://database.invalid/dayline'],
    ['SMTP_URL', 'mail.invalid'],
    ['MAIL_FROM', 'Dayline'],
    ['PUBLIC_URL', 'dayline.example'],
    ['PHOTO_DIRECTORY', ''],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['PUSH_GATEWAY_URL', 'push.invalid:8088'],
    ['PUSH_GATEWAY_URL', 'https://dayline:secret@push.invalid'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => readSettingsWith({ [name]: value })).toThrow(
      `${name} is invalid`,
    );
  });

  it('keeps an invalid value out of the message', () => {
    const DATABASE_URL = 'mysql://dayline:secret@database.invalid';

    expect(() => readSettingsWith({ DATABASE_URL })).toThrow(
      expect.objectContaining({
        message: expect.not.stringContaining('secret'),
      }),
    );
  });

  it('keeps the path of PUSH_GATEWAY_URL, without a trailing slash', () => {
    const settings = readSettingsWith({
      PUSH_GATEWAY_URL: 'http://push.invalid/gorush/',
    });

    expect(settings.pushGatewayUrl).toBe('http://push.invalid/gorush');
  });

  it('trusts one proxy when PUBLIC_URL is https', () => {
    const settings = readSettingsWith({
      PUBLIC_URL: 'https://dayline.example',
    });

    expect(settings.trustedProxyCount).toBe(1);
  });

  it('lets TRUST_PROXY 0 override that default', () => {
    const settings = readSettingsWith({
      PUBLIC_URL: 'https://dayline.example',
      TRUST_PROXY: '0',
    });

    expect(settings.trustedProxyCount).toBe(0);
  });
});
