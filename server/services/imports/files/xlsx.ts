/**
 * read-excel-file parses synchronously and pads every row to the widest, so a
 * small workbook can take minutes and gigabytes. It runs in a child process,
 * whose time, heap and output are limited.
 */
import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { FileProblem } from '@dayline/core';
import { Semaphore } from 'async-mutex';
import { createFileError, MAX_SHEET_ROW_COUNT, type Sheet } from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** It lies beside this file in the source and beside the bundle in `dist/`. */
const PARSER_PATH = fileURLToPath(new URL('./xlsx-parser.js', import.meta.url));

const TIMEOUT_MS = 30_000;
const MAX_HEAP_MB = 384;
const MAX_OUTPUT_BYTES = 48 * 1024 * 1024;
const MAX_PROCESS_COUNT = 2;

const parserSemaphore = new Semaphore(MAX_PROCESS_COUNT);

export function isZipArchive(file: Buffer): boolean {
  return ZIP_SIGNATURE.equals(file.subarray(0, ZIP_SIGNATURE.length));
}

/** A date cell becomes `2027-03-04`, `2027-03-04 9:30` or `9:30`. */
export async function readXlsxSheets(file: Buffer): Promise<Sheet[]> {
  const output = await parserSemaphore.runExclusive(() => runParser(file));
  const result: Sheet[] | FileProblem = JSON.parse(output);
  if (!Array.isArray(result)) throw createFileError(result);
  return result;
}

async function runParser(file: Buffer): Promise<string> {
  const execution = promisify(execFile)(
    process.execPath,
    [
      `--max-old-space-size=${MAX_HEAP_MB}`,
      PARSER_PATH,
      String(MAX_SHEET_ROW_COUNT),
    ],
    // The library reads an ISO date cell with no offset in the local timezone.
    { env: { TZ: 'UTC' }, timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES },
  );
  // `execution` reports a process that ends early, but its EPIPE needs a listener.
  execution.child.stdin?.on('error', () => undefined).end(file);
  const { stdout } = await execution.catch((error: ExecFileException) => {
    const isOverLimit =
      error.killed ||
      error.signal === 'SIGABRT' ||
      error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
    throw isOverLimit ? createFileError({ code: 'too_many_cells' }) : error;
  });
  return stdout;
}
