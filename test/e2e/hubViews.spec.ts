import {expect, test} from './fixtures';

test("the pairing view confirms the phone's ping", async ({preview}) => {
  const pairingView = preview.getFrame('Pairing view');
  await preview.pressPanelButton('Pairing');
  await expect(pairingView.getByText('Waiting for the iPhone…')).toBeVisible();

  await preview.pressPhoneButtons(
    'Start setup',
    'Paste from clipboard',
    'Connect',
  );

  await expect(pairingView.getByText('iPhone connected')).toBeVisible();
});

test('a widget shows markup in a device name as text', async ({preview}) => {
  const name = '<b>Me</b> & co';
  await preview.page.request.post('/stand-in/views/pair/device', {
    data: {name, data: {id: 'second'}},
  });

  await preview.page.goto('/stand-in/views/overview/?device=second');

  await expect(preview.page.getByText(name, {exact: true})).toBeVisible();
});
