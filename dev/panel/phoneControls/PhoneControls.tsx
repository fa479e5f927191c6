import {useSyncExternalStore} from 'react';

import type {PreviewPhone} from '../../phone/PreviewPhone';
import {AddSampleCard} from './AddSampleCard';
import {AutomationsCard} from './AutomationsCard';
import {ConditionsCard} from './ConditionsCard';
import {HealthAccessCard} from './HealthAccessCard';
import {SetupCard} from './SetupCard';
import {SyncUrlCard} from './SyncUrlCard';

export function PhoneControls({phone}: {phone: PreviewPhone}) {
  const status = useSyncExternalStore(
    listener => phone.subscribe(listener),
    () => phone.status,
  );

  return (
    <>
      {!status.isSetupComplete && <SetupCard />}
      <AutomationsCard phone={phone} status={status} />
      <AddSampleCard phone={phone} />
      <ConditionsCard phone={phone} status={status} />
      <SyncUrlCard />
      <HealthAccessCard phone={phone} status={status} />
    </>
  );
}
