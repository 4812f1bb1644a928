import {
  IncomingMessage,
  ServerResponse,
  type OutgoingHttpHeaders,
} from 'node:http';
import { Socket } from 'node:net';
import helmet, { type HelmetOptions } from 'helmet';

/** A file input opens the camera without the `camera` feature. */
const DISABLED_FEATURES = [
  'accelerometer',
  'camera',
  'display-capture',
  'geolocation',
  'gyroscope',
  'magnetometer',
  'microphone',
  'payment',
  'usb',
];

/** Returns the headers of every response. They are no middleware, since an upgrade does not pass through Express. */
export function createSecurityHeaders(publicUrl: string): OutgoingHttpHeaders {
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  helmet(createHelmetOptions(publicUrl))(request, response, () => undefined);
  response.setHeader(
    'Permissions-Policy',
    DISABLED_FEATURES.map((feature) => `${feature}=()`).join(', '),
  );
  return response.getHeaders();
}

function createHelmetOptions(publicUrl: string): HelmetOptions {
  const isHttps = publicUrl.startsWith('https:');
  return {
    // On plain http, browsers ignore these two headers and log a message on each page.
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: "'none'",
        scriptSrc: "'self'",
        styleSrc: "'self'",
        fontSrc: "'self'",
        // A protected photo is fetched with its header and shown as a blob.
        imgSrc: ["'self'", 'blob:'],
        // In Safari 15 and earlier, 'self' does not cover a WebSocket.
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws')],
        // These three do not fall back to default-src.
        baseUri: "'none'",
        formAction: "'none'",
        frameAncestors: "'none'",
      },
    },
  };
}
