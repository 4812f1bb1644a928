import { once } from 'node:events';
import { get } from 'node:http';
import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { sendFileStream } from './file-stream';

async function* generateEndlessChunks() {
  while (true) yield 'row\n'.repeat(1000);
}

function sendEndlessFile(response) {
  const chunks = generateEndlessChunks();
  return sendFileStream(response, { chunks, fileName: 'rows.csv' });
}

/** Returns a client's request, and the server's response to it, which has not begun. */
async function openRequest() {
  const server = express()
    .use(() => undefined)
    .listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const request = get(`http://127.0.0.1:${server.address().port}`);
  request.on('error', () => undefined);
  const [, response] = await once(server, 'request');
  return { request, response };
}

it('stops without an error when the client disconnects midway', async () => {
  const { request, response } = await openRequest();
  request.on('response', () => request.destroy());

  await expect(sendEndlessFile(response)).resolves.toBeUndefined();
});

it('stops without an error when the client has already disconnected', async () => {
  const { request, response } = await openRequest();
  request.destroy();
  await once(response, 'close');

  await expect(sendEndlessFile(response)).resolves.toBeUndefined();
});
