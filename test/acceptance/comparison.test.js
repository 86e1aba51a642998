import { screen } from '@testing-library/react-native';

import {
  expectRows,
  launchAtHome,
  navigateByText,
  openTab,
  pressLabel,
  pressText,
  restartApp,
  typeText,
} from '../support/app';
import { createDraftRecords } from '../support/records';

test('8. a fourth neighbourhood shows the limit message and is not added', async () => {
  await launchAtHome(createDraftRecords('강남구', '송파구', '관악구'));

  await pressLabel('서초구 비교');

  expect(screen.getByText('최대 3개까지 비교할 수 있습니다')).toBeOnTheScreen();
  await openTab('비교');
  expectRows('comparison-column', ['강남구', '송파구', '관악구']);
});

describe('9. a comparison saved as 후보', () => {
  let services;

  async function restartAtSavedComparisons() {
    await restartApp(services);
    await openTab('더보기');
    await navigateByText('저장한 비교');
  }

  beforeEach(async () => {
    services = await launchAtHome(createDraftRecords('송파구', '관악구'));
    await openTab('비교');
    await pressLabel('비교 저장');
    await typeText('비교 이름', '후보');
    await pressText('저장');
    await screen.findByText('비교를 저장했습니다');
    await restartAtSavedComparisons();
  });

  test('persists across a restart', () => {
    expect(screen.getByText('후보')).toBeVisible();
    expect(screen.getByText('송파구, 관악구')).toBeVisible();
  });

  test('is gone after its deletion', async () => {
    await pressLabel('후보 삭제');
    await pressText('삭제');
    await restartAtSavedComparisons();

    expect(screen.getByText('저장한 비교가 없습니다')).toBeVisible();
  });
});
