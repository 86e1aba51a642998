/** Makes the requests that match `pattern` fail. Resolves to a function that ends the fault. */
export async function failRequests(page, pattern) {
  await page.route(pattern, (route) => route.abort());
  return () => page.unroute(pattern);
}

/** Keeps the requests that match `pattern` pending. Resolves to a function that fails them all. */
export async function suspendRequests(page, pattern) {
  let failPendingRequests;
  const failure = new Promise((resolve) => {
    failPendingRequests = resolve;
  });
  await page.route(pattern, async (route) => {
    await failure;
    await route.abort();
  });
  return failPendingRequests;
}

export const API_REQUESTS = /\/(meta|datasets)\b/;

/** Returns an array that receives each later request whose URL matches `pattern`. */
export function recordRequests(page, pattern) {
  const requests = [];
  page.on('request', (request) => pattern.test(request.url()) && requests.push(request));
  return requests;
}
