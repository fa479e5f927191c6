import {createSample} from '../support/samples';
import {launchConnectedApp, runSyncToEnd} from '../support/testApp';

async function launchAppWithNewSamples() {
  const app = await launchConnectedApp(['stepCount', 'bodyMass']);
  app.healthSource.addSample(
    'stepCount',
    createSample(500, '2027-01-09T08:00'),
  );
  app.healthSource.addSample('bodyMass', createSample(70, '2027-01-09T07:00'));
  return app;
}

describe('a locked health store', () => {
  it('skips the attempt without a request', async () => {
    const app = await launchAppWithNewSamples();
    app.healthSource.isLocked = true;

    expect(await runSyncToEnd(app)).toMatchObject({
      attempt: {result: 'skipped', errorCode: 'locked'},
      payloads: [],
    });
  });

  it('changes nothing but the log', async () => {
    const app = await launchAppWithNewSamples();
    const previousState = app.store.getState();
    app.healthSource.isLocked = true;

    await runSyncToEnd(app);

    expect(app.store.getState()).toEqual({
      ...previousState,
      attempts: expect.any(Array),
    });
  });
});

describe('a failing type', () => {
  it('does not stop the others', async () => {
    const app = await launchAppWithNewSamples();
    app.healthSource.failingTypeIds.add('stepCount');

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toMatchObject([{type: 'bodyMass'}]);
  });

  it('does not stop the others if its permission was never requested', async () => {
    const app = await launchAppWithNewSamples();
    app.healthSource.requestedIdentifiers.delete(
      'HKQuantityTypeIdentifierStepCount',
    );

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toMatchObject([{type: 'bodyMass'}]);
  });

  it('is named in the attempt', async () => {
    const app = await launchAppWithNewSamples();
    app.healthSource.failingTypeIds.add('stepCount');

    const {attempt} = await runSyncToEnd(app);

    expect(attempt.readFailures).toEqual([
      {typeId: 'stepCount', errorCode: 'queryFailed'},
    ]);
  });

  it('keeps its value on the hub', async () => {
    const app = await launchAppWithNewSamples();
    await runSyncToEnd(app);
    app.healthSource.failingTypeIds.add('stepCount');

    const {payload} = await runSyncToEnd(app);

    expect(payload).not.toHaveProperty('clearedTypes');
  });

  it('does not block the sync if its query never returns', async () => {
    const app = await launchAppWithNewSamples();
    jest
      .spyOn(app.healthSource, 'queryStatistic')
      .mockReturnValue(new Promise(() => {}));

    const {attempt} = await runSyncToEnd(app);

    expect(attempt).toMatchObject({
      result: 'ok',
      typeIds: ['bodyMass'],
      readFailures: [{typeId: 'stepCount'}],
    });
  });
});

describe('a type without readable samples', () => {
  it('sends nothing, not 0', async () => {
    const app = await launchAppWithNewSamples();
    app.healthSource.deniedTypeIds.add('stepCount');

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toMatchObject([{type: 'bodyMass'}]);
  });

  it('is marked as having no data', async () => {
    const app = await launchAppWithNewSamples();
    app.healthSource.deniedTypeIds.add('stepCount');

    await runSyncToEnd(app);

    expect(app.store.getState().selections).toEqual({
      stepCount: 'noData',
      bodyMass: 'requested',
    });
  });

  it('sends an old sample as soon as access is granted', async () => {
    const app = await launchConnectedApp(['height']);
    app.healthSource.addSample('height', createSample(181, '2019-07-01T10:00'));
    app.healthSource.deniedTypeIds.add('height');
    await runSyncToEnd(app);
    app.healthSource.deniedTypeIds.clear();

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toMatchObject([{value: 181}]);
  });

  it('is cleared at the next full sync after access is revoked', async () => {
    const app = await launchAppWithNewSamples();
    await runSyncToEnd(app);
    app.healthSource.deniedTypeIds.add('bodyMass');
    app.clock.setTime(Date.parse('2027-01-10T00:01'));

    const {payload} = await runSyncToEnd(app);

    expect(payload.clearedTypes).toEqual(['bodyMass']);
  });
});
