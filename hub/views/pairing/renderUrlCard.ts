import type {SyncUrl} from '../../lib/device/SyncUrl';
import {createElement, createIcon, createIconTile} from '../common/elements';
import {renderButton} from './components';

const COPY_FEEDBACK_DURATION_MS = 3000;

const URL_ICONS = {remoteUrl: 'globe', directUrl: 'wifi'} as const;

/** A pairing view has no permission for the Clipboard API. After a failure the text stays selected. */
function copyText(element: HTMLElement): boolean {
  window.getSelection()?.selectAllChildren(element);

  const isCopied = document.execCommand('copy');
  if (isCopied) {
    window.getSelection()?.removeAllRanges();
  }
  return isCopied;
}

function renderCopyButton(urlText: HTMLElement): HTMLElement {
  const button = renderButton('secondary', 'pairing.copy', () => {
    if (copyText(urlText)) {
      button.replaceChildren(createIcon('check'), Homey.__('pairing.copied'));
      setTimeout(showCopyLabel, COPY_FEEDBACK_DURATION_MS);
    } else {
      button.replaceChildren(Homey.__('pairing.copyFailed'));
    }
  });

  function showCopyLabel(): void {
    button.replaceChildren(createIcon('copy'), Homey.__('pairing.copy'));
  }

  showCopyLabel();
  button.setAttribute('aria-live', 'polite');
  return button;
}

export function renderUrlCard({kind, url}: SyncUrl): HTMLElement {
  const urlText = createElement('p', 'url', url);
  urlText.dir = 'ltr';

  const description = createElement(
    'div',
    'fill',
    createElement('h2', '', Homey.__(`settings.${kind}.label`)),
    createElement('p', 'caption', Homey.__(`settings.${kind}.hint`)),
  );

  return createElement(
    'section',
    'card stack',
    createElement('div', 'row', createIconTile(URL_ICONS[kind]), description),
    urlText,
    renderCopyButton(urlText),
  );
}
