import {catalogLabels} from '../catalogLabels';
import {Card} from '../components/Card';
import {SwitchRow} from '../components/SwitchRow';
import type {PhoneCardProps} from './PhoneCardProps';

/** Stands in for the Health permission sheet. A requested type is allowed until it is switched off. */
export function HealthAccessCard({phone, status}: PhoneCardProps) {
  return (
    <Card
      title="Health access"
      description={
        status.requestedTypeIds.length === 0
          ? 'Pulsehaus has not asked for access yet.'
          : 'Pulsehaus asked to read these types, and to write none. Switch one off to deny it.'
      }>
      <div className="scroll-list">
        {status.requestedTypeIds.map(typeId => (
          <SwitchRow
            key={typeId}
            label={catalogLabels.getTypeName(typeId)}
            isOn={!status.deniedTypeIds.includes(typeId)}
            onChange={isOn => phone.setReadAccess(typeId, isOn)}
          />
        ))}
      </div>
    </Card>
  );
}
