import {HUB_PROXY_PATH} from '../../dev/session/serverPaths';
import {expect, test, testWithClock} from './fixtures';

const isHubRequest = request => request.url().includes(HUB_PROXY_PATH);

/** Leaves the phone on Home with 500 unsent steps, and the hub in `mode`. */
async function prepareFailure(preview, mode) {
  await preview.completeSetup('Wake-up');
  await preview.addSample('Steps', 500);
  await preview.setHubMode(mode);
}

test('after a 404, the banner leads to Connect and the new URL delivers the values', async ({
  preview,
}) => {
  await prepareFailure(preview, '404');
  await preview.pressPhoneButtons('Sync now', /^URL not recognised.*Fix$/);

  await preview.setHubMode('200');
  await preview.pressPhoneButtons('Paste from clipboard', 'Connect');

  await expect(preview.getPhoneText('1,840')).toBeVisible();
  await expect(preview.getPhoneText(/^Connected$/)).toBeVisible();
});

testWithClock(
  'after a 500 and its two retries, the next sync sends the same values',
  async ({page, preview}) => {
    await prepareFailure(preview, '500');
    const waitForReply = () =>
      page.waitForEvent('requestfinished', isHubRequest);

    await Promise.all([waitForReply(), preview.pressPhoneButtons('Sync now')]);
    await Promise.all([waitForReply(), page.clock.fastForward(2_000)]);
    await page.clock.fastForward(8_000);
    await expect(
      preview.getPhoneButton(/^Homey reported a problem.*Fix$/),
    ).toBeVisible();

    await preview.setHubMode('200');
    await preview.pressPhoneButtons('Sync now');

    await expect(preview.getPhoneText('1,840')).toBeVisible();
    const bodies = await preview.fetchRequestBodies();
    expect(bodies.slice(2).map(body => body.values[0].value)).toEqual([
      1840, 1840, 1840, 1840,
    ]);
  },
);

testWithClock(
  'a hub that hangs is unreachable until it answers again',
  async ({page, preview}) => {
    await prepareFailure(preview, 'hang');
    await preview.pressPhoneButtons('Sync now');
    await expect.poll(() => preview.fetchRequestBodies()).toHaveLength(3);
    await page.clock.fastForward(10_000);
    const banner = preview.getPhoneButton(/^Hub unreachable.*Fix$/);
    await expect(banner).toBeVisible();

    await preview.setHubMode('200');
    await preview.pressPhoneButtons('Sync now');

    await expect(preview.getPhoneText('1,840')).toBeVisible();
    await expect(banner).toBeHidden();
  },
);
