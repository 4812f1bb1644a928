import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createRunnerOptions } from './jobs/runner-options';
import { openDatabase } from './models/database';
import { createTaskLists } from './services/notifications/tasks';
import { readSlotTimes } from './test/fixtures/bookings';
import { createClient, readBody, readItems } from './test/client';
import {
  getPhotoDirectory,
  listDumpNames,
  loadDump,
} from './test/dumps/dump-files';
import { startPushGateway } from './test/push-gateway';
import { createTestDatabase } from './test/test-database';
import {
  dependencies,
  sentEmails,
  startSecondServer,
} from './test/test-server';
import { toInstant } from './test/time';

const SCHEMA_QUERY = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default)
  from information_schema.columns where table_schema = 'public'
  union select indexdef from pg_indexes where schemaname = 'public'
  union select conname from pg_constraint where connamespace = 'public'::regnamespace
  union select tgname from pg_trigger where not tgisinternal
  order by 1`;

/** Every dump has the same bookings on these dates. */
const SHARED_DATES = { from: '2030-06-01' };

/** Returns the rows of the job queue and of each table, by name. */
async function readTables(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows: tables } = await client.query(
    `select tablename as name from pg_tables where schemaname = 'public'
     union select 'graphile_worker.jobs'`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = (await client.query(`select * from ${name}`)).rows;
  }
  await client.end();
  return rowsByTable;
}

describe.each(await listDumpNames())('the upgrade of dump %s', (dumpName) => {
  let testDatabase;
  let photoDirectory;
  let connections;
  let tablesBefore;
  let tablesAfter;
  let owner;
  let customer;
  let shopPath;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    photoDirectory = await mkdtemp(join(tmpdir(), 'dayline-photos-'));
    await cp(getPhotoDirectory(dumpName), photoDirectory, { recursive: true });
    await loadDump(dumpName, testDatabase.url);

    tablesBefore = await readTables(testDatabase.url);
    connections = await openDatabase(testDatabase.url, dependencies.logger);
    tablesAfter = await readTables(testDatabase.url);
  });

  beforeEach(async () => {
    const databaseUrl = testDatabase.url;
    const url = await startSecondServer({ databaseUrl, photoDirectory });
    owner = createClient({ url, token: 'owner-token' });
    customer = createClient({ url, token: 'customer-token' });
    const [{ shopId }] = await readItems(owner.get('/memberships'));
    shopPath = `/shops/${shopId}`;
  });

  afterAll(async () => {
    await connections?.pool.end();
    await testDatabase.drop();
    await rm(photoDirectory, { recursive: true });
  });

  async function listNewestMessages() {
    const [{ id }] = await readItems(owner.get(`${shopPath}/conversations`));
    return readItems(customer.get(`/conversations/${id}/messages`));
  }

  it('starts with rows in every table', () => {
    for (const [name, rows] of Object.entries(tablesBefore)) {
      expect(rows, name).not.toEqual([]);
    }
  });

  it('keeps every row and value', () => {
    for (const [name, rows] of Object.entries(tablesBefore)) {
      expect(tablesAfter[name], name).toHaveLength(rows.length);
      for (const row of rows) {
        expect(tablesAfter[name], name).toContainEqual(
          expect.objectContaining(row),
        );
      }
    }
  });

  it('ends with the schema of a new database', async () => {
    const { rows } = await connections.pool.query(SCHEMA_QUERY);

    const { rows: expected } = await dependencies.pool.query(SCHEMA_QUERY);
    expect(rows).toEqual(expected);
  });

  it('serves the public page', async () => {
    const page = await readBody(customer.get('/public/shops/studio-mia'));

    expect(page).toMatchObject({
      services: [{ name: 'Haircut', priceMinor: 4000 }],
      staff: [{ displayName: 'Mia Park' }, { displayName: 'Noor' }],
      reviews: [{ text: 'Just what I asked for', reply: 'Thank you, Zoë!' }],
      rating: { average: 5, count: 1 },
    });
  });

  it.each([
    ['/memberships', [{ role: 'owner' }, { role: 'staff' }]],
    ['/invites', [{ role: 'manager', usedBy: null }, { role: 'staff' }]],
    ['/access-codes', [{ code: 'FRIENDS-1', active: true }]],
    ['/days-off', [{ startDate: '2030-06-06', endDate: '2030-06-07' }]],
    ['/conversations', [{ unreadCount: 1 }, { unreadCount: 0 }]],
    ['/bookings?q=zoe', [{ status: 'completed' }, { status: 'confirmed' }]],
  ])('serves %s', async (path, expected) => {
    const items = await readItems(owner.get(`${shopPath}${path}`));

    expect(items).toMatchObject(expected);
  });

  it.runIf(dumpName >= '0014').each([
    ['/time-blocks', [{ label: 'Lunch' }]],
    ['/date-hours', [{ date: '2030-06-08' }, { date: '2030-06-09' }]],
    [
      '/bookings?to=2030-05-31',
      [{ isWalkIn: true, overriddenConflicts: ['outside_hours'] }],
    ],
  ])('serves the calendar at %s', async (path, expected) => {
    const items = await readItems(owner.get(`${shopPath}${path}`));

    expect(items).toMatchObject(expected);
  });

  it('serves the bookings with their history', async () => {
    const bookings = await readItems(
      owner.get(`${shopPath}/bookings`, {
        ...SHARED_DATES,
        includeEvents: true,
      }),
    );

    expect(bookings).toMatchObject([
      { customerName: 'Zoë O’Brien', status: 'completed' },
      { serviceName: 'Perm', statusReason: 'We no longer offer perms' },
      {
        startAt: toInstant('10:00', '2030-06-05'),
        events: [
          { toStatus: 'confirmed' },
          { fromStartAt: toInstant('09:00', '2030-06-05') },
        ],
      },
      { customerName: 'Ava Chen', status: 'pending' },
    ]);
  });

  it('gives each booking the profile of its customer', async () => {
    const bookings = await readItems(
      owner.get(`${shopPath}/bookings`, SHARED_DATES),
    );

    const profiles = await readItems(owner.get(`${shopPath}/customers`));

    const profileById = new Map(
      profiles.map((profile) => [profile.id, profile]),
    );
    const zoe = {
      name: 'Zoë O’Brien',
      phone: '+12125550142',
      visitCount: 1,
    };
    expect(
      bookings.map(({ customerProfileId }) =>
        profileById.get(customerProfileId),
      ),
    ).toMatchObject([
      zoe,
      { name: 'Ben Okafor' },
      zoe,
      { name: 'Ava Chen', email: 'ava@example.com' },
    ]);
  });

  it('does not offer a booked time', async () => {
    const [{ serviceId, staffId }] = await readItems(
      owner.get(`${shopPath}/bookings`, { status: 'confirmed' }),
    );
    const query = { serviceId, staffId, from: '2030-06-05', to: '2030-06-05' };

    const times = await readSlotTimes(owner.get(`${shopPath}/slots`, query));

    expect(times).toEqual(['09:00', '11:00']);
  });

  it('serves the messages', async () => {
    expect(await listNewestMessages()).toMatchObject([
      { text: 'Do you have a picture?' },
      { text: 'Like this ✂️', photo: { width: 16, height: 12 } },
    ]);
  });

  it('serves the file of each photo', async () => {
    const { photos, message_photos: messagePhotos } = tablesBefore;

    for (const { id, object_key: objectKey } of [...photos, ...messagePhotos]) {
      expect(await readBody(owner.get(`/photos/${id}`))).toEqual(
        await readFile(join(getPhotoDirectory(dumpName), objectKey)),
      );
    }
  });

  it('runs the queued jobs', async () => {
    const { pushGateway, notifications } = await startPushGateway();
    await connections.pool.query(
      `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
       from graphile_worker.jobs`,
    );

    const jobDependencies = { ...dependencies, ...connections, pushGateway };
    for (const taskList of createTaskLists(jobDependencies)) {
      const options = createRunnerOptions(jobDependencies, taskList);
      await runOnce({ ...options, concurrency: 1 });
    }

    const emails = sentEmails.map(({ to, subject }) => `${to} ${subject}`);
    expect(emails.sort()).toEqual([
      expect.stringMatching(/^ava@example.com Requested/),
      expect.stringMatching(/^mia@example.com New message/),
      expect.stringMatching(/^mia@example.com New request/),
      expect.stringMatching(/^noor@example.com New request/),
      expect.stringMatching(/^zoe@example.com Reminder/),
    ]);
    expect(notifications).toHaveLength(2);
  });
});
