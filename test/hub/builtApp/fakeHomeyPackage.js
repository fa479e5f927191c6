// Stands in for the `homey` package, whose runtime exists only on a hub. Like the real one, it refuses
// capabilities and settings that the manifest does not declare.

const assert = require('node:assert/strict');

class SimpleClass {
  constructor(homey) {
    this.homey = homey;
  }

  error(...parts) {
    this.homey.loggedErrors.push(parts.join(' '));
  }
}

class App extends SimpleClass {
  id = this.homey.manifest.id;
}

class Driver extends SimpleClass {
  devices = [];

  async ready() {}

  getDevices() {
    return this.devices;
  }
}

class Device extends SimpleClass {
  driverManifest = this.homey.manifest.drivers[0];
  store = {};
  capabilityListeners = {};
  capabilities = new Map(
    this.driverManifest.capabilities.map(id => [id, null]),
  );
  settings = Object.fromEntries(
    this.driverManifest.settings
      .flatMap(group => group.children)
      .map(({id, value}) => [id, value]),
  );

  ready = async () => {};
  getData = () => ({id: 'device-1'});
  getName = () => 'My iPhone';
  getStoreValue = key => this.store[key] ?? null;
  hasCapability = id => this.capabilities.has(id);
  getCapabilityValue = id => this.capabilities.get(id);
  removeCapability = async id => this.capabilities.delete(id);
  setWarning = async () => {};

  async setStoreValue(key, value) {
    this.store[key] = value;
  }

  getSetting(id) {
    assert.ok(id in this.settings, `Undeclared setting ${id}`);
    return this.settings[id];
  }

  async setSettings(settings) {
    Object.assign(this.settings, settings);
  }

  async addCapability(id) {
    assert.ok(
      this.homey.manifest.capabilities[id],
      `Undeclared capability ${id}`,
    );
    this.capabilities.set(id, null);
  }

  async setCapabilityValue(id, value) {
    const {type} = this.homey.manifest.capabilities[id];
    assert.ok(value === null || typeof value === type, `${id} is a ${type}`);
    this.capabilities.set(id, value);
  }

  registerCapabilityListener(id, listener) {
    this.capabilityListeners[id] = listener;
  }
}

const env = {WEBHOOK_ID: 'webhook-id', WEBHOOK_SECRET: 'webhook-secret'};

module.exports = {App, Device, Driver, env};
