import { once } from 'node:events';
import { connect } from 'node:net';
import { finished } from 'node:stream/promises';
import { describe, expect, it, vi } from 'vitest';
import { withTransaction } from '../../models/database';
import { createProfile } from '../../test/fixtures/customers';
import { POLL_OPTIONS } from '../../test/shop-lock';
import { createEmptyShop } from '../../test/fixtures/shops';
import {
  dependencies,
  executeSql,
  logLines,
  serverUrl,
} from '../../test/test-server';

/** Uses a socket, since Node's HTTP client has no HTTP/1.0. */
function requestExport(shop, protocol) {
  const { port, hostname } = new URL(serverUrl);
  const socket = connect(port, hostname);
  socket.write(
    `GET /shops/${shop.id}/exports/customers.csv ${protocol}\r\n` +
      `Host: ${hostname}\r\nAuthorization: Bearer ${shop.owner.token}\r\n\r\n`,
  );
  return socket;
}

/** Cancels the query of the first batch after the response has begun. Returns the client's error. */
async function failExport(protocol = 'HTTP/1.1') {
  const shop = await createEmptyShop();
  await createProfile(shop);
  return withTransaction(dependencies.pool, async (transaction) => {
    await transaction.execute(
      'set local idle_in_transaction_session_timeout = 0; lock table customer_stats',
    );
    const socket = requestExport(shop, protocol);
    await once(socket, 'data');
    const socketError = finished(socket).catch((error) => error);
    await vi.waitUntil(cancelBlockedQueries, POLL_OPTIONS);
    return socketError;
  });
}

/** Returns the number of cancelled queries. */
async function cancelBlockedQueries() {
  const rows = await executeSql(
    `select pg_cancel_backend(pid) from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

describe('an export whose query fails midway', () => {
  it.each(['HTTP/1.1', 'HTTP/1.0'])(
    'resets a connection in %s',
    async (protocol) => {
      expect(await failExport(protocol)).toMatchObject({ code: 'ECONNRESET' });
    },
  );

  it('logs the failure', async () => {
    await failExport();

    expect(logLines.join('')).toContain('request failed');
  });
});
