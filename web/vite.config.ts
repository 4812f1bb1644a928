import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  plugins: [
    react(),
    compression({ include: /\.(js|css)$/, logLevel: 'silent' }),
  ],
  resolve: { tsconfigPaths: true },
  build: {
    // Each file keeps its own URL, so that a page downloads only the font subsets that it uses.
    assetsInlineLimit: 0,
    manifest: true,
    modulePreload: { polyfill: false },
  },
});
