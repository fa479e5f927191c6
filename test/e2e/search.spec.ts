import {expect, test} from './fixtures';

test('a keystroke right after one that lengthens the list shows its own results', async ({
  preview,
  page,
}) => {
  await preview.pressPhoneButtons(
    'Start setup',
    'Paste from clipboard',
    'Connect',
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {rate: 3});

  // The delays vary the stage of rendering at which the second keystroke arrives.
  for (const delayMs of [0, 5, 10, 20, 40]) {
    await preview.phone.getByLabel('Search data types').fill('ez');
    await expect(preview.getPhoneText('Wheezing')).toBeVisible();

    await page.keyboard.press('Backspace', {delay: delayMs});
    await page.keyboard.press('x');

    await expect(preview.getPhoneText('Exercise time')).toBeVisible();
  }
});
