import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/app';
import type { AppDependencies } from '@/services/dependencies';
import { createDeviceServices } from '@/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

const dependencies: AppDependencies = { apiUrl, ...createDeviceServices() };

registerRootComponent(() => createElement(App, { dependencies }));
