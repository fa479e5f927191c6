import {useState} from 'react';

import {Card} from '../components/Card';
import {ChipGroup} from '../components/ChipGroup';
import {FiredFlowsCard} from './FiredFlowsCard';
import {HubModeCard} from './HubModeCard';
import {RequestsCard} from './RequestsCard';
import {useHubStatus} from './useHubStatus';
import {ViewFrame} from './ViewFrame';

const TABS = ['Widgets', 'Requests', 'Pairing'] as const;

export function HubViews() {
  const status = useHubStatus();
  const [tab, setTab] = useState<(typeof TABS)[number]>('Widgets');

  if (!status) {
    return (
      <Card
        title="The dev server has stopped"
        description="Start it again with npm run dev."
      />
    );
  }

  return (
    <>
      <FiredFlowsCard firedFlows={status.firedFlows} />
      <HubModeCard status={status} />
      <nav className="card tabs">
        <ChipGroup
          label="View"
          options={TABS}
          selectedOption={tab}
          onSelect={setTab}
        />
      </nav>

      {tab === 'Widgets' && (
        <>
          <ViewFrame title="Overview widget" viewId="overview" />
          <ViewFrame title="Activity widget" viewId="activity" />
          <ViewFrame title="Sleep widget" viewId="sleep" />
          <ViewFrame
            title="Steps widget"
            viewId="value"
            settings={{metric: 'stepCount'}}
          />
        </>
      )}
      {tab === 'Requests' && <RequestsCard requests={status.requests} />}

      {/* The pairing view confirms only a ping that arrives while it is open. */}
      <div hidden={tab !== 'Pairing'}>
        <ViewFrame title="Pairing view" viewId="repair" />
      </div>
    </>
  );
}
