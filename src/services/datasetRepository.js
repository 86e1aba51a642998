import { createDatasetCache } from './datasetCache';
import { parseDatasetPayload, parseMetaPayload } from './payloadSchemas';

const META_RESOURCE = { dataset: 'meta', partitionKey: null };

/** The cache is an optimisation: when it fails, the payload comes from the network or memory. */
function reportCacheError(operation, resource, error) {
  console.warn(`Cache ${operation} failed for ${JSON.stringify(resource)}: ${error.message}`);
}

/**
 * Loads validated payloads, each with the `savedAt` timestamp of its download.
 *
 * A loader passes a cached payload that may be outdated to `onCachedPayload` and then downloads.
 * It rejects when the download fails or is invalid, and leaves the cache unchanged.
 */
export function createDatasetRepository({ apiClient, fileStore }) {
  const cache = createDatasetCache(fileStore);
  let metaRows = [];

  const getLatestVersion = (dataset) => metaRows.find((row) => row.dataset === dataset)?.version;

  const isCurrent = (payload) => payload.version === getLatestVersion(payload.dataset);

  async function readPayload(resource, parsePayload) {
    try {
      const body = await cache.readBody(resource);
      return body && { ...parsePayload(body.text), savedAt: body.savedAt };
    } catch (error) {
      reportCacheError('read', resource, error);
      return null;
    }
  }

  async function storePayload(resource, parsePayload, text) {
    const payload = { ...parsePayload(text), savedAt: Date.now() };
    try {
      await cache.writeBody(resource, { text, savedAt: payload.savedAt });
      if (resource.dataset === 'regions') {
        await cache.deletePartitionsExcept(new Set(payload.rows.map((region) => region.code)));
      }
    } catch (error) {
      reportCacheError('write', resource, error);
    }
    return payload;
  }

  async function loadMeta(onCachedPayload) {
    const cachedMeta =
      metaRows.length === 0 && (await readPayload(META_RESOURCE, parseMetaPayload));
    if (cachedMeta) {
      metaRows = cachedMeta.rows;
      onCachedPayload(cachedMeta);
    }

    const meta = await storePayload(META_RESOURCE, parseMetaPayload, await apiClient.fetchMeta());
    metaRows = meta.rows;
    return meta;
  }

  /** @param {{dataset: string, partitionKey: string | null}} resource */
  async function loadDataset(resource, onCachedPayload) {
    const parsePayload = (text) => parseDatasetPayload(resource.dataset, text);
    const cachedPayload = await readPayload(resource, parsePayload);
    if (cachedPayload && isCurrent(cachedPayload)) return cachedPayload;
    if (cachedPayload) onCachedPayload(cachedPayload);

    const version = getLatestVersion(resource.dataset);
    const text = await apiClient.fetchDataset({ ...resource, version });
    return storePayload(resource, parsePayload, text);
  }

  return { destroyCache: cache.destroyCache, isCurrent, loadDataset, loadMeta };
}
