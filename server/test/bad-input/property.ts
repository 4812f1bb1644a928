import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { expect } from 'vitest';
import { getRouteName } from '../route-name';
import { loadSamples } from '../route-samples';
import { expectNoChange } from '../stored-state';

const SEED = Number(process.env.PROPERTY_SEED ?? 20270108);
const RUN_FACTOR = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);

/**
 * Calls `check` with `runCount` values of `arbitrary`. Each `label` gets other
 * values, and a failure reports the label with its value.
 */
export function checkProperty({ label, arbitrary, runCount }, check) {
  return fc.assert(
    fc.asyncProperty(fc.constant(label), arbitrary, (_, value) => check(value)),
    {
      seed: SEED ^ crc32(label),
      numRuns: runCount * RUN_FACTOR,
      // Shrinking would repeat requests on data that the failed one may have changed.
      endOnFailure: true,
    },
  );
}

/** Checks that each route answers `runCount` generated requests with one of `expectedStatuses`, and that nothing changes. */
export async function checkRoutes({
  selectedRoutes,
  createValues,
  sendValue,
  expectedStatuses,
  runCount,
  samples,
}) {
  samples ??= await loadSamples();
  await expectNoChange(async () => {
    for (const route of selectedRoutes) {
      const label = getRouteName(route);
      const arbitrary = createValues(samples, route);
      await checkProperty({ label, arbitrary, runCount }, async (value) => {
        const { status } = await sendValue(samples, route, value);

        expect(status).toBeOneOf(expectedStatuses);
      });
    }
  });
}
