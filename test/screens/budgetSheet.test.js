import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { launchAtHome, navigateByText, pressLabel, pressText, typeText } from '../support/app';

const DEFAULT_SUMMARY = '매매 · 예산 제한 없음';
const addBackListenerSpy = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(async () => {
  await launchAtHome();
  await pressLabel(/^예산 설정/);
});

test('echoes an amount in 억', async () => {
  await typeText('최대 금액', '83250');

  expect(screen.getByText('8억 3,250만')).toBeVisible();
});

test('counts the complexes that match the edits on Apply', async () => {
  await typeText('최대 금액', '40000');

  expect(screen.getByText('적용 · 단지 2곳')).toBeVisible();
});

test('Apply stores a preset as the maximum', async () => {
  await navigateByText('5억', /^적용/);

  expect(await screen.findByText('매매 5억 이하')).toBeVisible();
});

test('remembers the price range of each deal type', async () => {
  await navigateByText('9억', '전세', '2억', /^적용/);
  await pressLabel(/^예산 설정, 전세 2억 이하/);

  await navigateByText('매매');

  expect(screen.getByLabelText('최대 금액')).toHaveDisplayValue('90,000');
});

test('초기화 restores the default', async () => {
  await navigateByText('5억', '초기화');

  expect(screen.getByLabelText('최대 금액')).toHaveDisplayValue('');
});

test('closing discards the edits', async () => {
  await pressText('5억');

  await pressLabel('닫기');

  expect(screen.getByText(DEFAULT_SUMMARY)).toBeVisible();
});

test("Android's back button closes the sheet", () => {
  const [, handleBackPress] = addBackListenerSpy.mock.lastCall;

  act(() => {
    handleBackPress();
  });

  expect(screen.queryByText('예산 설정')).not.toBeOnTheScreen();
});
