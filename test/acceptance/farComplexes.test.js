import { fireEvent, screen } from '@testing-library/react-native';

import { toPosition } from '../../src/domain/geoJson';
import { launchAtHome, waitUntilLoaded } from '../support/app';
import { getMapFeatures, openMapLayer } from '../support/map';
import { getComplex } from '../support/records';

test('10. at 2,000 m the layer has the complexes at 2,001 m and 5,200 m, not the one at 2,000 m', async () => {
  await launchAtHome();
  await openMapLayer('역에서 먼 단지');

  const slider = screen.getByTestId('far-threshold-slider', { includeHiddenElements: true });
  fireEvent(slider, 'slidingComplete', 2000);
  await waitUntilLoaded();

  expect(getMapFeatures('complexes').map(({ geometry }) => geometry.coordinates)).toEqual([
    toPosition(getComplex('다온빌')),
    toPosition(getComplex('산마루빌')),
  ]);
  expect(screen.getByText('역까지 직선 2.0 km 넘는 단지 2곳')).toBeVisible();
});
