import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressText, waitUntilLoaded } from './app';

export const getMapFeatures = (sourceId) =>
  screen.getByTestId('map').props.overlay.sources[sourceId].data.features;

export async function waitUntilMapIsLoaded() {
  await waitFor(() => expect(screen.queryAllByText('지도 데이터를 불러오는 중').length).toBe(0));
}

export async function openMapLayer(layerName) {
  await openTab('지도');
  await pressText(layerName);
  await waitUntilMapIsLoaded();
}

export async function fireMapEvent(eventName, argument) {
  fireEvent(screen.getByTestId('map'), eventName, argument);
  await waitUntilLoaded();
  await waitUntilMapIsLoaded();
}

/** Presses the feature of `sourceId` that has `propertyValue` among its properties. */
export function pressMapFeature(sourceId, propertyValue) {
  const hasValue = ({ properties }) => Object.values(properties).includes(propertyValue);
  return fireMapEvent('press', getMapFeatures(sourceId).find(hasValue));
}
