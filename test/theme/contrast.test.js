import { hex as computeContrast } from 'wcag-contrast';

import { CLUSTER_CLASSES } from '../../src/components/map/overlayLayers';
import { palette } from '../../src/theme';
import { SUBWAY_LINE_STYLES } from '../../src/theme/subwayLines';

const FILLS_BY_TEXT_COLOR = {
  body: ['page', 'track', 'tagFill', 'primaryTint'],
  secondary: ['card', 'page', 'track', 'primaryTint'],
  primary: ['card', 'page', 'primaryTint'],
  error: ['card', 'page', 'errorTint'],
  warningText: ['card', 'warningFill'],
  inverse: ['header', 'primary', 'error'],
  accent: ['header', 'headerRaised'],
  secondaryOnHeader: ['header', 'headerRaised'],
};

test.each([
  ...Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
    fills.map((fill) => [`${text} on ${fill}`, palette[text], palette[fill]]),
  ),
  ...Object.entries(SUBWAY_LINE_STYLES).map(([name, { textColor, fill }]) => [
    name,
    textColor,
    fill,
  ]),
  ...CLUSTER_CLASSES.map(({ minCount, textColor, color }) => [
    `cluster ${minCount}`,
    textColor,
    color,
  ]),
])('%s has a contrast of at least 4.5:1', (title, textColor, fillColor) => {
  expect(computeContrast(textColor, fillColor)).toBeGreaterThanOrEqual(4.5);
});
