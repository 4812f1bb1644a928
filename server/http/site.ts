import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Router } from 'express';
import serveCompressedFiles from 'express-static-gzip';
import type { ServerDependencies } from '../dependencies';

const PAGE_PATHS = [
  '/',
  '/book/:slug{/*step}',
  '/account{/*page}',
  '/unsubscribe/:token',
];

export function createSiteRouter({
  siteDirectory,
}: ServerDependencies): Router {
  return Router()
    .use(
      '/assets',
      serveCompressedFiles(join(siteDirectory, 'assets'), {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { immutable: true, maxAge: '1y' },
      }),
    )
    .get(PAGE_PATHS, async (_request, response) => {
      response.set('Cache-Control', 'no-cache');
      response.send(await readFile(join(siteDirectory, 'index.html'), 'utf8'));
    });
}
