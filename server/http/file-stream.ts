import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { FileStream } from '../services/results';

/** Resolves once the file is sent or the client has disconnected, and rejects if `chunks` throws. */
export async function sendFileStream(
  response: Response,
  { chunks, fileName }: FileStream,
): Promise<void> {
  try {
    await pipeline(chunks, response.attachment(fileName), { end: false });
    response.end();
  } catch (error) {
    if (isClientDisconnect(error)) return;
    // In HTTP/1.0, which some proxies use, a normal close means that the body is complete.
    response.socket?.resetAndDestroy();
    throw error;
  }
}

function isClientDisconnect(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_STREAM_PREMATURE_CLOSE'
  );
}
