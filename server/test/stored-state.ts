import { expect } from 'vitest';
import { listJobs } from './fixtures/notifications';
import { dumpDatabase, listPhotoFiles, sentEmails } from './test-server';

async function readStoredState() {
  return {
    tables: await dumpDatabase(),
    jobs: await listJobs(),
    photoFiles: await listPhotoFiles(),
    emailCount: sentEmails.length,
  };
}

/** Returns the result of `work`, which must change no row, job or photo file and send no email. */
export async function expectNoChange(work) {
  const stateBefore = await readStoredState();
  const result = await work();
  expect(await readStoredState()).toEqual(stateBefore);
  return result;
}
