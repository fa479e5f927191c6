import '@shopify/flash-list/jestSetup';

import {render} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';

import {App} from '../../src/App';
import {createFakeServices} from '../fakes/createFakeServices';
import {runAndSettle} from './runAndSettle';
import {launchApp, launchConnectedApp} from './testApp';

// Only Metro and Vite can compile it.
jest.mock('../../src/themes/global.css', () => ({}));

const WINDOW = {width: 393, height: 852, scale: 3, fontScale: 1};
const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: WINDOW.width, height: WINDOW.height},
  insets: {top: 59, bottom: 34, left: 0, right: 0},
};

/** Mounts an app that `launchApp` or `launchConnectedApp` has started. */
export async function mountApp(app) {
  const {store, ...services} = app;
  Dimensions.set({window: WINDOW, screen: WINDOW});
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

  render(
    <App
      runtime={{store, services}}
      initialSafeAreaMetrics={SAFE_AREA_METRICS}
    />,
  );
  await runAndSettle();
  return app;
}

export async function renderApp(services = createFakeServices()) {
  return mountApp(await launchApp(services));
}

/** Renders Home after setup with `typeIds` and the first sync. */
export async function renderConnectedApp(
  typeIds = ['heartRate'],
  services = createFakeServices(),
) {
  return mountApp(await launchConnectedApp(typeIds, services));
}

/** Renders Home after a first sync of `samplesByTypeId`, whose keys are the shared types. */
export function renderAppWithSamples(
  samplesByTypeId,
  services = createFakeServices(),
) {
  for (const [typeId, samples] of Object.entries(samplesByTypeId)) {
    for (const sample of samples) {
      services.healthSource.addSample(typeId, sample);
    }
  }
  return renderConnectedApp(Object.keys(samplesByTypeId), services);
}
