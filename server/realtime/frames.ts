/** What the server does with one frame from a client. */
import {
  clientFrameSchema,
  createFieldError,
  parseRequest,
  SOCKET_PATH,
  type ServerFrame,
} from '@dayline/core';
import { z } from 'zod';
import type { ServerDependencies } from '../dependencies';
import { markMessagesRead } from '../services/chat/receipts';
import { sendMessage } from '../services/chat/send';
import { reportError } from '../services/errors';
import { consumeRateLimit } from '../services/rate-limit';
import { requireSession, type SocketSession } from './session';

/** Looser than `clientFrameSchema`, so that an invalid frame's error still names its message. */
const identifiedFrameSchema = z.object({
  data: z.object({ clientId: z.string() }),
});

/** Returns the direct answer to the frame, if it has one. `text` is null for a binary frame. Never rejects. */
export function handleFrame(
  dependencies: ServerDependencies,
  session: SocketSession,
  text: string | null,
): Promise<ServerFrame | undefined> {
  const input = text === null ? undefined : parseJson(text);
  return executeFrame(dependencies, session, input).catch((error: Error) => {
    const { logger } = dependencies;
    const apiError = reportError(logger, error, { route: SOCKET_PATH });
    logger.info({ errorCode: apiError.code }, 'frame failed');
    const clientId = identifiedFrameSchema.safeParse(input).data?.data.clientId;
    return { type: 'error', data: { ...apiError.toResponse(), clientId } };
  });
}

async function executeFrame(
  dependencies: ServerDependencies,
  session: SocketSession,
  input: unknown,
): Promise<ServerFrame | undefined> {
  await consumeRateLimit(dependencies.requestLimiter, session.user.id);
  if (input === undefined) {
    throw createFieldError(
      'body',
      'A frame must be a text frame that holds JSON',
    );
  }
  const frame = parseRequest(clientFrameSchema, input);
  if (frame.type === 'ping') return { type: 'pong' };

  // The event that closes the socket of an ended session can still be on its way.
  const { user } = await requireSession(dependencies, session.token);
  const context = { ...dependencies, user };
  if (frame.type === 'message.send') await sendMessage(context, frame.data);
  else await markMessagesRead(context, frame.data);
  return undefined;
}

/** Returns undefined if `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
