import { createDatasetCache } from '../../src/services/datasetCache';
import { createDeviceFileStore } from '../../src/services/deviceFileStore';

const RESOURCE = { dataset: 'residence-stats', partitionKey: '1168000000' };
const OLD_BODY = { text: '이전', savedAt: 2000 };
const NEW_BODY = { text: '최신', savedAt: 3000 };

let fileStore;
let cache;

beforeEach(async () => {
  fileStore = createDeviceFileStore();
  await createDatasetCache(fileStore).destroyCache();
  cache = createDatasetCache(fileStore);
  await cache.writeBody(RESOURCE, OLD_BODY);
});

test('a body is read back after a restart', async () => {
  expect(await createDatasetCache(createDeviceFileStore()).readBody(RESOURCE)).toEqual(OLD_BODY);
});

test('another partition is a cache miss', async () => {
  expect(await cache.readBody({ ...RESOURCE, partitionKey: '1171000000' })).toBeNull();
});

test('a write deletes the superseded file and leaves no temporary file', async () => {
  await cache.writeBody(RESOURCE, NEW_BODY);

  expect(await fileStore.listFileNames()).toEqual(['residence-stats_1168000000_3000.json']);
});

test('a write replaces the body also when the clock has moved backwards', async () => {
  await cache.writeBody(RESOURCE, { ...NEW_BODY, savedAt: 1000 });

  expect((await cache.readBody(RESOURCE)).text).toBe(NEW_BODY.text);
});

test.each([
  ['writeText', OLD_BODY],
  ['deleteFile', NEW_BODY],
])('a replacement that fails in %s leaves a complete body', async (methodName, expected) => {
  jest.spyOn(fileStore, methodName).mockRejectedValueOnce(new Error('EIO'));

  await expect(cache.writeBody(RESOURCE, NEW_BODY)).rejects.toThrow('EIO');

  expect(await cache.readBody(RESOURCE)).toEqual(expected);
});

test('partitions of removed regions are deleted, and whole datasets are kept', async () => {
  await cache.writeBody({ dataset: 'regions', partitionKey: null }, NEW_BODY);

  await cache.deletePartitionsExcept(new Set(['1171000000']));

  expect(await fileStore.listFileNames()).toEqual(['regions__3000.json']);
});
