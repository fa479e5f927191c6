import {useTransition} from 'react';

import {Card} from '../components/Card';
import {SwitchRow} from '../components/SwitchRow';
import type {PhoneCardProps} from './PhoneCardProps';

export function ConditionsCard({phone, status}: PhoneCardProps) {
  const [isSyncing, startTransition] = useTransition();

  return (
    <Card title="Conditions">
      <div>
        <SwitchRow
          label="Airplane mode"
          isOn={status.isOffline}
          onChange={isOn => phone.setOffline(isOn)}
        />
        <SwitchRow
          label="Health data locked"
          isOn={status.isLocked}
          onChange={isOn => phone.setLocked(isOn)}
        />
      </div>
      <button
        className="button"
        disabled={!status.isSetupComplete || isSyncing}
        onClick={() => startTransition(() => phone.runBackgroundSync())}>
        Run a background sync
      </button>
    </Card>
  );
}
