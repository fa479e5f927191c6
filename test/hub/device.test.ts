import {PairingSession} from '../../hub/lib/pairing/PairingSession';
import {flushPromises} from '../fakes/FakeClock';
import {FakeDevice} from '../fakes/hub/FakeDevice';
import {createSteps} from './support/payloads';
import {startTestHub} from './support/TestHub';

const PING = {type: 'ping'};

let hub;

beforeEach(async () => {
  hub = await startTestHub();
});

describe('sync URLs', () => {
  it('hold a token of 192 bits', () => {
    expect(hub.getToken()).toMatch(/^[0-9a-f]{48}$/);
  });

  it("are in the device's settings", () => {
    const path = `/api/app/com.pulsehaus.hub/sync/${hub.getToken()}`;

    expect(hub.device.settings).toEqual({
      remoteUrl: `https://fake-homey-id.connect.athom.com${path}`,
      directUrl: `https://192-168-1-100.homey.homeylocal.com${path}`,
    });
  });

  it('survive a restart', async () => {
    const expected = {...hub.device.settings};

    await hub.restart();

    expect(hub.device.settings).toEqual(expected);
  });

  it('follow a new LAN address', async () => {
    hub.services.platform.localAddress = '10.0.0.7:4859';

    await hub.advanceClockTo('2027-01-01T00:10');

    expect(hub.device.settings.directUrl).toContain(
      'https://10-0-0-7.homey.homeylocal.com/',
    );
  });

  it('include the direct one while the Homey id is unavailable', async () => {
    jest
      .spyOn(hub.services, 'getHomeyId')
      .mockRejectedValue(new Error('Offline'));

    const {endpoint} = await hub.app.startDevice(
      new FakeDevice(hub.services.flow, 'second', 'Second person'),
    );

    expect(endpoint.getUrls()).toMatchObject([{kind: 'directUrl'}]);
  });

  it('omit a revoked one whose replacement is unavailable', async () => {
    jest.spyOn(hub.services, 'logError').mockImplementation();
    jest
      .spyOn(hub.services, 'getHomeyId')
      .mockRejectedValue(new Error('Offline'));
    const {endpoint} = hub.healthDevice;

    await endpoint.replaceToken();

    expect(endpoint.getUrls()).toMatchObject([{kind: 'directUrl'}]);
  });

  it('cannot be edited', () => {
    expect(() =>
      hub.healthDevice.endpoint.assertUrlsUnchanged(['remoteUrl']),
    ).toThrow('can be copied but not edited');
  });
});

describe('maintenance', () => {
  it('refuses the old token after replacing it', async () => {
    const oldToken = hub.getToken();

    await hub.healthDevice.endpoint.replaceToken();

    await expect(hub.postBody(PING, oldToken)).rejects.toThrow(
      'unknown_sync_token',
    );
  });

  it('shows a working URL after replacing the token', async () => {
    await hub.healthDevice.endpoint.replaceToken();

    const token = hub.device.settings.remoteUrl.split('/').at(-1);
    expect(await hub.postBody(PING, token)).toMatchObject({ok: true});
  });

  it('removes the health capabilities when erasing', async () => {
    await hub.sendValues('10:00', createSteps(6418, '09:31'));

    await hub.healthDevice.eraseHealthData();

    expect(Object.fromEntries(hub.device.capabilities)).toEqual({
      last_sync: null,
      'button.replace_token': null,
      'button.erase_data': null,
    });
  });

  it('leaves no value in the store when erasing', async () => {
    await hub.sendValues('10:00', createSteps(6418, '09:31'));

    await hub.healthDevice.eraseHealthData();

    expect(JSON.stringify(hub.device.getStoreValue('state'))).not.toContain(
      '6418',
    );
  });
});

describe('status', () => {
  beforeEach(() => hub.sendValues('10:00'));

  it("shows the last sync in the phone's time", () => {
    expect(hub.device.getCapabilityValue('last_sync')).toBe(
      'Jan 9, 2027, 10:00',
    );
  });

  it('has no warning before a day of silence', async () => {
    await hub.advanceClockTo('2027-01-10T09:59');

    expect(hub.device.warning).toBeNull();
  });

  it('warns after a day of silence', async () => {
    await hub.advanceClockTo('2027-01-10T10:00');

    expect(hub.device.warning).toContain('No data from the iPhone');
  });

  it('removes the warning at the next sync', async () => {
    await hub.advanceClockTo('2027-01-10T10:00');

    await hub.sendValues('2027-01-10T10:05');

    expect(hub.device.warning).toBeNull();
  });
});

describe('pairing session', () => {
  it('sends the URLs once the view has created the device', async () => {
    const sendState = jest.fn();
    new PairingSession(hub.app, 'second', sendState);

    await hub.app.startDevice(
      new FakeDevice(hub.services.flow, 'second', 'Second person'),
    );
    await flushPromises();

    expect(sendState.mock.lastCall[0].syncUrls).toHaveLength(2);
  });

  it("confirms the phone's ping", async () => {
    const sendState = jest.fn();
    new PairingSession(hub.app, 'first', sendState);

    await hub.postBody(PING);
    await flushPromises();

    expect(sendState.mock.lastCall[0].isPhoneConnected).toBe(true);
  });

  it("ignores another person's ping", async () => {
    const session = new PairingSession(hub.app, 'second', jest.fn());

    await hub.postBody(PING);

    expect(await session.getState()).toMatchObject({isPhoneConnected: false});
  });

  it('sends nothing after it is closed', async () => {
    const sendState = jest.fn();
    new PairingSession(hub.app, 'first', sendState).close();

    await hub.postBody(PING);
    await flushPromises();

    expect(sendState).not.toHaveBeenCalled();
  });
});
