import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createFakeApiClient } from '../../dev/fakeApiClient';
import { createFixtureDatasets } from '../../dev/fixtureDatasets';
import App from '../../src/App';
import { DEFAULT_RECORDS } from '../../src/services/recordSchemas';
import { writeRecord } from '../../src/services/recordStorage';
import { createAnalyticsRecorder, createMemoryFileStore, FakeMapRenderer } from './fakes';
import { createProfile, TIMESTAMP } from './records';

export const createServices = (datasets = createFixtureDatasets()) => ({
  apiClient: createFakeApiClient(datasets),
  analytics: createAnalyticsRecorder(),
  fileStore: createMemoryFileStore(),
  shareText: jest.fn(),
  MapRenderer: FakeMapRenderer,
});

// Lists and the tab view update their state on timers of up to this delay.
const RENDER_TIMER_DELAY_MS = 50;

const runPendingTasks = (delayMs) =>
  act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));

export async function waitUntilLoaded() {
  await runPendingTasks();
  await waitFor(() => expect(screen.queryAllByLabelText('불러오는 중').length).toBe(0));
  await runPendingTasks(RENDER_TIMER_DELAY_MS);
}

export async function launchApp(services = createServices()) {
  render(<App services={services} />);
  await runPendingTasks();
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
  await waitUntilLoaded();
}

/** Stores the records of a user who has accepted the disclaimer and works in 역삼동. */
export async function storeRecords({ settings, ...otherRecords } = {}) {
  const records = {
    workplace: createProfile('역삼동'),
    settings: { ...DEFAULT_RECORDS.settings, disclaimerAcceptedAt: TIMESTAMP, ...settings },
    ...otherRecords,
  };
  await Promise.all(Object.entries(records).map(([name, value]) => writeRecord(name, value)));
}

export async function launchAtHome(records, services = createServices()) {
  await storeRecords(records);
  await launchApp(services);
  await waitUntilLoaded();
  return services;
}

async function pressElement(element) {
  fireEvent.press(element);
  await runPendingTasks();
}

export const pressText = async (text) => pressElement(await screen.findByText(text));

export const pressLabel = async (label) => pressElement(await screen.findByLabelText(label));

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await runPendingTasks();
}

export async function openTab(title) {
  await pressLabel(new RegExp(`^${title}(,|$)`));
  await waitUntilLoaded();
}

/** Presses each of `texts` in turn and waits for the screen that it opens. */
export async function navigateByText(...texts) {
  for (const text of texts) {
    await pressText(text);
    await waitUntilLoaded();
  }
}

export async function pullToRefresh() {
  const list = screen.getByTestId('home-list', { includeHiddenElements: true });
  await act(() => list.props.refreshControl.props.onRefresh());
  await waitUntilLoaded();
}

/** Asserts the number and order of the rows with `testId`, each by a part of its text. */
export function expectRows(testId, expectedTexts) {
  const rows = screen.queryAllByTestId(testId);
  expect(rows.length).toBe(expectedTexts.length);
  rows.forEach((row, index) =>
    expect(row).toHaveTextContent(expectedTexts[index], { exact: false }),
  );
}
