/** Runs before each test file. Other modules load once per worker, so only this one registers hooks. */
import { afterAll, beforeAll, beforeEach } from 'vitest';
import {
  resetTestServer,
  startTestServer,
  stopTestServer,
} from './test-server';

beforeAll(startTestServer);
beforeEach(resetTestServer);
afterAll(stopTestServer);
