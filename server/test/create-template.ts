import { pino } from 'pino';
import { openDatabase } from '../models/database';
import { createTestDatabase } from './test-database';

/** Migrates one database per run, which each test file copies. Returns the teardown. */
export default async function createTemplate({ provide }) {
  const template = await createTestDatabase();
  const { pool } = await openDatabase(template.url, pino());
  await pool.end();
  provide('templateName', template.name);
  return template.drop;
}
