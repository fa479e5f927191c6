import {useTransition} from 'react';

import {catalogLabels} from '../catalogLabels';
import {Card} from '../components/Card';
import {IconTile} from '../components/IconTile';
import {EXAMPLE_AUTOMATIONS} from '../exampleAutomations';
import type {PhoneCardProps} from './PhoneCardProps';

export function AutomationsCard({phone, status}: PhoneCardProps) {
  const [isRunning, startTransition] = useTransition();

  return (
    <Card
      title="Try an automation"
      description={
        status.isSetupComplete
          ? 'Each one skips the clock ahead to the event and fires a Flow.'
          : 'Finish the setup on the phone first.'
      }>
      <div className="automations">
        {EXAMPLE_AUTOMATIONS.map(({scenario, buttonLabel, iconUrl, color}) => {
          const isShared = status.enabledTypeIds.includes(scenario.typeId);

          return (
            <button
              key={scenario.triggerId}
              disabled={!status.isSetupComplete || !isShared || isRunning}
              onClick={() =>
                startTransition(() => phone.runScenario(scenario))
              }>
              <IconTile url={iconUrl} color={color} />
              <span className="row-text">
                <strong>{buttonLabel}</strong>
                {status.isSetupComplete && !isShared && (
                  <small>
                    Share {catalogLabels.getTypeName(scenario.typeId)} first
                  </small>
                )}
              </span>
            </button>
          );
        })}
      </div>
    </Card>
  );
}
