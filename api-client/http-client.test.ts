import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { ApiError } from '@dayline/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createHttpClient, NetworkError } from './http-client';

let server;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function createClient(getToken = () => null) {
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return createHttpClient({ baseUrl, getToken });
}

function sendJson(response, status, body, headers = {}) {
  response.writeHead(status, {
    'Content-Type': 'application/json',
    ...headers,
  });
  response.end(JSON.stringify(body));
}

/** Answers one GET with `respond` and returns the error that the client throws. */
async function captureError(respond) {
  server.once('request', (_request, response) => respond(response));
  try {
    await createClient().get('/me');
  } catch (error) {
    return error;
  }
  throw new Error('GET /me resolved, but a rejection was expected');
}

describe('the Authorization header', () => {
  beforeEach(() => {
    server.on('request', (request, response) =>
      sendJson(response, 200, request.headers),
    );
  });

  it('carries the current bearer token in each request', async () => {
    let token = 'first-token';
    const http = createClient(() => token);

    const firstHeaders = await http.get('/me');
    token = 'second-token';
    const secondHeaders = await http.get('/me');

    expect(firstHeaders.authorization).toBe('Bearer first-token');
    expect(secondHeaders.authorization).toBe('Bearer second-token');
  });

  it('is absent once the token is null', async () => {
    let token = 'first-token';
    const http = createClient(() => token);
    await http.get('/me');

    token = null;

    expect(await http.get('/me')).not.toHaveProperty('authorization');
  });
});

describe('a successful request', () => {
  it.each(['post', 'put', 'patch'])(
    'sends a %s body as JSON',
    async (method) => {
      server.on('request', async (request, response) =>
        sendJson(response, 200, {
          contentType: request.headers['content-type'],
          body: await json(request),
        }),
      );
      const body = { name: 'Zoë 💇', phone: null };

      const received = await createClient()[method]('/me', body);

      expect(received).toEqual({ contentType: 'application/json', body });
    },
  );

  it('encodes the query and omits undefined values', async () => {
    server.on('request', ({ url }, response) =>
      sendJson(response, 200, { url }),
    );

    const { url } = await createClient().get('/bookings', {
      q: '+44 20&',
      staffId: undefined,
      limit: 20,
    });

    expect(url).toBe('/bookings?q=%2B44+20%26&limit=20');
  });

  it('resolves on a 204 without a body', async () => {
    server.on('request', (_request, response) => response.writeHead(204).end());

    await expect(createClient().delete('/me')).resolves.toBeFalsy();
  });
});

describe('a refusal by the API', () => {
  it('throws ApiError with the code, message and fieldErrors', async () => {
    const body = {
      code: 'invalid_request',
      message: 'email "maya": must be an email address',
      fieldErrors: { email: ['email "maya": must be an email address'] },
    };

    const error = await captureError((response) =>
      sendJson(response, 400, body),
    );

    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ ...body, status: 400 });
  });

  it.each([
    { code: 'invalid_file', fileProblem: { code: 'empty' } },
    { code: 'booking_not_allowed', limit: 10 },
  ])('keeps the details of $code', async (body) => {
    const error = await captureError((response) =>
      sendJson(response, 422, body),
    );

    expect(error).toMatchObject(body);
  });

  it.each([
    [{ 'Retry-After': '90' }, 90],
    [{ 'Retry-After': '0' }, 0],
    [{ 'Retry-After': 'Fri, 08 Jan 2027 12:00:00 GMT' }, undefined],
    [{}, undefined],
  ])(
    'reads the headers %j as retryAfterSeconds %s',
    async (headers, expected) => {
      const body = { code: 'rate_limited', message: 'too many codes' };

      const error = await captureError((response) =>
        sendJson(response, 429, body, headers),
      );

      expect(error).toMatchObject({ ...body, retryAfterSeconds: expected });
    },
  );
});

describe('a failed download', () => {
  function downloadBlob() {
    // The default adapter of Node has no blob responses.
    const config = { responseType: 'blob', adapter: 'fetch' };
    return createClient().get('/photos/1', {}, config);
  }

  it('throws ApiError for a refusal', async () => {
    const body = { code: 'not_found', message: 'Photo 1 does not exist' };
    server.on('request', (_request, response) => sendJson(response, 404, body));

    await expect(downloadBlob()).rejects.toMatchObject({
      name: 'ApiError',
      ...body,
    });
  });

  it("throws `unavailable` for a proxy's error page", async () => {
    server.on('request', (_request, response) =>
      response.writeHead(502).end('<h1>Bad Gateway</h1>'),
    );

    await expect(downloadBlob()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('no answer from the API', () => {
  it.each([
    ['a dropped connection', (response) => response.destroy()],
    [
      "a proxy's JSON error",
      (response) => sendJson(response, 403, { error: 'blocked' }),
    ],
    [
      "a captive portal's page with status 200",
      (response) => response.writeHead(200).end('<h1>Join our Wi-Fi</h1>'),
    ],
  ])('throws NetworkError for %s', async (_name, respond) => {
    expect(await captureError(respond)).toBeInstanceOf(NetworkError);
  });

  it.each([502, 503, 504])(
    "throws `unavailable` for a proxy's %d",
    async (status) => {
      const error = await captureError((response) =>
        response.writeHead(status).end('<h1>Gateway error</h1>'),
      );

      expect(error).toMatchObject({ name: 'ApiError', code: 'unavailable' });
    },
  );

  it('does not report a programming error as NetworkError', async () => {
    const error = new TypeError('token store is undefined');
    const http = createClient(() => {
      throw error;
    });

    await expect(http.get('/me')).rejects.toBe(error);
  });
});

describe('the timeout', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  it('accepts a response after 14,999 ms', async () => {
    const result = createClient().get('/me');
    const [, response] = await once(server, 'request');

    vi.advanceTimersByTime(14_999);
    sendJson(response, 200, { displayName: 'Maya' });

    await expect(result).resolves.toEqual({ displayName: 'Maya' });
  });

  it('throws NetworkError after 15,000 ms', async () => {
    const result = createClient().get('/me');
    await once(server, 'request');

    vi.advanceTimersByTime(15_000);

    await expect(result).rejects.toBeInstanceOf(NetworkError);
  });
});
