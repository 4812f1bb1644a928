import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { DevSettings } from './settings';

const POLL_INTERVAL_MS = 250;

/** Starts Expo on the `dev/` project. It shares the terminal, so its key commands work. */
export function startExpo({ port, metroPort }: DevSettings): ChildProcess {
  // Not through npx, whose shell would receive a signal that is meant for Expo.
  const cliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  return spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(metroPort)],
    {
      cwd: new URL('..', import.meta.url),
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_PORT: String(port),
        // Expo prints its QR code only to a terminal, so `formatInstructions` prints one instead.
        EXPO_NO_QR_CODE: '1',
        // These two need the internet. EXPO_OFFLINE would also hide the Expo
        // account, without which Expo Go on an iPhone refuses the project.
        EXPO_NO_DEPENDENCY_VALIDATION: '1',
        EXPO_NO_TELEMETRY: '1',
        // Without a terminal, skips the debugger's download, which can outlive Expo.
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      },
    },
  );
}

/** Waits until Expo answers, and returns the `exp://` URL with the LAN address that it chose. */
export async function waitForExpoGoUrl(metroPort: number): Promise<string> {
  const endpoint = `http://localhost:${metroPort}/_expo/open?platform=ios&runtime=expo`;
  while (true) {
    const response = await fetch(endpoint).catch(() => null);
    if (response?.ok) {
      const { url }: { url: string } = await response.json();
      return url;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
