import {expect, test} from './fixtures';

test('a sync that failed offline runs again when the network returns', async ({
  preview,
}) => {
  await preview.completeSetup('Wake-up');
  await preview.addSample('Steps', 500);
  await preview.setPanelSwitch('Airplane mode', true);
  await preview.pressPhoneButtons('Sync now');
  await expect(preview.getPhoneButton(/^iPhone offline/)).toBeVisible();

  await preview.setPanelSwitch('Airplane mode', false);

  await expect(preview.getPhoneText('1,840')).toBeVisible();
});

test('a background sync is skipped while locked and catches up after the unlock', async ({
  preview,
}) => {
  await preview.completeSetup('Wake-up');
  await preview.addSample('Steps', 500);
  await preview.setPanelSwitch('Health data locked', true);
  await preview.pressPanelButton('Run a background sync');

  await preview.setPanelSwitch('Health data locked', false);
  await preview.pressPanelButton('Run a background sync');

  await preview.pressPhoneButtons('History');
  await expect(
    preview.getPhoneButton(/^Skipped.*iPhone was locked/),
  ).toBeVisible();
  await expect(preview.getPhoneButton(/^OK, 1 value/)).toBeVisible();
});

test('a denied type shows no data until access is granted', async ({
  preview,
}) => {
  await preview.completeSetup('Wake-up');
  await preview.setPanelSwitch('Steps', false);

  // Health hides a denial, so the app notices it at the next day's full sync.
  await preview.pressPanelButton('Wake up');
  await expect(preview.getPhoneText('No data or no access')).toBeVisible();

  await preview.setPanelSwitch('Steps', true);
  await preview.pressPhoneButtons('Sync now');

  await expect(preview.getPhoneText('No data or no access')).toBeHidden();
});
