import { screen } from '@testing-library/react-native';

import { createFixtureDatasets } from '../../dev/fixtureDatasets';
import { FIXTURE_REGIONS } from '../../dev/fixtureRegions';
import { createComplex } from '../../dev/fixtureRows';
import { expectRows, launchAtHome, navigateByText, openTab, pullToRefresh } from '../support/app';
import { createComparisonSet, createDraftRecords, createFavourite } from '../support/records';

const recodeDong = (name, newFields) =>
  FIXTURE_REGIONS.map((region) =>
    region.nameKo === name ? { ...region, ...newFields, formerCodes: [region.code] } : region,
  );

const removeDong = (name) => FIXTURE_REGIONS.filter((region) => region.nameKo !== name);

async function refreshWith({ regions, complexes = [] }) {
  const { apiClient } = await launchAtHome({
    ...createDraftRecords('봉천동', '송파구'),
    comparisonSets: [createComparisonSet('후보', ['봉천동', '송파구'])],
    favourites: [createFavourite('푸른언덕')],
  });
  apiClient.publishDatasets(createFixtureDatasets({ regions, complexes }));
  await pullToRefresh();
}

async function openFromMore(...texts) {
  await openTab('더보기');
  await navigateByText(...texts);
}

describe('a favourite', () => {
  test('follows a rename', async () => {
    await refreshWith({ complexes: [createComplex({ name: '새이름', nameHash: 'ffffff' })] });

    await openFromMore('관심 단지', '새이름');

    expect(screen.getByLabelText('관심 단지')).toBeChecked();
  });

  test('follows a new dong code', async () => {
    const dongCode = '1162019900';
    await refreshWith({
      regions: recodeDong('봉천동', { code: dongCode }),
      complexes: [createComplex({ name: '푸른언덕', dongCode })],
    });

    await openFromMore('관심 단지');

    expect(screen.getByText('4억 8,000만')).toBeVisible();
  });

  test.each([
    ['complex', FIXTURE_REGIONS],
    ['dong', removeDong('봉천동')],
  ])('keeps its name, with a notice, when its %s is removed', async (subject, regions) => {
    await refreshWith({ regions });

    await openFromMore('관심 단지');

    expect(screen.getByText('푸른언덕')).toBeVisible();
    expect(screen.getByText('최신 데이터에서 찾을 수 없는 단지입니다')).toBeVisible();
  });
});

describe('a compared dong', () => {
  test('follows a new code and name', async () => {
    await refreshWith({
      regions: recodeDong('봉천동', { code: '1162019900', nameKo: '새봉천동' }),
    });

    await openTab('비교');

    expectRows('comparison-column', ['새봉천동', '송파구']);
  });

  test('keeps its column when it is removed', async () => {
    await refreshWith({ regions: removeDong('봉천동') });

    await openTab('비교');

    expectRows('comparison-column', ['찾을 수 없는 지역', '송파구']);
  });

  test('stays in a saved set when it is removed', async () => {
    await refreshWith({ regions: removeDong('봉천동') });

    await openFromMore('저장한 비교');

    expect(screen.getByText('찾을 수 없는 지역, 송파구')).toBeVisible();
  });
});

describe('a workplace', () => {
  test('follows a new code and name', async () => {
    await refreshWith({
      regions: recodeDong('역삼동', { code: '1168019900', nameKo: '새역삼동' }),
    });

    expect(await screen.findByText('내 직장 · 서울 강남구 새역삼동')).toBeVisible();
  });

  test('leads to Workplace Setup when it is removed', async () => {
    await refreshWith({ regions: removeDong('역삼동') });

    expect(
      await screen.findByText(/^행정구역이 바뀌어 저장한 직장을 찾을 수 없습니다/),
    ).toBeVisible();
  });
});
