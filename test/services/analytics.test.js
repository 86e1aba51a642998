import { createFakeApiClient } from '../../dev/fakeApiClient';
import { createAnalytics } from '../../src/services/analytics';

let apiClient;
let analytics;

beforeEach(() => {
  apiClient = createFakeApiClient({});
  analytics = createAnalytics(apiClient);
});

test('an event has a timestamp and a random install id, and nothing else', async () => {
  await analytics.track('screen_view', { screen: 'Home' });

  expect(apiClient.postedEvents).toEqual([
    {
      name: 'screen_view',
      props: { screen: 'Home' },
      ts: expect.stringMatching(/^\d{4}-\d\d-\d\dT.*Z$/),
      installId: expect.stringMatching(/^[0-9a-f-]{36}$/),
    },
  ]);
});

test('concurrent first events share one install id', async () => {
  await Promise.all([analytics.track('compare_saved', {}), analytics.track('compare_saved', {})]);

  const [first, second] = apiClient.postedEvents;
  expect(first.installId).toBe(second.installId);
});

test('a failed event is dropped and never retried', async () => {
  apiClient.setFault({ kind: 'offline' });
  await analytics.track('screen_view', { screen: 'Home' });
  apiClient.setFault();

  await analytics.track('compare_saved', {});

  expect(apiClient.postedEvents.map((event) => event.name)).toEqual(['compare_saved']);
});
