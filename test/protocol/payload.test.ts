import * as v from 'valibot';

import {DATA_TYPES} from '../../protocol/catalog';
import {syncPayloadSchema, syncValueSchema} from '../../protocol/payload';
import {createFakeServices} from '../fakes/createFakeServices';
import {createActivitySummary, createSample} from '../support/samples';
import {launchConnectedApp} from '../support/testApp';

const VALUE = {
  type: 'bodyMass',
  value: 70,
  unit: 'kg',
  start: '2027-01-09T07:00:00+01:00',
  end: '2027-01-09T07:00:00+01:00',
};

describe('the payload schema', () => {
  it('accepts what the phone sends for every type', async () => {
    const services = createFakeServices();
    const typeIds = DATA_TYPES.map(({typeId}) => typeId);
    services.healthSource.setActivitySummary(
      createActivitySummary('2027-01-09'),
    );
    for (const typeId of typeIds) {
      services.healthSource.addSample(typeId, {
        ...createSample(1, '2027-01-09T06:00', '2027-01-09T07:00'),
        workout: {durationSeconds: 60},
      });
    }
    const app = await launchConnectedApp(typeIds, services);

    const payload = v.parse(syncPayloadSchema, app.hubClient.payloads[0]);

    expect(payload.values.map(value => value.type)).toEqual(
      typeIds.filter(typeId => typeId !== 'sleep'),
    );
  });

  it('drops unknown fields', () => {
    expect(v.parse(syncValueSchema, {...VALUE, source: 'Scale'})).toEqual(
      VALUE,
    );
  });

  it.each([
    ['a timestamp without an offset', {end: '2027-01-09T07:00:00'}],
    ['an impossible time', {end: '2027-01-09T25:00:00+01:00'}],
    ['a null value', {value: null}],
    ['a workout without details', {type: 'workout', value: 'running'}],
  ])('rejects %s', (_description, fields) => {
    expect(v.is(syncValueSchema, {...VALUE, ...fields})).toBe(false);
  });
});
