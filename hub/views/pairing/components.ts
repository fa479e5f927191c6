import type {TextKey} from '../../lib/text/Translate';
import {createElement, createIcon} from '../common/elements';
import type {ViewIconName} from '../common/ViewIconName';

export function renderIntro(titleKey: TextKey, textKey: TextKey): HTMLElement {
  return createElement(
    'div',
    'intro',
    createIcon('logo'),
    createElement('h1', '', Homey.__(titleKey)),
    createElement('p', '', Homey.__(textKey)),
  );
}

export function renderNotice(
  iconName: ViewIconName,
  textKey: TextKey,
): HTMLElement {
  return createElement(
    'p',
    'notice caption',
    createIcon(iconName),
    Homey.__(textKey),
  );
}

export function renderButton(
  variant: 'primary' | 'secondary',
  labelKey: TextKey,
  onClick: () => void,
): HTMLButtonElement {
  const button = createElement('button', variant, Homey.__(labelKey));
  button.type = 'button';
  button.addEventListener('click', onClick);
  return button;
}
