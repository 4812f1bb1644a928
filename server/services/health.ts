import { pingDatabase } from '../models/database';
import type { RequestContext } from './context';

export async function checkHealth({
  database,
}: RequestContext): Promise<{ status: 'ok' }> {
  await pingDatabase(database);
  return { status: 'ok' };
}
