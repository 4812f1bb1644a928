import { Router, type Response } from 'express';
import type { ServerDependencies } from '../dependencies';
import {
  ConditionalFile,
  Creation,
  FileContent,
  FileStream,
} from '../services/results';
import { sendFileStream } from './file-stream';
import { parseJsonBody } from './json-body';
import { admitRequest } from './request-context';
import { readRouteInput } from './route-input';
import type { Route } from './route';

export function createRouter(
  routes: Route[],
  dependencies: ServerDependencies,
): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](
      route.path,
      parseJsonBody,
      async (request, response) => {
        const context = await admitRequest(request, dependencies);
        const result = await route.execute(context, (contract) =>
          readRouteInput(contract, request, response),
        );
        await sendResult(response, result);
      },
    );
  }
  return router;
}

function sendConditionalFile(response: Response, file: ConditionalFile): void {
  response.set({
    'Cache-Control': 'private, no-cache',
    'X-Robots-Tag': 'noindex',
    ETag: `W/"${file.version}"`,
  });
  if (response.req.fresh) response.status(304).end();
  else response.type(file.contentType).send(file.render());
}

async function sendResult(response: Response, result: unknown): Promise<void> {
  if (result instanceof FileContent) {
    response.set('Cache-Control', result.cacheControl);
    if (result.cacheControl === 'no-store') {
      response.set('X-Robots-Tag', 'noindex');
    }
    // Other origins may embed a file: with no cookies, they reach only public ones.
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    response.type(result.contentType).send(result.content);
    return;
  }
  if (result instanceof ConditionalFile) {
    sendConditionalFile(response, result);
    return;
  }
  response.set('Cache-Control', 'no-store');
  if (result instanceof FileStream) {
    await sendFileStream(response, result);
  } else if (result instanceof Creation) {
    response.status(result.isRepeat ? 200 : 201).json(result.entity);
  } else if (result === undefined) {
    response.status(204).end();
  } else {
    response.json(result);
  }
}
