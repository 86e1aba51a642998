import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { getRecordKey } from '../../src/services/recordStorage';
import {
  createServices,
  expectRows,
  launchApp,
  launchAtHome,
  navigateByText,
  openTab,
  pressLabel,
  pressText,
  restartApp,
  storeRecords,
  waitUntilLoaded,
} from '../support/app';
import { silenceWarnings, suspendRequests } from '../support/fakes';
import { createFavourite } from '../support/records';

const GWANAK_MEDIAN = '4억 7,500만';

silenceWarnings();

test('corrupt cache files are downloaded again', async () => {
  const services = await launchAtHome();
  const { files } = services.fileStore;
  files.forEach((text, fileName) => files.set(fileName, text.slice(0, 20)));

  await restartApp(services);

  expect(screen.getByText(GWANAK_MEDIAN)).toBeVisible();
});

test('a failed cache write still displays the download', async () => {
  const services = createServices();
  services.fileStore.writeText = () => Promise.reject(new Error('ENOSPC'));

  await launchAtHome({}, services);

  expect(screen.getByText(GWANAK_MEDIAN)).toBeVisible();
});

describe('a failed record write', () => {
  let services;

  beforeEach(async () => {
    services = await launchAtHome();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressLabel('관악구 비교');
  });

  test('is reported to the user', async () => {
    expect(await screen.findByText('기기에 저장하지 못했습니다')).toBeOnTheScreen();
  });

  test('is repeated with the next write of any record', async () => {
    await navigateByText('30대');
    await restartApp(services);

    expect(screen.getByLabelText('관악구 비교')).toBeChecked();
  });
});

test('two rapid writes are both stored', async () => {
  const services = await launchAtHome();

  fireEvent.press(screen.getByLabelText('송파구 비교'));
  await pressLabel('관악구 비교');
  await restartApp(services);
  await openTab('비교');

  expectRows('comparison-column', ['송파구', '관악구']);
});

test('an unreadable record neither blocks the launch nor erases the other records', async () => {
  await storeRecords({ favourites: [createFavourite('푸른언덕')] });
  await AsyncStorage.setItem(getRecordKey('budget'), '{"schemaVersion":1,"val');

  await launchApp();
  await openTab('더보기');
  await navigateByText('관심 단지');

  expect(screen.getByText('푸른언덕')).toBeVisible();
});

describe('a reset during a download', () => {
  let services;

  beforeEach(async () => {
    services = createServices();
    const resumeRequests = suspendRequests(services.apiClient, 'purchase-complexes');
    await storeRecords({ favourites: [createFavourite('푸른언덕')] });
    await launchApp(services);
    await screen.findByText('12,000명');
    await pressLabel('더보기');
    await pressText('모든 데이터 초기화');
    await pressText('초기화');
    await screen.findByText('시작하기 전에 확인해 주세요');
    resumeRequests();
    await waitUntilLoaded();
  });

  test('leaves no record', async () => {
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('leaves no cache file', async () => {
    expect(await services.fileStore.listFileNames()).toEqual([]);
  });

  test('is followed by a normal first run', async () => {
    await navigateByText('확인', '역삼동', '저장');

    expect(screen.getByText(GWANAK_MEDIAN)).toBeVisible();
  });
});
