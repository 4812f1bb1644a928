import { expect, it } from 'vitest';
import { expectNoChange } from '../stored-state';
import { loadEndpointSamples, selectFields, sendFieldValue } from './endpoints';
import { getFieldValue } from './fields';
import { INVALID_KINDS } from './invalid-values';
import { checkProperty } from './property';

function checkField(samples, field, { createValues, runCount }) {
  const sampleValue = getFieldValue(field.endpoint.getSample(samples), field);
  const arbitrary = createValues(field, sampleValue ?? undefined);
  const namePattern = new RegExp(`(^|; )${field.path.join('\\.')}\\b`);
  return checkProperty(
    { label: field.label, arbitrary, runCount },
    async (value) => {
      const { body } = await sendFieldValue(samples, field, value);

      expect(body).toMatchObject({
        code: 'invalid_request',
        message: expect.stringMatching(namePattern),
      });
    },
  );
}

it.each(INVALID_KINDS)(
  'refuses $name in each field of each route and frame, and names the field',
  async (kind) => {
    const samples = await loadEndpointSamples();
    const fields = selectFields(kind.appliesTo);

    await expectNoChange(async () => {
      for (const field of fields) await checkField(samples, field, kind);
    });

    expect(fields).not.toHaveLength(0);
  },
);
