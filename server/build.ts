import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

// Workspaces are TypeScript source, so they are bundled; libraries stay in node_modules.
const libraryNames = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith('@dayline/'),
);

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: [
    'index.ts',
    'suspend-shop.ts',
    'services/imports/files/xlsx-parser.js',
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: libraryNames,
});
await cp('migrations', 'dist/migrations', { recursive: true });
await cp('../web/dist', 'dist/site', { recursive: true });
