import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  startServerProcess,
  stopServerProcess,
  type ServerProcess,
} from './server-process';
import { startSmtpInbox, type SmtpInbox } from './smtp-inbox';
import { createTestDatabase } from '@dayline/server/test/test-database';
import pg from 'pg';

/** What the server processes of one operator share. */
export interface Deployment {
  databaseUrl: string;
  /** The caller's own connections, to load and inspect rows. */
  database: pg.Pool;
  photoDirectory: string;
  inbox: SmtpInbox;
  /** Starts one more process of the production build. `settings` override the shared ones. */
  startServer(settings?: NodeJS.Dict<string>): Promise<ServerProcess>;
  /** Kills the processes, and removes the database and the photos. */
  remove(): Promise<void>;
}

/** Creates an empty database, a photo directory and an SMTP inbox, with no server process yet. */
export async function createDeployment(): Promise<Deployment> {
  const { url: databaseUrl, drop: dropDatabase } = await createTestDatabase();
  const photoDirectory = await mkdtemp(join(tmpdir(), 'dayline-photos-'));
  const inbox = await startSmtpInbox();
  const servers: ServerProcess[] = [];

  const database = new pg.Pool({ connectionString: databaseUrl });
  // The pool replaces a lost idle connection, but an error event needs a listener.
  database.on('error', () => undefined);

  return {
    databaseUrl,
    database,
    photoDirectory,
    inbox,
    async startServer(settings) {
      const server = await startServerProcess({
        DATABASE_URL: databaseUrl,
        SMTP_URL: inbox.url,
        PHOTO_DIRECTORY: photoDirectory,
        ...settings,
      });
      servers.push(server);
      return server;
    },
    async remove() {
      for (const server of servers) await stopServerProcess(server, 'SIGKILL');
      await database.end();
      await dropDatabase();
      await inbox.close();
      await rm(photoDirectory, { recursive: true, force: true });
    },
  };
}
