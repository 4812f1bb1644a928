import { beforeEach, expect, it, vi } from 'vitest';
import { dependencies, executeSql } from '../test/test-server';
import { createHeartbeatSender } from './heartbeat';

let sendHeartbeat;

beforeEach(async () => {
  sendHeartbeat = createHeartbeatSender(dependencies);
  await executeSql(`
    delete from worker_heartbeats;
    insert into worker_heartbeats values ('other', now() - interval '1 minute');
  `);
});

async function listRunningPoolIds() {
  const rows = await executeSql('select * from worker_heartbeats');
  return rows.map((row) => row.worker_pool_id).sort();
}

async function sendHeartbeatsAfterOutage(count) {
  const query = vi
    .spyOn(dependencies.pool, 'query')
    .mockRejectedValue(new Error('Connection terminated'));
  await sendHeartbeat(['own']).catch(() => undefined);
  query.mockRestore();
  for (let index = 0; index < count; index += 1) await sendHeartbeat(['own']);
}

it('takes a pool with an expired heartbeat for dead', async () => {
  await sendHeartbeat(['own']);

  expect(await listRunningPoolIds()).toEqual(['own']);
});

it('gives another pool 5 intervals after an outage of PostgreSQL', async () => {
  await sendHeartbeatsAfterOutage(5);

  expect(await listRunningPoolIds()).toEqual(['other', 'own']);
});

it('takes that pool for dead in the sixth interval', async () => {
  await sendHeartbeatsAfterOutage(6);

  expect(await listRunningPoolIds()).toEqual(['own']);
});
