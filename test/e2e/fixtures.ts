import {test as baseTest, expect} from '@playwright/test';

import {HUB_PROXY_PATH, SESSION_PATH} from '../../dev/session/serverPaths';
import {PreviewDriver} from './PreviewDriver';

/** The next simulated sample is saved at 09:35, which is later than any test's timeout. */
const START_TIME = '2027-01-09T09:31:00+01:00';

function isExpectedError(message) {
  // react-native-circular-progress sets an SVG attribute that React DOM spells differently.
  const isAttributeWarning = message.text().includes('transform-origin');

  // Chromium logs each 4xx and 5xx reply, which the hub's failure modes send on purpose.
  const isHubReply = message.location().url.includes(HUB_PROXY_PATH);

  return isAttributeWarning || isHubReply;
}

/** `preview` is a fresh install and an empty hub. A console error or a request to another host fails the test. */
export const test = baseTest.extend({
  preview: async ({page, baseURL}, use) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !isExpectedError(message)) {
        errors.push(message.text());
      }
    });

    const requestedHosts = new Set();
    const recordHost = connection =>
      requestedHosts.add(new URL(connection.url()).host);
    page.on('request', recordHost);
    page.on('websocket', recordHost);

    await page.request.post(SESSION_PATH, {params: {time: START_TIME}});
    await page.goto('/');
    await use(new PreviewDriver(page));

    expect(errors).toEqual([]);
    expect([...requestedHosts]).toEqual([new URL(baseURL).host]);
  },
});

/** Lets a test skip a timeout or a retry delay with `page.clock.fastForward`. */
export const testWithClock = test.extend({
  page: async ({page}, use) => {
    await page.clock.install();
    await use(page);
  },
});

export {expect};
