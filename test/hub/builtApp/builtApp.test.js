// Run by `npm run check` in hub/, after the Homey CLI has built the app. The CLI never loads the code.

const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {after, it} = require('node:test');
const {setImmediate: flushPromises} = require('node:timers/promises');

const {createFakeHomey} = require('./createFakeHomey');

// Outside the repository, a dependency that the build lacks cannot resolve from the root's node_modules.
const appDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pulsehaus-hub-'));
const getAppPath = relativePath => path.join(appDirectory, relativePath);
const loadModule = relativePath => require(getAppPath(relativePath));

fs.cpSync(path.join(__dirname, '../../../hub/.homeybuild'), appDirectory, {
  recursive: true,
});
fs.rmSync(getAppPath('node_modules/homey'), {recursive: true});
fs.cpSync(
  require.resolve('./fakeHomeyPackage'),
  getAppPath('node_modules/homey/index.js'),
);
after(() => fs.rmSync(appDirectory, {recursive: true}));

const manifest = loadModule('app.json');
const [driverManifest] = manifest.drivers;

async function startBuiltApp(platform = 'local') {
  const App = loadModule('app.js');
  const Driver = loadModule(`drivers/${driverManifest.id}/driver.js`);
  const Device = loadModule(`drivers/${driverManifest.id}/device.js`);

  const homey = createFakeHomey(manifest, platform);
  const driver = new Driver(homey);
  const device = new Device(homey);
  driver.devices.push(device);
  homey.app = new App(homey);
  homey.drivers = {getDriver: () => driver};

  await homey.app.onInit();
  await device.onInit();
  return {homey, driver, device};
}

async function postRequest({homey, device}, body) {
  const params = {token: device.store.syncToken};
  await loadModule('api.js').receiveSync({homey, params, body});
  await flushPromises();
}

function createWorkoutPayload() {
  const now = new Date().toISOString();
  const workout = {
    type: 'workout',
    value: 'running',
    unit: '',
    start: now,
    end: now,
    details: {durationMinutes: 31},
  };
  return {version: 1, sentAt: now, values: [workout]};
}

it('registers the listeners of every Flow card', async () => {
  const {flow} = (await startBuiltApp()).homey;
  const cardGetters = {
    triggers: flow.getDeviceTriggerCard,
    conditions: flow.getConditionCard,
    actions: flow.getActionCard,
  };

  for (const [kind, getCard] of Object.entries(cardGetters)) {
    for (const {id, args} of manifest.flow[kind]) {
      const expectedNames = args
        .filter(({type}) => type === 'autocomplete')
        .map(({name}) => name);

      assert.ok(getCard(id).runListener, id);
      assert.deepEqual(getCard(id).autocompleteNames, expectedNames);
    }
  }
});

it('registers a listener for every widget setting', async () => {
  const {dashboards} = (await startBuiltApp()).homey;

  for (const {id, settings} of Object.values(manifest.widgets)) {
    const expectedIds = settings.map(setting => setting.id);
    assert.deepEqual(dashboards.getWidget(id).autocompleteIds, expectedIds);
  }
});

it('registers a listener for every maintenance action', async () => {
  const {device} = await startBuiltApp();

  assert.deepEqual(
    Object.keys(device.capabilityListeners),
    Object.keys(driverManifest.capabilitiesOptions),
  );
});

it('exports a handler for every Web API route', () => {
  assert.deepEqual(
    Object.keys(loadModule('api.js')),
    Object.keys(manifest.api),
  );
});

it('answers every widget route', async () => {
  const {homey} = await startBuiltApp();

  for (const {id, api} of Object.values(manifest.widgets)) {
    for (const routeName of Object.keys(api)) {
      const handleRoute = loadModule(`widgets/${id}/api.js`)[routeName];
      const model = await handleRoute({homey, query: {}});

      assert.equal(model.deviceName, 'My iPhone');
    }
  }
});

it('contains every icon and view that the manifest names', () => {
  const relativePaths = [
    ...Object.values(manifest.capabilities).map(({icon}) => icon),
    ...Object.keys(manifest.widgets).map(
      id => `widgets/${id}/public/index.html`,
    ),
    ...['pair', 'repair'].flatMap(kind =>
      driverManifest[kind].map(
        ({id}) => `drivers/${driverManifest.id}/${kind}/${id}.html`,
      ),
    ),
  ];

  const missingPaths = relativePaths.filter(
    relativePath => !fs.existsSync(getAppPath(relativePath)),
  );

  assert.deepEqual(missingPaths, []);
});

it('contains no development package', () => {
  assert.deepEqual(fs.readdirSync(getAppPath('node_modules')), [
    'homey',
    'valibot',
  ]);
});

it("contains the phone app's version of valibot", () => {
  assert.equal(
    loadModule('node_modules/valibot/package.json').version,
    require('../../../package.json').dependencies.valibot,
  );
});

it('sets declared capabilities from a Web API request', async () => {
  const app = await startBuiltApp();

  await postRequest(app, createWorkoutPayload());

  assert.deepEqual(app.homey.loggedErrors, []);
  assert.equal(app.device.getCapabilityValue('health_workout'), 'Running');
});

it("passes a trigger's state to its run listener", async () => {
  const app = await startBuiltApp();
  const card = app.homey.flow.getDeviceTriggerCard('workout_ended');

  await postRequest(app, createWorkoutPayload());

  const [{device, state}] = card.triggerCalls;
  const argumentValues = {device, activity: {id: 'running'}};
  assert.equal(await card.runListener(argumentValues, state), true);
});

it("reads the arguments of a device's Flows", async () => {
  const {homey, device} = await startBuiltApp();
  const card = homey.flow.getDeviceTriggerCard('value_updated');
  card.argumentValues = [{metric: {id: 'bodyMass'}}];

  assert.deepEqual(await device.getFlowArgumentValues('value_updated'), [
    {metric: {id: 'bodyMass'}},
  ]);
});

it('receives a webhook message on Homey Cloud', async () => {
  const {homey, device} = await startBuiltApp('cloud');
  const {searchParams} = new URL(device.settings.remoteUrl);

  homey.webhook.emit('message', {
    query: Object.fromEntries(searchParams),
    body: createWorkoutPayload(),
  });
  await flushPromises();

  assert.equal(device.getCapabilityValue('health_workout'), 'Running');
});

it('reports a ping to the repair view', async () => {
  const app = await startBuiltApp();
  const sentStates = [];
  const session = {
    setHandler: () => session,
    emit: async (_event, state) => sentStates.push(state),
  };
  await app.driver.onRepair(session, app.device);

  await postRequest(app, {type: 'ping'});

  assert.equal(sentStates.at(-1).isPhoneConnected, true);
});
