import { fileURLToPath } from 'node:url';

/** `migrations/` lies beside this file in the source and beside the bundle in `dist/`. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('migrations', import.meta.url),
);
