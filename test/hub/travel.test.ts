import {HealthSnapshot} from '../../hub/lib/state/HealthSnapshot';
import {createEmptyState} from '../../hub/lib/state/HubState';
import {applySyncPayload} from '../../hub/lib/sync/applySyncPayload';

function applyUvIndex(state, {sentAt, start, end}) {
  const values = [{type: 'uvExposure', value: 4, unit: 'count', start, end}];

  return applySyncPayload(
    state,
    {version: 1, sentAt, values},
    Date.parse(sentAt),
  ).state;
}

it("drops today's maximum when travel moves its sample to yesterday", () => {
  const berlinState = applyUvIndex(createEmptyState(), {
    sentAt: '2027-01-09T08:10:00+01:00',
    start: '2027-01-09T00:00:00+01:00',
    end: '2027-01-09T08:00:00+01:00',
  });

  const state = applyUvIndex(berlinState, {
    sentAt: '2027-01-09T11:00:00-08:00',
    start: '2027-01-08T00:00:00-08:00',
    end: '2027-01-08T23:00:00-08:00',
  });

  const snapshot = new HealthSnapshot(state, state.lastSync.receivedAtMs);
  expect(snapshot.getRecord('uvExposure')).toBeNull();
});
