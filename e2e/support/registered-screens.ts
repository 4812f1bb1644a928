/** Reads the screens from the navigators' source, which Node cannot import. */
import { readFileSync } from 'node:fs';

const APP_NAVIGATOR_PATHS = [
  'client/navigation/root-navigator.tsx',
  'client/navigation/shop-screens.tsx',
  'client/navigation/tab-navigator.tsx',
];
const SITE_ROUTER_PATH = 'web/navigation/router.tsx';

/** The `<screen>` part of the file name of each screen's captures, such as `booking-detail` or `site-shop`. */
export function listRegisteredScreens(): string[] {
  const appScreens = APP_NAVIGATOR_PATHS.flatMap((path) =>
    listMatches(path, /component=\{(\w+)Screen\}/g),
  ).map((name) => name.replace(/(?<!^)[A-Z]/g, '-$&').toLowerCase());
  const sitePages = listMatches(SITE_ROUTER_PATH, /'@\/pages\/.*\/([\w-]+)'/g)
    .filter((name) => !name.endsWith('-layout'))
    .map((name) => `site-${name}`);
  return [...new Set([...appScreens, ...sitePages])];
}

/** The first group of each match of `pattern` in the file at `path`. */
function listMatches(path: string, pattern: RegExp): string[] {
  const source = readFileSync(
    new URL(`../../${path}`, import.meta.url),
    'utf8',
  );
  const names = [...source.matchAll(pattern)].flatMap(([, name]) => name ?? []);
  if (names.length === 0) throw new Error(`${path} has no match of ${pattern}`);
  return names;
}
