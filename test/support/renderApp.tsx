import '@shopify/flash-list/jestSetup';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';

import {App} from '../../src/App';
import {createFakeServices} from '../fakes/createFakeServices';
import {flushPromises} from '../fakes/FakeClock';
import {SYNC_FAULTS} from './syncFaults';
import {launchApp, launchConnectedApp} from './testApp';

// Only Metro and Vite can compile it.
jest.mock('../../src/themes/global.css', () => ({}));

// Navigation, lists and toasts start timers of their own. `flushPromises` needs the real task queues.
jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask']});

/** Longer than a tab change or a list's layout, and shorter than a toast. */
const SETTLE_DURATION_MS = 200;

const WINDOW = {width: 393, height: 852, scale: 3, fontScale: 1};
const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: WINDOW.width, height: WINDOW.height},
  insets: {top: 59, bottom: 34, left: 0, right: 0},
};

/** Runs `operation`, and then everything that it starts and that does not wait for the app's clock. */
export async function runAndSettle(operation = () => {}) {
  await act(async () => {
    await operation();
    await flushPromises();
  });
  // Effects start when the first `act` ends, and can start promises of their own.
  await act(async () => {
    jest.advanceTimersByTime(SETTLE_DURATION_MS);
    await flushPromises();
  });
}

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

export function getButton(name) {
  return screen.getByRole('button', {name});
}

export function pressButton(name) {
  return runAndSettle(() => fireEvent.press(getButton(name)));
}

export function setSwitch(name, isOn) {
  return runAndSettle(() =>
    fireEvent(screen.getByRole('switch', {name}), 'valueChange', isOn),
  );
}

export function typeText(label, text) {
  return runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export function advanceTime(app, durationMs) {
  return runAndSettle(() => app.clock.advanceTime(durationMs));
}

/** Leaves the app and comes back, as happens with a system alert. */
export async function returnToApp(app) {
  await runAndSettle(() => app.appState.setActive(false));
  await runAndSettle(() => app.appState.setActive(true));
}

/** Pastes `url` on the Connect screen and submits it. */
export async function submitUrl(app, url) {
  app.clipboard.text = url;
  await pressButton('Paste from clipboard');
  await pressButton('Connect');
}

/** Presses Sync now on Home with the fault of `errorCode`, and waits for the retries. */
export async function failSync(app, errorCode) {
  await runAndSettle(() => SYNC_FAULTS[errorCode](app));
  await pressButton('Sync now');
  await advanceTime(app, 10_000);
}

/** Returns the first heading of the visible screen. */
export function getScreenTitle() {
  return screen.getAllByRole('heading')[0].props.children;
}

/** Returns the value of a style `property` on `element` or on its nearest ancestor that sets it. */
export function getInheritedStyle(element, property) {
  return (
    element.props.style?.[property] ??
    getInheritedStyle(element.parent, property)
  );
}
