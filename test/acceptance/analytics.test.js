import {
  launchAtHome,
  navigateByText,
  openTab,
  pressLabel,
  pressText,
  typeText,
} from '../support/app';

async function triggerEveryEvent() {
  await pressLabel('직장 바꾸기');
  await navigateByText('저장');
  await pressLabel('관악구 비교');
  await openTab('비교');
  await pressLabel('비교 저장');
  await typeText('비교 이름', '후보');
  await pressText('저장');
  await openTab('더보기');
}

describe('11. analytics', () => {
  test('receives no event when statistics are disabled', async () => {
    const { analytics } = await launchAtHome({ settings: { analyticsEnabled: false } });

    await triggerEveryEvent();

    expect(analytics.events).toEqual([]);
  });

  test('receives the screen views and the two events when statistics are enabled', async () => {
    const { analytics } = await launchAtHome();

    await triggerEveryEvent();

    const createScreenView = (screen) => ({ name: 'screen_view', props: { screen } });
    expect(analytics.events).toEqual([
      createScreenView('Home'),
      createScreenView('WorkplaceSetup'),
      { name: 'workplace_set', props: { sigunguCode: '1168000000' } },
      createScreenView('Home'),
      createScreenView('Compare'),
      { name: 'compare_saved', props: {} },
      createScreenView('More'),
    ]);
  });
});
