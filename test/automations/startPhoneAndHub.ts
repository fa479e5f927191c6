import {requestSync} from '../../src/store/thunks/requestSync';
import {createFakeServices} from '../fakes/createFakeServices';
import {startTestHub} from '../hub/support/TestHub';
import {launchConnectedApp} from '../support/testApp';

/** Connects the real phone app, which shares `typeId`, to the real hub app on 8 January 2027 at 06:00. */
export async function startPhoneAndHub(typeId, ...flows) {
  const services = createFakeServices(Date.parse('2027-01-08T06:00'));
  const hub = await startTestHub({flows});
  const hubClient = {
    async postRequest({body}) {
      hub.clock.setTime(services.clock.getNowMs());
      await hub.postBody(JSON.parse(JSON.stringify(body)));
      return {isOk: true, httpStatus: 200};
    },
  };
  const {store, clock, healthSource} = await launchConnectedApp([typeId], {
    ...services,
    hubClient,
  });

  return {
    hub,
    healthSource,
    addSample: sample => healthSource.addSample(typeId, sample),
    deleteSample: sample => healthSource.deleteSample(typeId, sample),
    runSyncAt(time) {
      clock.setTime(Date.parse(time));
      return store.dispatch(requestSync('interval'));
    },
  };
}
