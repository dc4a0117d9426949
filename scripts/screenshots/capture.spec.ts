import { expect, test } from '@playwright/test';
import { createDriver } from './createDriver';
import { SCREEN_STATES } from './screenStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_MS = 600;

/** Three widths, each with both appearances, both font steps and all languages; then a phone held sideways. */
const VARIANTS = [
  { width: 390, height: 844, language: 'en', appearance: 'light', fontStep: 2 },
  { width: 390, height: 844, language: 'zh-Hans', appearance: 'dark', fontStep: 2 },
  { width: 390, height: 844, language: 'zh-Hant', appearance: 'light', fontStep: 5 },
  { width: 320, height: 568, language: 'en', appearance: 'dark', fontStep: 5 },
  { width: 320, height: 568, language: 'zh-Hans', appearance: 'light', fontStep: 5 },
  { width: 320, height: 568, language: 'zh-Hant', appearance: 'light', fontStep: 2 },
  { width: 1180, height: 820, language: 'en', appearance: 'light', fontStep: 2 },
  { width: 1180, height: 820, language: 'zh-Hans', appearance: 'light', fontStep: 5 },
  { width: 1180, height: 820, language: 'zh-Hant', appearance: 'dark', fontStep: 2 },
  { width: 667, height: 375, language: 'en', appearance: 'light', fontStep: 2 },
] as const;

for (const { width, height, language, appearance, fontStep } of VARIANTS) {
  const variantName = `${width}-${language}-${appearance}-${fontStep}`;

  test.describe(variantName, () => {
    test.use({
      viewport: { width, height },
      locale: language,
      colorScheme: appearance,
      deviceScaleFactor: 2,
    });

    for (const { name, query = '', presses = [], prepare } of SCREEN_STATES) {
      test(name, async ({ page }) => {
        const driver = createDriver(page, language);
        await page.clock.setSystemTime('2027-01-08T10:00:00+08:00');
        await page.goto(
          `/?language=${language}&appearance=${appearance}&fontStep=${fontStep}&${query}`,
        );
        await page.locator('main > *').first().waitFor();
        for (const key of presses) {
          await driver.pressControl(key);
        }
        await prepare?.(driver);
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png` });
        expect(await page.evaluate(findOverflowingText)).toEqual([]);
      });
    }
  });
}

/** Runs in the page. Returns text that crosses the window's sides outside a horizontal scroller. */
function findOverflowingText(): (string | null)[] {
  function isInHorizontalScroller(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }
  return [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *)')]
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
    })
    .map(element => element.textContent);
}
