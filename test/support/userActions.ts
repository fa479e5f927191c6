import {fireEvent, screen} from '@testing-library/react-native';

import {runAndSettle} from './runAndSettle';
import {getButton} from './screenQueries';
import {SYNC_FAULTS} from './syncFaults';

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
