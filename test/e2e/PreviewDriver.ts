import {expect} from '@playwright/test';

import {STAND_IN_PATH_PREFIX} from '../../dev/hub/standInApi';

/** Operates the phone and the control panel as a user does. */
export class PreviewDriver {
  readonly page;
  readonly phone;

  constructor(page) {
    this.page = page;
    this.phone = this.getFrame('iPhone');
  }

  getFrame(title) {
    return this.page.getByTitle(title, {exact: true}).contentFrame();
  }

  getCard(title) {
    return this.page.getByRole('region', {name: title});
  }

  getPhoneButton(name) {
    return this.phone.getByRole('button', {name, exact: true});
  }

  /** Screens that are not in front stay mounted. */
  getPhoneText(text) {
    return this.phone.getByText(text).filter({visible: true});
  }

  async pressPhoneButtons(...names) {
    for (const name of names) {
      await this.getPhoneButton(name).click();
    }
  }

  async pressPanelButton(name) {
    await this.page.getByRole('button', {name, exact: true}).click();
  }

  async setPanelSwitch(name, isOn) {
    await this.page.getByRole('switch', {name, exact: true}).setChecked(isOn);
  }

  async setHubMode(mode) {
    await this.pressPanelButton(mode);
    await expect(
      this.page.getByRole('button', {name: mode, pressed: true}),
    ).toBeVisible();
  }

  async addSample(typeName, value) {
    const card = this.getCard('Add a sample');
    await card.getByRole('combobox').selectOption({label: typeName});
    await card.getByRole('spinbutton').fill(String(value));
    await this.pressPanelButton('Add');
  }

  /** Goes from Welcome to Home, and waits for the first sync. */
  async completeSetup(...presetNames) {
    await this.pressPhoneButtons(
      'Start setup',
      'Paste from clipboard',
      'Connect',
      ...presetNames,
      'Continue',
    );
    await expect(this.getPhoneText(/^Last sync/)).toBeVisible();
  }

  /** Returns the bodies that the hub received, oldest first. */
  async fetchRequestBodies() {
    const response = await this.page.request.get(
      `${STAND_IN_PATH_PREFIX}/status`,
    );
    const {requests} = await response.json();
    return requests.map(request => request.body);
  }

  /** Returns one field of the phone's stored state as JSON text. */
  readStoredItem(name) {
    return this.page.evaluate(
      key => localStorage.getItem(key),
      `pulsehaus-preview.${name}`,
    );
  }
}
