import { defineConfig } from 'vitest/config';

/** With an empty cache, Metro transforms every module of React Native and the app. */
const EXPORT_TIMEOUT_MS = 20 * 60_000;

export default defineConfig({ test: { hookTimeout: EXPORT_TIMEOUT_MS } });
