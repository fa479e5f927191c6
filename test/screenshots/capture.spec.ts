import {expect, test, type Page} from '@playwright/test';

import {findClippedTexts, findDividedWords} from './findLayoutDefects';
import {SCENARIOS} from './scenarios';
import {ScenarioUser} from './ScenarioUser';

const {
  SCREENSHOT_SIZE: size = '393x852',
  SCREENSHOT_LANGUAGE: language = 'en-GB',
  SCREENSHOT_TEXT_SCALE: textScale = '1',
} = process.env;

const [width, height] = size.split('x').map(Number);
const outputDirectory = `screenshots/${language}-${size}-text${textScale}`;

/** react-native-circular-progress passes this SVG attribute in a spelling that React DOM reports. */
const LIBRARY_ERROR = 'transform-origin';

/** Scrolls the visible list by most of its height. Returns false if it was at its end. */
function scrollDown(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    const list = [...document.querySelectorAll('div')].findLast(
      element =>
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden="true"]'),
    );
    const previousScrollTop = list.scrollTop;
    list.scrollTop += list.clientHeight * 0.85;

    return list.scrollTop > previousScrollTop;
  });
}

async function captureAndCheckScreen(
  page: Page,
  fileName: string,
): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(resolve =>
        requestIdleCallback(resolve, {timeout: 500}),
      );
      await document.fonts.ready;
    });
    await page.screenshot({
      path: `${outputDirectory}/${colorScheme}/${fileName}.png`,
      animations: 'disabled',
    });
  }

  const texts = page.locator('div[dir]:visible');
  expect.soft(await texts.evaluateAll(findClippedTexts)).toEqual([]);
  // In large text a single word can be wider than the screen.
  if (textScale === '1') {
    expect.soft(await texts.evaluateAll(findDividedWords)).toEqual([]);
  }
}

test.use({
  viewport: {width, height},
  contextOptions: {reducedMotion: 'reduce'},
});

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(name, async ({page}) => {
    const {act, pageCount = 1, expectedError = LIBRARY_ERROR} = scenario;
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });

    await page.goto(
      `/test/screenshots/?${new URLSearchParams({scenario: name, language, textScale})}`,
    );
    await page.locator('.system-bars').waitFor();
    await act?.(new ScenarioUser(page, language));

    await captureAndCheckScreen(page, name);
    for (
      let pageNumber = 2;
      pageNumber <= pageCount && (await scrollDown(page));
      pageNumber++
    ) {
      await captureAndCheckScreen(page, `${name}.page${pageNumber}`);
    }

    expect(errors.filter(error => !error.includes(expectedError))).toEqual([]);
  });
}
