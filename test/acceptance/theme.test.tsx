import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';

import {installNativeStyles} from '../support/installNativeStyles';
import {renderConnectedApp} from '../support/renderApp';
import {runAndSettle} from '../support/runAndSettle';
import {getInheritedStyle} from '../support/screenQueries';

installNativeStyles();

it('12. theme: follows the device into dark mode', async () => {
  const app = await renderConnectedApp();
  const hubName = screen.getByText('Your Homey');
  expect(hubName).toHaveStyle({color: '#111418'});

  await runAndSettle(() => app.appearance.setDeviceColorScheme('dark'));

  expect(hubName).toHaveStyle({color: '#FFFFFF'});
  expect(getInheritedStyle(hubName, 'backgroundColor')).toBe('#252525');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});
