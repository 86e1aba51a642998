import { screen } from '@testing-library/react-native';

import { createAnalytics } from '../../src/services/analytics';
import {
  createServices,
  launchApp,
  launchAtHome,
  navigateByText,
  openTab,
  pressLabel,
  pressText,
  typeText,
} from '../support/app';
import { createProfile } from '../support/records';

const SEARCH_FIELD = '구, 동, 역 이름으로 찾기';

describe('/events', () => {
  async function launchWithRealAnalytics() {
    const services = createServices();
    await launchApp({ ...services, analytics: createAnalytics(services.apiClient) });
    return services.apiClient;
  }

  test('receives nothing before 확인', async () => {
    const apiClient = await launchWithRealAnalytics();

    await navigateByText('데이터 출처 보기');

    expect(apiClient.requestedPaths).toEqual(['/meta']);
  });

  test('receives nothing when statistics are disabled on the disclaimer', async () => {
    const apiClient = await launchWithRealAnalytics();

    await navigateByText('익명 이용 통계 보내기', '확인', '역삼동', '저장');

    expect(apiClient.requestedPaths).not.toContain('/events');
  });

  test('receives a new install id after a reset', async () => {
    const { postedEvents } = await launchWithRealAnalytics();
    await navigateByText('확인', '역삼동', '저장');
    await openTab('더보기');

    await navigateByText('모든 데이터 초기화', '초기화', '확인', '역삼동');

    expect(new Set(postedEvents.map((event) => event.installId)).size).toBe(2);
  });
});

describe('Workplace Setup', () => {
  test('disables 저장 until a district is selected', async () => {
    await launchApp();

    await navigateByText('확인');

    expect(screen.getByRole('button', { name: '저장' })).toBeDisabled();
  });

  test('clears the district when the province changes', async () => {
    await launchAtHome();
    await pressLabel('직장 바꾸기');

    await pressText('경기');

    expect(screen.getByText('직장이 있는 곳을 골라 주세요')).toBeVisible();
  });

  test('distinguishes dongs of the same name by their path', async () => {
    await launchApp();
    await navigateByText('확인');

    await typeText(SEARCH_FIELD, '신사');

    expect(screen.getByText('서울 강남구')).toBeVisible();
    expect(screen.getByText('서울 은평구')).toBeVisible();
  });

  test('fills in the district of a station', async () => {
    await launchApp();
    await navigateByText('확인');
    await typeText(SEARCH_FIELD, '서울대');

    await navigateByText('서울대입구역', '저장');

    expect(screen.getByText('내 직장 · 서울 관악구 서울대입구역')).toBeVisible();
  });

  test('discards edits when it is closed', async () => {
    await launchAtHome();
    await pressLabel('직장 바꾸기');
    await pressText('여의도동');

    await pressLabel('닫기');

    expect(screen.getByText('내 직장 · 서울 강남구 역삼동')).toBeVisible();
  });

  test('removes the second workplace', async () => {
    await launchAtHome({ secondWorkplace: createProfile('여의도동') });
    await pressLabel('직장 바꾸기');

    await navigateByText('두 번째 직장', '두 번째 직장 삭제', '저장');

    expect(screen.queryByText('둘 다 가까운 동네')).not.toBeOnTheScreen();
  });
});
