import { FIXTURE_REGIONS } from '../../dev/fixtureRegions';
import { createComplex, createTransaction } from '../../dev/fixtureRows';
import { parseDatasetPayload, parseMetaPayload } from '../../src/services/payloadSchemas';

const DATASET = 'complex-details';

const createPayload = (fields) => ({
  dataset: DATASET,
  refMonth: '2026-12',
  version: 'v1',
  isSample: false,
  rows: [createComplex()],
  ...fields,
});

test('accepts fields that a later server adds', () => {
  const payload = createPayload({ addedField: 1, rows: [createComplex({ addedField: 1 })] });

  expect(parseDatasetPayload(DATASET, JSON.stringify(payload))).toEqual(payload);
});

test.each([
  [{ dataset: 'regions' }, 'dataset must be one of'],
  [{ refMonth: '2026' }, 'refMonth must match'],
  [{ rows: undefined }, 'rows is a required field'],
  [
    { rows: [createComplex({ transactions: [createTransaction({ priceManwon: '48000' })] })] },
    'rows[0]/transactions/0/priceManwon must be integer',
  ],
])('rejects an invalid payload and names the cause (%#)', (fields, expectedMessage) => {
  const text = JSON.stringify(createPayload(fields));

  expect(() => parseDatasetPayload(DATASET, text)).toThrow(expectedMessage);
});

test.each([
  ['no rows', []],
  ['a missing parent', FIXTURE_REGIONS.slice(1)],
])('rejects regions with %s', (title, rows) => {
  const text = JSON.stringify(createPayload({ dataset: 'regions', rows }));

  expect(() => parseDatasetPayload('regions', text)).toThrow('complete region tree');
});

test.each(['[]', 'null', '{"detail":"error"}'])('rejects the /meta body %s', (text) => {
  expect(() => parseMetaPayload(text)).toThrow(
    expect.objectContaining({ name: 'ValidationError' }),
  );
});
