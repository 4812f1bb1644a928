import type { Page } from '@playwright/test';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Makes matching requests fail as if the server were unreachable. */
export async function failRequests(
  page: Page,
  method: Method,
  pathPattern: RegExp,
): Promise<void> {
  await page.route(
    (url) => pathPattern.test(url.pathname),
    (route, request) =>
      request.method() === method ? route.abort() : route.fallback(),
  );
}

/** Leaves matching requests unanswered, which holds a loading or saving state. */
export async function stallRequests(
  page: Page,
  method: Method,
  pathPattern: RegExp,
): Promise<void> {
  await page.route(
    (url) => pathPattern.test(url.pathname),
    async (route, request) => {
      if (request.method() !== method) await route.fallback();
    },
  );
}

/** Lets the server handle the next request to a matching path, and then drops its response. */
export async function dropNextResponse(
  page: Page,
  pathPattern: RegExp,
): Promise<void> {
  await page.route(
    (url) => pathPattern.test(url.pathname),
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
