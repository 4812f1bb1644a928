/** `npm run dev`. The server, the inbox and the site's build run in this process, and Expo in its only child. */
import { startApi } from './runner/api';
import { startExpo, waitForExpoGoUrl } from './runner/expo';
import { formatEmail, formatInstructions } from './runner/output';
import { requireFreePort } from './runner/ports';
import { readDevSettings } from './runner/settings';
import { createSiteDirectory, watchSite } from './runner/site';
import { startSmtpInbox } from './smtp-inbox';

async function startDevelopment(): Promise<void> {
  const inbox = await startSmtpInbox((email) =>
    console.log(formatEmail(email)),
  );
  const settings = readDevSettings(process.env, inbox.url);
  await requireFreePort('PORT', settings.port);
  await requireFreePort('RCT_METRO_PORT', settings.metroPort);
  const siteDirectory = createSiteDirectory();
  await startApi(settings, siteDirectory);

  const expo = startExpo(settings);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  // Whichever process ends first ends the other.
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => expo.kill());

  // After Expo's start, because Vite sets NODE_ENV, which Expo would inherit.
  await watchSite(siteDirectory);
  const expoGoUrl = await waitForExpoGoUrl(settings.metroPort);
  console.log(formatInstructions(settings, expoGoUrl));
}

startDevelopment().catch((error: Error) => {
  console.error(`Dayline could not start: ${error.message}`);
  process.exit(1);
});
