import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  const isHttps = publicUrl.startsWith('https:');
  return helmet({
    // On plain http, browsers ignore these two headers and log a message on each page.
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    contentSecurityPolicy: {
      directives: {
        // A protected photo is fetched with its header and shown as a blob.
        imgSrc: ["'self'", 'data:', 'blob:'],
        // In Safari 15 and earlier, 'self' does not cover a WebSocket.
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws')],
        // It breaks the site on plain http. On https, the site has no http URL to upgrade.
        upgradeInsecureRequests: null,
      },
    },
  });
}
