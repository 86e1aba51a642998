import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createTaskQueue } from '../utils/taskQueue';
import { DEFAULT_RECORDS, RECORD_SCHEMA_VERSION, RECORD_SCHEMAS } from './recordSchemas';

const KEY_PREFIX = 'chulgeun:';
const INSTALL_ID_KEY = `${KEY_PREFIX}installId`;

// One queue for the one AsyncStorage, so that writes and the reset take effect in call order.
const enqueue = createTaskQueue();

export const getRecordKey = (recordName) => `${KEY_PREFIX}${recordName}`;

/** Resolves to the stored value, or the default if none is stored. Rejects if it is unreadable. */
export async function readRecord(recordName) {
  const text = await AsyncStorage.getItem(getRecordKey(recordName));
  if (text === null) return DEFAULT_RECORDS[recordName];

  const { schemaVersion, value } = JSON.parse(text);
  if (schemaVersion !== RECORD_SCHEMA_VERSION) {
    throw new Error(`schemaVersion is ${schemaVersion}; expected ${RECORD_SCHEMA_VERSION}`);
  }
  return RECORD_SCHEMAS[recordName].defined().validateSync(value);
}

export function writeRecord(recordName, value) {
  const text = JSON.stringify({ schemaVersion: RECORD_SCHEMA_VERSION, value });
  return enqueue(() => AsyncStorage.setItem(getRecordKey(recordName), text));
}

/** Copies a record's stored text to a second key, where a later release can still repair it. */
export function backUpRecord(recordName) {
  const key = getRecordKey(recordName);
  return enqueue(async () => {
    const text = await AsyncStorage.getItem(key);
    if (text !== null) await AsyncStorage.setItem(`${key}:backup`, text);
  });
}

export function getOrCreateInstallId() {
  return enqueue(async () => {
    const storedInstallId = await AsyncStorage.getItem(INSTALL_ID_KEY);
    if (storedInstallId) return storedInstallId;

    const installId = randomUUID();
    await AsyncStorage.setItem(INSTALL_ID_KEY, installId);
    return installId;
  });
}

/** Deletes every record, every backup and the install id. */
export function deleteAllRecords() {
  return enqueue(async () => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  });
}
