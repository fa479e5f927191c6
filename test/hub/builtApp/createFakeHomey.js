const {EventEmitter} = require('node:events');

class FakeCard {
  runListener = null;
  autocompleteNames = [];
  argumentValues = [];
  triggerCalls = [];

  registerRunListener(listener) {
    this.runListener = listener;
  }

  registerArgumentAutocompleteListener(name) {
    this.autocompleteNames.push(name);
  }

  async getArgumentValues(device) {
    if (!device) {
      throw new Error('getArgumentValues needs the device argument');
    }
    return this.argumentValues;
  }

  async trigger(device, tokens, state) {
    this.triggerCalls.push({device, tokens, state});
  }
}

class FakeWidget {
  autocompleteIds = [];

  registerSettingAutocompleteListener(id) {
    this.autocompleteIds.push(id);
  }
}

/** Creates a getter that, like Homey's, throws for an id that is not among `definitions`. */
function createGetter(definitions, FakeClass) {
  const instances = new Map(definitions.map(({id}) => [id, new FakeClass()]));

  return id => {
    if (!instances.has(id)) {
      throw new Error(`The manifest does not declare id "${id}"`);
    }
    return instances.get(id);
  };
}

/** Creates the object that the SDK's classes have as `this.homey`. */
function createFakeHomey(manifest, platform) {
  const {triggers, conditions, actions} = manifest.flow;
  const webhook = new EventEmitter();

  const proManagers = {
    api: {realtime: async () => {}},
    dashboards: {
      getWidget: createGetter(Object.values(manifest.widgets), FakeWidget),
    },
  };

  return {
    ...(platform === 'local' ? proManagers : {}),
    manifest,
    platform,
    webhook,
    loggedErrors: [],
    __: key => key,
    i18n: {getLanguage: () => 'en'},
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout,
    cloud: {
      getHomeyId: async () => 'homey-id',
      getLocalAddress: async () => '192.168.1.100:80',
      createWebhook: async () => webhook,
    },
    flow: {
      getDeviceTriggerCard: createGetter(triggers, FakeCard),
      getConditionCard: createGetter(conditions, FakeCard),
      getActionCard: createGetter(actions, FakeCard),
    },
  };
}

module.exports = {createFakeHomey};
