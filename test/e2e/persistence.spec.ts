import {expect, test} from './fixtures';

test('after a reload, a sync sends exactly what was not sent before', async ({
  page,
  preview,
}) => {
  await preview.completeSetup('Wake-up');
  await preview.addSample('Steps', 500);

  await page.reload();
  await preview.pressPhoneButtons('Sync now');

  await expect(preview.getPhoneText('1,840')).toBeVisible();
  const bodies = await preview.fetchRequestBodies();
  expect(bodies.slice(2)).toEqual([
    {
      version: 1,
      sentAt: expect.any(String),
      values: [expect.objectContaining({type: 'stepCount', value: 1840})],
    },
  ]);
});

test('Disconnect erases the URL and the history', async ({preview}) => {
  await preview.completeSetup('Wake-up');

  await preview.pressPhoneButtons('Settings', 'Disconnect');
  await preview.phone
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Disconnect'})
    .click();

  await expect(preview.getPhoneButton('Start setup')).toBeVisible();
  await expect.poll(() => preview.readStoredItem('keychain')).toBe('null');
  await expect
    .poll(() => preview.readStoredItem('appStorage'))
    .not.toContain('stepCount');
});

test('Reset gives a fresh install and an empty hub', async ({preview}) => {
  await preview.completeSetup('Wake-up');

  await preview.pressPanelButton('Reset');

  await expect(preview.getPhoneButton('Start setup')).toBeVisible();
  expect(await preview.fetchRequestBodies()).toEqual([]);
});
