/** The entry point of `npm run suspend-shop`. */
import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { openDatabase } from './models/database';
import { liftSuspension, suspendShop } from './services/shops/suspension';
import { readDatabaseUrl } from './settings';

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { lift: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [slug] = positionals;
  if (!slug || positionals.length > 1) {
    throw new Error('Usage: npm run suspend-shop -- <slug> [--lift]');
  }

  const { pool } = await openDatabase(readDatabaseUrl(process.env), pino());
  const shop = values.lift
    ? await liftSuspension({ pool }, slug)
    : await suspendShop({ pool }, slug);
  console.log(`${shop.name} (${shop.slug}) has status ${shop.status}`);
  await pool.end();
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
