import noop from 'lodash/noop';

import { getOrCreateInstallId } from './recordStorage';

/** Sends every event that it is given. `useTrack` decides whether an event may be sent. */
export function createAnalytics(apiClient) {
  async function sendEvent(name, props) {
    const installId = await getOrCreateInstallId();
    await apiClient.postEvent({ name, props, ts: new Date().toISOString(), installId });
  }

  return {
    // Fire and forget: a failed event is dropped, with no retry queue.
    track: (name, props) => sendEvent(name, props).catch(noop),
  };
}
