import type { ConfigContext, ExpoConfig } from 'expo/config';

/**
 * Adds the server's address to `app.json`. An `EXPO_PUBLIC_` variable would not
 * do: Metro's cache ignores its value, so a build could keep an earlier address.
 */
export default function createConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL ?? '';
  if (!/^https?:\/\//.test(apiUrl)) {
    throw new Error(
      `API_URL "${apiUrl}" must be the server's origin, such as https://dayline.example.com`,
    );
  }
  return {
    ...config,
    android: {
      ...config.android,
      // The path of the Firebase project's file. Without it, Android gets no push token.
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    },
    extra: { apiUrl: new URL(apiUrl).origin },
  };
}
