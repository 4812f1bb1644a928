import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Router, type RequestHandler, type Response } from 'express';
import serveCompressedFiles from 'express-static-gzip';
import type { ServerDependencies } from '../dependencies';
import {
  getShopMetadata,
  type PageMetadata,
} from '../services/public-page/metadata';
import { createErrorHandler } from './error-handler';
import { renderPageHtml } from './page-html';
import { admitRequest } from './request-context';

/** These two lists follow web/navigation/router.tsx. Any other path answers 404. */
const SHOP_PATHS = [
  '/book/:slug',
  '/book/:slug/services',
  '/book/:slug/time',
  '/book/:slug/details',
];
const UNINDEXED_PATHS = [
  '/account',
  '/account/settings',
  '/account/bookings/:bookingId',
  '/account/bookings/:bookingId/messages',
  '/account/bookings/:bookingId/reschedule',
  '/account/bookings/:bookingId/review',
  '/open',
  '/unsubscribe/:token',
];

/** The build puts a hash of each asset's content in its name, so a browser can keep it. */
export function createAssetHandler(siteDirectory: string): RequestHandler {
  return serveCompressedFiles(join(siteDirectory, 'assets'), {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { immutable: true, maxAge: '1y', redirect: false },
  });
}

/**
 * Answers with the site's one HTML file, for an error too. The site then routes
 * the path, calls the API and shows its own not-found or failure page.
 */
export function createSiteRouter(dependencies: ServerDependencies): Router {
  const { siteDirectory, settings } = dependencies;
  const searchMetadata: PageMetadata = {
    title: 'Book an appointment',
    description: 'Find a local salon, spa or studio and book a time online.',
    url: `${settings.publicUrl}/`,
  };

  async function sendPage(
    response: Response,
    metadata: PageMetadata | null = null,
  ): Promise<void> {
    const template = await readFile(join(siteDirectory, 'index.html'), 'utf8');
    response.set('Cache-Control', 'no-cache');
    response.send(renderPageHtml(template, metadata));
  }

  const router = Router();
  for (const path of UNINDEXED_PATHS) {
    router.get(path, (_request, response) => sendPage(response));
  }
  for (const path of SHOP_PATHS) {
    router.get(path, async (request, response) => {
      const context = await admitRequest(request, dependencies);
      await sendPage(response, await getShopMetadata(context));
    });
  }
  return router
    .get('/', (_request, response) => sendPage(response, searchMetadata))
    .use((request, response, next) => {
      const isNavigation =
        ['GET', 'HEAD'].includes(request.method) &&
        request.accepts('json', 'html') === 'html';
      response.vary('Accept');
      return isNavigation ? sendPage(response.status(404)) : next();
    })
    .use(createErrorHandler((response) => sendPage(response)));
}
