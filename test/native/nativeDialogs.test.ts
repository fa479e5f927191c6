import {Alert} from 'react-native';
import {nativeDialogs} from '../../src/native/nativeDialogs';

const OPTIONS = {
  title: 'Disconnect?',
  message: 'This erases your settings.',
  confirmLabel: 'Disconnect',
  cancelLabel: 'Cancel',
};

const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();

it('shows an alert with a cancel and a destructive button', () => {
  nativeDialogs.confirmDestructiveAction(OPTIONS);

  expect(showAlert.mock.lastCall).toMatchObject([
    'Disconnect?',
    'This erases your settings.',
    [
      {text: 'Cancel', style: 'cancel'},
      {text: 'Disconnect', style: 'destructive'},
    ],
  ]);
});

it.each([
  {label: 'Disconnect', expected: true},
  {label: 'Cancel', expected: false},
])(
  'resolves $expected when the user presses $label',
  async ({label, expected}) => {
    const confirmation = nativeDialogs.confirmDestructiveAction(OPTIONS);
    const [, , buttons] = showAlert.mock.lastCall;

    buttons.find(button => button.text === label).onPress();

    await expect(confirmation).resolves.toBe(expected);
  },
);
