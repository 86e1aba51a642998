import { createTaskQueue } from '../utils/taskQueue';
import { DEFAULT_RECORDS } from './recordSchemas';
import { backUpRecord, readRecord, writeRecord } from './recordStorage';

async function readAllRecords() {
  const records = { ...DEFAULT_RECORDS };
  const unreadableNames = new Set();

  await Promise.all(
    Object.keys(DEFAULT_RECORDS).map(async (recordName) => {
      try {
        records[recordName] = await readRecord(recordName);
      } catch (error) {
        console.warn(`Record "${recordName}" is unreadable: ${error.message}`);
        unreadableNames.add(recordName);
      }
    }),
  );
  return { records, unreadableNames };
}

/**
 * Loads the user records into memory. An unreadable record gets its default value.
 * An update is visible at once; if its write fails, the next update writes it again.
 */
export async function loadRecordStore({ onReadError, onWriteError }) {
  const { records, unreadableNames } = await readAllRecords();
  const unsavedNames = new Set();
  const listeners = new Set();
  const enqueue = createTaskQueue();
  if (unreadableNames.size > 0) onReadError();

  async function saveRecord(recordName) {
    try {
      if (unreadableNames.has(recordName)) await backUpRecord(recordName);
      unreadableNames.delete(recordName);
      await writeRecord(recordName, records[recordName]);
      unsavedNames.delete(recordName);
    } catch (error) {
      console.warn(`Record "${recordName}" was not saved: ${error.message}`);
    }
  }

  /** Resolves to whether the record was saved on the device. */
  function updateRecord(recordName, computeNextValue) {
    records[recordName] = computeNextValue(records[recordName]);
    listeners.forEach((listener) => listener());

    return enqueue(async () => {
      unsavedNames.add(recordName);
      await Promise.all([...unsavedNames].map(saveRecord));
      if (unsavedNames.size > 0) onWriteError();
      return !unsavedNames.has(recordName);
    });
  }

  return {
    getRecord: (recordName) => records[recordName],
    updateRecord,
    mergeRecord: (recordName, fields) =>
      updateRecord(recordName, (record) => ({ ...record, ...fields })),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
