import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeConnection } from './test/fake-connection';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

it('connects to the socket path with the token', () => {
  const { sockets } = createFakeConnection();

  expect(sockets[0].url).toBe('wss://dayline.example/ws?token=token-1');
});

it('doubles the reconnect delay up to 30 seconds', () => {
  const random = vi.spyOn(Math, 'random').mockReturnValue(1);
  onTestFinished(() => random.mockRestore());
  const { closeSocket } = createFakeConnection();

  const delaysMs = Array.from({ length: 8 }, () => {
    const closedAtMs = Date.now();
    closeSocket();
    vi.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  });

  expect(delaysMs).toEqual([
    500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

it('returns to the shortest delay once a frame has arrived', () => {
  const fake = createFakeConnection();
  for (let attempt = 0; attempt < 3; attempt++) {
    fake.closeSocket();
    vi.advanceTimersToNextTimer();
  }
  fake.openSocket();
  fake.receiveFrame('pong');

  fake.closeSocket();
  vi.advanceTimersByTime(500);

  expect(fake.sockets).toHaveLength(5);
});

it('abandons a handshake after 10 seconds', () => {
  const { sockets } = createFakeConnection();

  vi.advanceTimersByTime(10_500);

  expect(sockets).toHaveLength(2);
});

it('reports a failed handshake as disconnected', () => {
  const { connection, closeSocket } = createFakeConnection();
  const listener = vi.fn();
  connection.subscribe(listener);

  closeSocket();

  expect(listener).toHaveBeenCalledExactlyOnceWith({ type: 'disconnected' });
});

it('replaces a socket that does not answer a ping', () => {
  const { sockets, openSocket } = createFakeConnection();
  openSocket();

  vi.advanceTimersByTime(35_500);

  expect(sockets).toHaveLength(2);
});

it('keeps a socket that answers a ping', () => {
  const { connection, openSocket, receiveFrame } = createFakeConnection();
  openSocket();
  vi.advanceTimersByTime(25_000);

  receiveFrame('pong');
  vi.advanceTimersByTime(20_000);

  expect(connection.isConnected).toBe(true);
});

it('skips the reconnect delay in checkConnection', () => {
  const { connection, sockets, closeSocket } = createFakeConnection();
  closeSocket();

  connection.checkConnection();

  expect(sockets).toHaveLength(2);
});

it('opens no socket after disconnect', () => {
  const { connection, sockets, closeSocket } = createFakeConnection();
  closeSocket();

  connection.disconnect();
  connection.checkConnection();
  vi.runAllTimers();

  expect(sockets).toHaveLength(1);
});

it('closes a socket again whose handshake completes after disconnect', () => {
  const { connection, sockets, openSocket } = createFakeConnection();
  connection.disconnect();

  openSocket();

  expect(sockets[0].close).toHaveBeenCalledTimes(2);
});

it('drops a frame while the socket is connecting', () => {
  const { connection, sentFrames } = createFakeConnection();

  connection.sendFrame({ type: 'ping' });

  expect(sentFrames).toEqual([]);
});
