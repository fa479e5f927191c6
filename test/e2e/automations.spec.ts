import {expect, test} from './fixtures';

test('a heart rate sample reaches a widget and fires a Flow', async ({
  preview,
}) => {
  await preview.completeSetup('Heart alerts');

  await preview.addSample('Heart rate', 151);

  await expect(
    preview.getFrame('Overview widget').getByText('151'),
  ).toBeVisible();
  await expect(preview.getCard('Fired Flows').getByRole('listitem')).toHaveText(
    [/Heart rate above 120.*151 bpm/],
  );
});

test('each automation button fires its Flow', async ({preview}) => {
  await preview.completeSetup('Wake-up', 'Fitness', 'Heart alerts');

  await preview.pressPanelButton('Raise heart rate');
  await preview.pressPanelButton('Finish a run');
  await preview.pressPanelButton('Close all rings');
  await preview.pressPanelButton('Wake up');

  await expect(preview.getCard('Fired Flows').getByRole('listitem')).toHaveText(
    [
      /^Woke up/,
      /^All rings closed/,
      /^Workout ended/,
      /^Heart rate above 120/,
    ],
  );
});
