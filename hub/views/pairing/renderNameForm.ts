import type {TextKey} from '../../lib/text/Translate';
import {createElement} from '../common/elements';
import {renderIntro, renderNotice} from './components';

const MAX_NAME_LENGTH = 60;

/** Creates the device. The app then sends the next state, which replaces this form. */
export function renderNameForm(deviceId: string): HTMLElement {
  const errorText = createElement('p', 'error');
  errorText.id = 'name-error';
  errorText.setAttribute('role', 'alert');

  const input = createElement('input', '');
  input.maxLength = MAX_NAME_LENGTH;
  input.autocapitalize = 'words';
  input.setAttribute('aria-describedby', errorText.id);

  const submitButton = createElement(
    'button',
    'primary',
    Homey.__('pairing.addDevice'),
  );

  function showError(textKey: TextKey | null): void {
    errorText.textContent = textKey && Homey.__(textKey);
    input.setAttribute(
      'aria-invalid',
      String(textKey === 'pairing.nameMissing'),
    );
  }

  async function createDevice(): Promise<void> {
    const name = input.value.trim();
    if (!name) {
      showError('pairing.nameMissing');
      input.focus();
      return;
    }

    showError(null);
    submitButton.disabled = true;
    try {
      await Homey.createDevice({name, data: {id: deviceId}});
    } catch (error) {
      console.warn('Failed to create the device', error);
      showError('pairing.addFailed');
      submitButton.disabled = false;
    }
  }

  const form = createElement(
    'form',
    'stack',
    renderIntro('pairing.nameTitle', 'pairing.nameIntro'),
    createElement('label', '', Homey.__('pairing.nameLabel'), input),
    errorText,
    submitButton,
    renderNotice('users', 'pairing.visibilityNotice'),
    renderNotice('info', 'pairing.medicalNotice'),
  );

  input.addEventListener('input', () => showError(null));
  form.addEventListener('submit', event => {
    event.preventDefault();
    void createDevice();
  });

  return form;
}
