import {requestSync} from '../../src/store/thunks/requestSync';
import {launchConnectedApp, runSyncToEnd} from '../support/testApp';

/** Makes each request take `durationMs`. */
function delayResponses(app, durationMs) {
  const postRequest = app.hubClient.postRequest.bind(app.hubClient);
  jest.spyOn(app.hubClient, 'postRequest').mockImplementation(async request => {
    await new Promise(resolve => app.clock.startTimer(durationMs, resolve));
    return postRequest(request);
  });
}

describe('a failed request', () => {
  it.each([
    {mode: '400', errorCode: 'rejected', httpStatus: 400},
    {mode: '404', errorCode: 'notRecognised', httpStatus: 404},
    {mode: '500', errorCode: 'hubError', httpStatus: 500},
    {mode: 'redirect', errorCode: 'redirect', httpStatus: null},
    {mode: 'hang', errorCode: 'unreachable', httpStatus: null},
  ])(
    'in mode $mode is a connection error with code $errorCode',
    async ({mode, errorCode, httpStatus}) => {
      const app = await launchConnectedApp(['stepCount']);
      app.hubClient.mode = mode;

      const {attempt} = await runSyncToEnd(app);

      expect(attempt).toMatchObject({result: 'failed', errorCode, httpStatus});
      expect(app.store.getState().config).toMatchObject({
        connectionState: 'error',
        lastErrorCode: errorCode,
      });
    },
  );

  it('times out after 10 s', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.hubClient.mode = 'hang';

    const {attempt} = await runSyncToEnd(app);

    expect(attempt.finishedAtMs - attempt.startedAtMs).toBe(10_000);
  });

  it('sets only the error code while offline', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.networkStatus.setConnected(false);

    await runSyncToEnd(app);

    expect(app.store.getState().config).toMatchObject({
      connectionState: 'connected',
      lastErrorCode: 'offline',
    });
  });

  it('is attempted even if the network status says offline', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.networkStatus.setConnected(false);
    jest
      .spyOn(app.hubClient, 'postRequest')
      .mockResolvedValue({isOk: true, httpStatus: 200});

    const {attempt} = await runSyncToEnd(app);

    expect(attempt.result).toBe('ok');
  });

  it('is cleared by the next success', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.hubClient.nextModes.push('404');
    await runSyncToEnd(app);

    await runSyncToEnd(app, 'interval');

    expect(app.store.getState().config).toMatchObject({
      connectionState: 'connected',
      lastErrorCode: null,
    });
  });
});

describe('retries', () => {
  it('follow a 5xx after 2 s and then 8 s', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.hubClient.requests.length = 0;
    app.hubClient.mode = '500';

    const {attempt} = await runSyncToEnd(app);

    expect(
      app.hubClient.requests.map(
        request => request.postedAtMs - attempt.startedAtMs,
      ),
    ).toEqual([0, 2000, 10_000]);
  });

  it('end at the first success', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.hubClient.nextModes.push('500');

    const {attempt, payloads} = await runSyncToEnd(app);

    expect(attempt.result).toBe('ok');
    expect(payloads).toHaveLength(2);
  });

  it.each(['404', 'redirect', 'unreachable'])(
    'do not follow mode %s',
    async mode => {
      const app = await launchConnectedApp(['stepCount']);
      app.hubClient.mode = mode;

      const {payloads} = await runSyncToEnd(app);

      expect(payloads).toHaveLength(1);
    },
  );
});

describe('the background deadline', () => {
  it('omits a retry that cannot end within 25 s', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.appState.setActive(false);
    app.hubClient.mode = '500';
    delayResponses(app, 4000);

    const {payloads} = await runSyncToEnd(app, 'interval');

    expect(payloads).toHaveLength(2);
  });

  it('does not apply in the foreground', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.hubClient.mode = '500';
    delayResponses(app, 9000);

    const {payloads} = await runSyncToEnd(app);

    expect(payloads).toHaveLength(3);
  });

  it('ends a queued sync 25 s after its trigger as skipped', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.appState.setActive(false);
    app.hubClient.nextModes.push('500', '500', 'hang', 'hang');
    app.store.dispatch(requestSync('interval'));

    const {attempt} = await runSyncToEnd(app, 'interval');

    expect(attempt).toMatchObject({
      result: 'skipped',
      errorCode: 'deadlineExceeded',
      finishedAtMs: Date.parse('2027-01-09T09:30:25'),
    });
  });
});

describe('a keychain problem', () => {
  it('keeps the connection if the keychain is inaccessible', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.keychain.isAccessible = false;

    await runSyncToEnd(app);

    expect(app.store.getState().config).toMatchObject({
      connectionState: 'connected',
      lastErrorCode: 'keychain',
    });
  });

  it('reports a missing URL without undoing setup', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.keychain.syncUrl = null;

    await runSyncToEnd(app);

    expect(app.store.getState().config).toMatchObject({
      connectionState: 'notSet',
      lastErrorCode: 'missingUrl',
      isSetupComplete: true,
    });
  });
});
