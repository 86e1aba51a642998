import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import isEqual from 'lodash/isEqual';

import { openTab, pressText, waitUntilLoaded } from './app';

export const getMapFeatures = (sourceId) =>
  screen.getByTestId('map').props.overlay.sources[sourceId].data.features;

async function waitUntilMapIsLoaded() {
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

export function pressMapRegion(regionCode) {
  const isRegion = ({ properties }) => properties.regionCode === regionCode;
  return fireMapEvent('press', getMapFeatures('density').find(isRegion));
}

export function pressMapMarker(complex) {
  const isMarker = ({ geometry }) => isEqual(geometry.coordinates, [complex.lng, complex.lat]);
  return fireMapEvent('press', getMapFeatures('complexes').find(isMarker));
}
