import { LANGUAGE, localizePart } from './language';
import { expect } from './test';

// Each device starts in the theme that is already set: a theme change can be missed while the app
// re-renders after a resize.
const DEVICES = [
  {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    colorSchemes: ['light', 'dark'],
  },
  {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    colorSchemes: ['dark', 'light'],
  },
];
/** Lets layout, photo fades and animations finish. */
const SETTLE_MS = 500;

/**
 * Waits for `expectedText`, then saves screenshots/<name>-<width>-<theme>.png for each device.
 * Other languages are saved in screenshots/<language>/, in the light theme only.
 */
export async function captureScreen(page, name, expectedText) {
  await expect(
    page.getByText(localizePart(expectedText)).filter({ visible: true }).first(),
  ).toBeVisible();
  const isEnglish = LANGUAGE === 'en';
  const outputDirectory = isEnglish ? 'screenshots' : `screenshots/${LANGUAGE}`;
  const devTools = await page.context().newCDPSession(page);
  for (const { viewport, insets, colorSchemes } of DEVICES) {
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of isEnglish ? colorSchemes : ['light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `${outputDirectory}/${name}-${viewport.width}-${colorScheme}.png`,
      });
    }
  }
}
