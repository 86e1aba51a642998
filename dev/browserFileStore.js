const CACHE_NAME = 'datasets';

/** The device file store's interface, on the browser's Cache Storage. */
export function createBrowserFileStore() {
  const openCache = () => window.caches.open(CACHE_NAME);

  return {
    async listFileNames() {
      const requests = await (await openCache()).keys();
      return requests.map((request) => new URL(request.url).pathname.slice(1));
    },

    async readText(fileName) {
      const response = await (await openCache()).match(`/${fileName}`);
      return response.text();
    },

    async writeText(fileName, text) {
      await (await openCache()).put(`/${fileName}`, new Response(text));
    },

    async deleteFile(fileName) {
      await (await openCache()).delete(`/${fileName}`);
    },
  };
}
