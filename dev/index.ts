import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/app';
import type { AppDependencies } from '@/services/dependencies';
import { createDeviceServices } from '@/services/device';
import appConfig from '@/app.json';
import { createBrowserServices } from './browser-services';
import { FakePush } from './fake-push';
import './preview.css';

const fakePush = new FakePush();
// For the debugger's console and for browser tests.
Object.assign(globalThis, { fakePush });

/** The API runs on the machine that served the bundle: on `EXPO_PUBLIC_API_PORT`, or else on the same port. */
function getApiUrl(bundleHost: string): string {
  const { hostname, port } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? port}`;
}

function createDependencies(): AppDependencies {
  const appVersion = appConfig.expo.version;
  if (Platform.OS === 'web') {
    return {
      apiUrl: getApiUrl(location.host),
      appVersion,
      push: fakePush,
      ...createBrowserServices(),
    };
  }
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri)
    throw new Error('hostUri is missing. Start with `npm run dev`.');
  return {
    apiUrl: getApiUrl(hostUri),
    appVersion,
    push: fakePush,
    ...createDeviceServices(),
  };
}

const dependencies = createDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
