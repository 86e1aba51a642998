import { expect } from '@playwright/test';
import minBy from 'lodash/minBy';
import { PNG } from 'pngjs';

// The part of the screen between the layer selector and the bottom panel.
const UNCOVERED_HEIGHT_RANGE = [0.3, 0.6];

/** Zooms in on the centre of the map. */
export async function zoomMapIn(app, levelCount) {
  for (let level = 0; level < levelCount; level++) {
    await app.getByTestId('map').locator('canvas').press('+');
    await app.waitUntilMapIsIdle();
  }
}

/** Markers are drawn on a canvas, so they are found as the blue pixels of a screenshot. */
async function findMarkerNearCentre(page) {
  const { width, height, data } = PNG.sync.read(await page.screenshot({ scale: 'css' }));
  const [top, bottom] = UNCOVERED_HEIGHT_RANGE.map((fraction) => Math.round(height * fraction));
  const bluePixels = [];
  for (let index = top * width; index < bottom * width; index++) {
    const [red, , blue] = data.subarray(index * 4);
    if (blue - red > 70) bluePixels.push({ x: index % width, y: Math.floor(index / width) });
  }
  return minBy(bluePixels, ({ x, y }) => Math.hypot(x - width / 2, y - (top + bottom) / 2));
}

/** Presses clusters, each of which zooms in, until a press reaches a single complex. */
export async function pressClustersUntilSheetOpens(app) {
  await app.waitUntilMapIsIdle();
  await expect(async () => {
    const { x, y } = await findMarkerNearCentre(app.page);
    await app.page.mouse.click(x, y);
    await app.waitUntilMapIsIdle();
    expect(await app.getControl('button', '단지 정보 보기').count()).toBe(1);
  }).toPass({ intervals: [0], timeout: 90_000 });
}
