import {fireEvent, screen} from '@testing-library/react-native';

import {installNativeStyles} from '../support/installNativeStyles';
import {renderApp, renderConnectedApp} from '../support/renderApp';
import {runAndSettle} from '../support/runAndSettle';
import {getButton} from '../support/screenQueries';
import {pressButton} from '../support/userActions';

installNativeStyles();

it('gives text a bundled font, a line height in points and an alignment that iOS mirrors', async () => {
  await renderApp();

  expect(screen.getByText('Copy the private sync URL')).toHaveStyle({
    fontFamily: 'Rubik-Medium',
    fontSize: 16,
    lineHeight: 21,
    textAlign: 'left',
  });
});

it('gives a button its fill, radius and touch target', async () => {
  await renderApp();

  expect(getButton('Start setup')).toHaveStyle({
    backgroundColor: '#0074DB',
    borderRadius: 16,
    minHeight: 48,
  });
});

it('dims a button while it is pressed', async () => {
  await renderApp();

  fireEvent(getButton('Start setup'), 'pressIn');

  expect(getButton('Start setup').props.style.opacity).toBeCloseTo(0.6);
});

it('keeps a chosen theme when the device switches to dark mode', async () => {
  const app = await renderConnectedApp();
  await pressButton('Settings');
  await pressButton('Light');

  await runAndSettle(() => app.appearance.setDeviceColorScheme('dark'));

  expect(screen.getByText('Theme')).toHaveStyle({color: '#111418'});
});
