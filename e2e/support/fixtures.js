import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';
import { DATA_KIND } from './environment';

const ANIMATION_DURATION_MS = 600;
const SAFE_AREA_BY_WIDTH = { 320: { top: 20, bottom: 0 }, 390: { top: 47, bottom: 34 } };

export const test = baseTest.extend({
  /** Also fails the test on an uncaught exception in the page. */
  app: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new AppPage(page));
    expect(pageErrors).toEqual([]);
  },

  captureScreen: async ({ context, page, viewport }, provide) => {
    const session = await context.newCDPSession(page);
    const insets = SAFE_AREA_BY_WIDTH[viewport.width];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${DATA_KIND}/${viewport.width}/${name}.png` });
    });
  },
});

export { expect };
