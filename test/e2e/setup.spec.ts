import {expect, test} from './fixtures';

test('setup ends with the chosen values on the hub', async ({preview}) => {
  await preview.completeSetup('Wake-up');

  expect(await preview.fetchRequestBodies()).toMatchObject([
    {type: 'ping'},
    {
      version: 1,
      values: expect.arrayContaining([
        {
          type: 'stepCount',
          value: 1340,
          unit: 'count',
          start: '2027-01-09T00:00:00+01:00',
          end: '2027-01-09T09:30:00+01:00',
        },
      ]),
      sleep: {nightDate: '2027-01-09', asleepMinutes: 449},
    },
  ]);
  await expect(preview.getPhoneText('1,340')).toBeVisible();
});

async function submitFirstUrl(preview, url) {
  await preview.pressPhoneButtons('Start setup');
  await preview.phone.getByRole('textbox', {name: 'Sync URL'}).fill(url);
  await preview.pressPhoneButtons('Connect');
}

for (const {url, expectedError} of [
  {url: 'http://hub.test/sync', expectedError: 'The sync URL must use HTTPS'},
  {
    url: 'https://hub.test/sync/wrong-token',
    expectedError: 'URL not recognised',
  },
  {url: 'https://other-hub.test/sync', expectedError: 'Hub unreachable'},
]) {
  test(`Connect reports "${expectedError}"`, async ({preview}) => {
    await submitFirstUrl(preview, url);

    await expect(preview.getPhoneText(expectedError)).toBeVisible();
  });
}

test('Connect accepts a corrected URL', async ({preview}) => {
  await submitFirstUrl(preview, 'https://hub.test/sync/wrong-token');
  await expect(preview.getPhoneText('URL not recognised')).toBeVisible();

  await preview.pressPhoneButtons('Paste from clipboard', 'Connect');

  await expect(preview.getPhoneText('Choose at least one type')).toBeVisible();
});
