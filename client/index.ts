import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from '@/app/app';
import type { AppDependencies } from '@/services/dependencies';
import { createDeviceServices } from '@/services/device';
import { createPushService } from '@/services/device/push';
import appConfig from './app.json';

const dependencies: AppDependencies = {
  // Set by app.config.ts, which refuses a build without it.
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  appVersion: appConfig.expo.version,
  push: createPushService(),
  ...createDeviceServices(),
};

registerRootComponent(() => createElement(App, { dependencies }));
