import { fileURLToPath } from 'node:url';
import { readSettings, type Settings } from '@dayline/server/settings';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/dayline';
const DEFAULT_METRO_PORT = 8081;
const DEFAULT_PHOTO_DIRECTORY = fileURLToPath(
  new URL('../.data/photos', import.meta.url),
);

export interface DevSettings extends Settings {
  /** Where Expo serves the phone's bundle and the browser preview. */
  metroPort: number;
}

/** Ignores `SMTP_URL` in `environment`, so that development never sends a real email. */
export function readDevSettings(
  environment: NodeJS.Dict<string>,
  inboxUrl: string,
): DevSettings {
  const settings = readSettings({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PHOTO_DIRECTORY: DEFAULT_PHOTO_DIRECTORY,
    ...environment,
    SMTP_URL: inboxUrl,
    MAIL_FROM: 'Dayline <hello@dayline.example>',
    PUBLIC_URL: 'http://localhost',
  });
  const metroPort = Number(environment.RCT_METRO_PORT ?? DEFAULT_METRO_PORT);
  if (!Number.isInteger(metroPort) || metroPort < 1) {
    throw new Error(
      `RCT_METRO_PORT "${environment.RCT_METRO_PORT}" is not a port number`,
    );
  }
  return {
    ...settings,
    publicUrl: `${settings.publicUrl}:${settings.port}`,
    metroPort,
  };
}
