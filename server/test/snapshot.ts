/** Saves the test server's rows, photo files and clock, and restores them. Jobs are not saved. */
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toTimestamp } from '@dayline/core';
import {
  dependencies,
  executeSql,
  listPhotoFiles,
  resetTestServer,
  setClock,
} from './test-server';

export async function createSnapshot() {
  const photoFiles = [];
  for (const objectKey of await listPhotoFiles()) {
    const path = join(dependencies.settings.photoDirectory, objectKey);
    photoFiles.push({ path, content: await readFile(path) });
  }
  return {
    now: toTimestamp(dependencies.clock.getNowMs()),
    insertQuery: await createInsertQuery(),
    photoFiles,
  };
}

export async function restoreSnapshot({ now, insertQuery, photoFiles }) {
  await resetTestServer();
  setClock(now);
  await executeSql(insertQuery);
  for (const { path, content } of photoFiles) await writeFile(path, content);
}

/** One statement, since PostgreSQL checks foreign keys at its end, whatever the order of the tables. */
async function createInsertQuery() {
  // A trigger fills review_counts.
  const tables = await executeSql(`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns
    where table_schema = 'public' and table_name <> 'review_counts' and is_generated = 'NEVER'
    group by table_name
  `);
  const inserts = tables.map(
    ({ name, columns }, index) => `insert_${name} as (
      insert into ${name} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${name}, $${index + 1})
    )`,
  );
  const values = [];
  for (const { name } of tables) {
    const [{ json }] = await executeSql(
      `select json_agg(${name})::text as json from ${name}`,
    );
    values.push(json);
  }
  return { text: `with ${inserts.join(', ')} select`, values };
}
