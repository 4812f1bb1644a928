/** Reads the worklets that Babel has written into a bundle as strings. */
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

/** The name is the function's own, if it has one, and then its file's, as in `setZoom_useZoomGestureTs4`. */
const WORKLET_PATTERN =
  /code: "function (?:(\w+)_)?([a-zA-Z0-9]+Tsx?)\d+\((.*)"/g;
const CLOSURE_PATTERN = /const\{([\w,]+)\}=this\.__closure/;

/** The libraries export these worklets under other names than their own. */
const LIBRARY_WORKLETS = [
  'scheduleOnRN',
  'scrollTo',
  'withDecay',
  'withTiming',
];

/** Turns `/client/use-swipe.ts` into `useSwipeTs`. */
function toFileIdentifier(path: string): string {
  return basename(path).replace(/[-.](\w)/g, (_, letter) =>
    letter.toUpperCase(),
  );
}

/** Babel also writes the callbacks of such a gesture as worklets, although they never run as such. */
function hasJavaScriptGesture(path: string): boolean {
  return readFileSync(
    new URL(`../..${path}`, import.meta.url),
    'utf8',
  ).includes('.runOnJS(true)');
}

interface WorkletCall {
  file: string;
  callee: string;
  isCalleeWorklet: boolean;
}

/** Lists the outer functions that the worklets of `sourcePaths` call. */
export function listWorkletCalls(
  code: string,
  sourcePaths: string[],
): WorkletCall[] {
  const worklets = [...code.matchAll(WORKLET_PATTERN)].map(
    ([, name, file = '', body = '']) => ({ name, file, body }),
  );
  const workletNames = new Set([
    ...worklets.map(({ name }) => name),
    ...LIBRARY_WORKLETS,
  ]);
  const files = new Set(
    sourcePaths
      .filter((path) => !hasJavaScriptGesture(path))
      .map(toFileIdentifier),
  );
  return worklets
    .filter(({ file }) => files.has(file))
    .flatMap(({ file, body }) =>
      (CLOSURE_PATTERN.exec(body)?.[1]?.split(',') ?? [])
        .filter((variable) =>
          new RegExp(`(?<![\\w.])${variable}\\(`).test(body),
        )
        .map((callee) => ({
          file,
          callee,
          isCalleeWorklet: workletNames.has(callee),
        })),
    );
}
