import {
  GET_PAIRING_STATE_EVENT,
  PAIRING_STATE_EVENT,
  type PairingState,
} from '../../lib/pairing/PairingState';
import {createElement, showContent} from '../common/elements';
import {renderButton, renderIntro} from './components';
import {renderConnection} from './renderConnection';
import {renderNameForm} from './renderNameForm';

function renderLoadFailure(): HTMLElement {
  return createElement(
    'div',
    'stack',
    renderIntro('pairing.loadFailed', 'pairing.loadRemedy'),
    renderButton('primary', 'pairing.retry', () => void loadState()),
  );
}

function renderState(state: PairingState): HTMLElement {
  if (!state.syncUrls) {
    return renderNameForm(state.deviceId);
  }

  return state.syncUrls.length > 0
    ? renderConnection(state.syncUrls, state.isPhoneConnected)
    : renderLoadFailure();
}

function showState(state: PairingState): void {
  showContent(state.locale, renderState(state));
}

async function loadState(): Promise<void> {
  try {
    showState(await Homey.emit(GET_PAIRING_STATE_EVENT));
  } catch (error) {
    console.warn('Failed to load the pairing state', error);
    showContent(null, renderLoadFailure());
  }
}

Homey.on(PAIRING_STATE_EVENT, showState);
void loadState();
