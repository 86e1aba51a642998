import { screen, waitFor } from '@testing-library/react-native';

import { FAULTS } from '../../dev/fakeApiClient';
import { createFixtureDatasets } from '../../dev/fixtureDatasets';
import { createComplex, createTransaction } from '../../dev/fixtureRows';
import {
  createServices,
  expectRows,
  launchApp,
  launchAtHome,
  navigateByText,
  pressText,
  pullToRefresh,
  restartApp,
  storeRecords,
} from '../support/app';
import { suspendRequests } from '../support/fakes';

const CACHE_BANNER = /^연결할 수 없어 \d+월 \d+일에 저장한 데이터를 표시합니다$/;
const CACHED_MEDIAN = '4억 7,500만';
const NEW_MEDIAN = '7억 7,700만';
const NEW_DATASETS = createFixtureDatasets({
  complexes: [createComplex({ transactions: [createTransaction({ priceManwon: 77_700 })] })],
});

describe.each(Object.keys(FAULTS))('fault "%s"', (kind) => {
  test('on /meta leaves the app usable on the cache, with the banner', async () => {
    const services = await launchAtHome();
    services.apiClient.setFault({ kind });

    await restartApp(services);
    await navigateByText('관악구');

    expect(await screen.findByText(CACHE_BANNER)).toBeVisible();
    expectRows('complex-card', ['한빛타워', '푸른언덕', '다온빌']);
  });

  test('on new dataset versions keeps the old cache', async () => {
    const services = await launchAtHome();
    services.apiClient.publishDatasets(NEW_DATASETS);
    services.apiClient.setFault({ kind, path: '/datasets' });

    await pullToRefresh();
    await screen.findByText(CACHE_BANNER);
    await restartApp(services);

    expect(screen.getByText(CACHED_MEDIAN)).toBeVisible();
  });
});

test('old prices keep their own reference month when their refresh fails', async () => {
  const { apiClient } = await launchAtHome();
  apiClient.publishDatasets(NEW_DATASETS, '2027-03');
  apiClient.setFault({ kind: 'offline', path: '/datasets' });

  await pullToRefresh();

  expect(screen.getByText(/중위가는 2026\.12까지/)).toBeVisible();
});

test('a warm launch requests /meta only', async () => {
  const services = await launchAtHome();
  services.apiClient.requestedPaths.length = 0;

  await restartApp(services);

  expect(services.apiClient.requestedPaths).toEqual(['/meta']);
});

test('a warm launch renders from the cache while /meta is pending', async () => {
  const services = await launchAtHome();
  suspendRequests(services.apiClient, '/meta');

  await restartApp(services);

  expect(screen.getByText(CACHED_MEDIAN)).toBeVisible();
});

test('a launch downloads a dataset whose version has changed', async () => {
  const services = await launchAtHome();
  services.apiClient.publishDatasets(NEW_DATASETS);

  await restartApp(services);

  expect(await screen.findByText(NEW_MEDIAN)).toBeVisible();
});

test('pull to refresh downloads a dataset whose version has changed', async () => {
  const { apiClient } = await launchAtHome();
  apiClient.publishDatasets(NEW_DATASETS);

  await pullToRefresh();

  expect(await screen.findByText(NEW_MEDIAN)).toBeVisible();
});

test('the banner disappears when its retry succeeds', async () => {
  const services = await launchAtHome();
  services.apiClient.setFault({ kind: 'offline' });
  await restartApp(services);
  await screen.findByText(CACHE_BANNER);
  services.apiClient.setFault();

  await pressText('다시 시도');

  await waitFor(() => expect(screen.queryAllByText(CACHE_BANNER).length).toBe(0));
});

test('ranks appear before prices, which are placeholders and not dashes', async () => {
  const services = createServices();
  suspendRequests(services.apiClient, 'purchase-complexes');
  await storeRecords();

  await launchApp(services);

  expect(await screen.findByText('12,000명')).toBeVisible();
  expect(screen.queryAllByText('—').length).toBe(0);
});

describe('a partition that is neither cached nor reachable', () => {
  let services;

  beforeEach(async () => {
    services = createServices();
    services.apiClient.setFault({ kind: 'offline', path: 'purchase-complexes/1162000000' });
    await launchAtHome({}, services);
  });

  test('affects its own row only', () => {
    const [gangnamRow, , gwanakRow] = screen.getAllByTestId('neighbourhood-card');

    expect(gwanakRow).toHaveTextContent(/아직 내려받지 않은 지역입니다/);
    expect(gangnamRow).toHaveTextContent(/3억 3,000만/);
  });

  test('loads on its inline retry', async () => {
    services.apiClient.setFault();

    await pressText('다시 시도');

    expect(await screen.findByText(CACHED_MEDIAN)).toBeVisible();
  });
});
