import type {SyncUrl} from '../../lib/device/SyncUrl';
import {createElement, createIcon} from '../common/elements';
import {renderButton, renderIntro, renderNotice} from './components';
import {renderUrlCard} from './renderUrlCard';

function renderStatus(isPhoneConnected: boolean): HTMLElement {
  const status = createElement(
    'p',
    isPhoneConnected ? 'status connected' : 'status',
    createIcon(isPhoneConnected ? 'check' : 'loader-circle'),
    Homey.__(isPhoneConnected ? 'pairing.connected' : 'pairing.waiting'),
  );

  status.setAttribute('role', 'status');
  return status;
}

export function renderConnection(
  syncUrls: readonly SyncUrl[],
  isPhoneConnected: boolean,
): HTMLElement {
  return createElement(
    'div',
    'stack',
    renderIntro(
      'pairing.connectTitle',
      isPhoneConnected ? 'pairing.connectedIntro' : 'pairing.connectIntro',
    ),
    renderStatus(isPhoneConnected),
    ...syncUrls.map(renderUrlCard),
    renderNotice('key-round', 'pairing.secretNotice'),
    renderButton('primary', 'pairing.done', () => Homey.done()),
  );
}
