import AsyncStorage from '@react-native-async-storage/async-storage';
import omit from 'lodash/omit';

import { DEFAULT_RECORDS } from '../../src/services/recordSchemas';
import { readRecord } from '../../src/services/recordStorage';
import { loadRecordStore } from '../../src/services/recordStore';
import { silenceWarnings } from '../support/fakes';

const WORKPLACE = {
  sidoCode: '1100000000',
  sigunguCode: '1168000000',
  dongCode: '1168010100',
  station: { name: '강남', lat: 37.498, lng: 127.028 },
  updatedAt: '2027-01-05T03:00:00.000Z',
};

// Literal records of schema version 1. Every later release must open them whole.
const VERSION_1_RECORDS = {
  workplace: WORKPLACE,
  secondWorkplace: WORKPLACE,
  budget: {
    dealType: 'jeonse',
    priceRanges: {
      purchase: { minPriceManwon: 0, maxPriceManwon: 90_000 },
      jeonse: { minPriceManwon: 5000, maxPriceManwon: 30_000 },
    },
    types: ['villa'],
    minAreaM2: 30,
    maxAreaM2: null,
    maxSubwayDistanceM: 500,
    excludesRenewals: true,
    matchesAnySize: true,
  },
  homeFilter: { ageBand: '30', sex: 'F', isBudgetOnly: true },
  favourites: [{ complexId: '1162010100__villa_1_aa', name: ' 007 ', addedAt: '2027-01-05' }],
  comparisonSets: [{ id: 'a', name: '후보', regionCodes: ['1162000000'], createdAt: '2027-01-05' }],
  settings: {
    farThresholdM: 1500,
    analyticsEnabled: false,
    disclaimerAcceptedAt: '2027-01-05T03:00:00.000Z',
    compareDraft: ['1162010100'],
  },
};

const storeText = (recordName, text) => AsyncStorage.setItem(`chulgeun:${recordName}`, text);
const storeValue = (recordName, value) =>
  storeText(recordName, JSON.stringify({ schemaVersion: 1, value }));
const loadStore = (handlers) =>
  loadRecordStore({ onReadError: jest.fn(), onWriteError: jest.fn(), ...handlers });

silenceWarnings();

test.each(Object.entries(VERSION_1_RECORDS))('opens version 1 of %s', async (recordName, value) => {
  await storeValue(recordName, value);

  expect(await readRecord(recordName)).toEqual(value);
});

test.each([
  ['workplace', { station: null }],
  ['budget', { maxSubwayDistanceM: null, excludesRenewals: false, matchesAnySize: false }],
  ['homeFilter', { isBudgetOnly: false }],
])('a %s record without its optional fields gets %j', async (recordName, defaults) => {
  const value = omit(VERSION_1_RECORDS[recordName], Object.keys(defaults));
  await storeValue(recordName, value);

  expect(await readRecord(recordName)).toEqual({ ...value, ...defaults });
});

describe.each([
  ['is not JSON', '[{"complexId'],
  ['fails its schema', '{"schemaVersion":1,"value":[{"name":"은마"}]}'],
  ['has a later schema version', '{"schemaVersion":2,"value":[]}'],
])('a record that %s', (title, text) => {
  beforeEach(() => storeText('favourites', text));

  test('is reported and gets its default', async () => {
    const onReadError = jest.fn();

    const store = await loadStore({ onReadError });

    expect(onReadError).toHaveBeenCalledTimes(1);
    expect(store.getRecord('favourites')).toEqual(DEFAULT_RECORDS.favourites);
  });

  test('is backed up before it is overwritten', async () => {
    const store = await loadStore();

    await store.updateRecord('favourites', () => VERSION_1_RECORDS.favourites);

    expect(await AsyncStorage.getItem('chulgeun:favourites:backup')).toBe(text);
  });
});

test('a slow write does not overwrite a later one', async () => {
  const store = await loadStore();
  AsyncStorage.setItem.mockImplementationOnce(async (key, text) => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    await AsyncStorage.multiSet([[key, text]]);
  });

  const slowWrite = store.mergeRecord('homeFilter', { ageBand: '20' });
  await new Promise((resolve) => setTimeout(resolve));
  await Promise.all([slowWrite, store.mergeRecord('homeFilter', { sex: 'F' })]);

  expect(await readRecord('homeFilter')).toMatchObject({ ageBand: '20', sex: 'F' });
});
