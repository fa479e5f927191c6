import {Linking} from 'react-native';
import {nativeSystemLinks} from '../../src/native/nativeSystemLinks';

it("opens the app's page in Settings", async () => {
  await nativeSystemLinks.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the Health app', async () => {
  await nativeSystemLinks.openHealthApp();

  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
