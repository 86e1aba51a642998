import maxBy from 'lodash/maxBy';

import { createTaskQueue } from '../utils/taskQueue';

const toFileName = ({ dataset, partitionKey, savedAt }) =>
  `${dataset}_${partitionKey ?? ''}_${savedAt}.json`;

function parseFileName(fileName) {
  const [dataset, partitionKey, savedAt] = fileName.split(/[_.]/);
  return { fileName, dataset, partitionKey: partitionKey || null, savedAt: Number(savedAt) };
}

/**
 * Stores one response body for each `{dataset, partitionKey}`.
 *
 * expo-file-system replaces a file by deleting it first. To make replacement atomic, each body
 * gets a new file name, and the superseded file is deleted only after the new one is complete.
 */
export function createDatasetCache(fileStore) {
  const enqueue = createTaskQueue();
  let isDestroyed = false;

  const listEntries = async () => (await fileStore.listFileNames()).map(parseFileName);

  async function findEntries({ dataset, partitionKey }) {
    const entries = await listEntries();
    return entries.filter(
      (entry) => entry.dataset === dataset && entry.partitionKey === partitionKey,
    );
  }

  const deleteEntries = (entries) =>
    Promise.all(entries.map((entry) => fileStore.deleteFile(entry.fileName)));

  return {
    /** Resolves to `{text, savedAt}`, or to null if `resource` is not cached. */
    readBody: (resource) =>
      enqueue(async () => {
        const entry = maxBy(await findEntries(resource), 'savedAt');
        if (!entry) return null;
        return { text: await fileStore.readText(entry.fileName), savedAt: entry.savedAt };
      }),

    writeBody: (resource, { text, savedAt }) =>
      enqueue(async () => {
        if (isDestroyed) return;
        const fileName = toFileName({ ...resource, savedAt });
        await fileStore.writeText(fileName, text);
        const entries = await findEntries(resource);
        await deleteEntries(entries.filter((entry) => entry.fileName !== fileName));
      }),

    /** Deletes the partitions whose key is not in the set `partitionKeys`. */
    deletePartitionsExcept: (partitionKeys) =>
      enqueue(async () => {
        const entries = await listEntries();
        await deleteEntries(
          entries.filter(({ partitionKey }) => partitionKey && !partitionKeys.has(partitionKey)),
        );
      }),

    /** Deletes every file and discards later writes, such as those of unfinished downloads. */
    destroyCache: () =>
      enqueue(async () => {
        isDestroyed = true;
        await deleteEntries(await listEntries());
      }),
  };
}
