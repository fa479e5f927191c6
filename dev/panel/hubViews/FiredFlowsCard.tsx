import dayjs from 'dayjs';

import type {FiredFlow} from '../../hub/standInApi';
import {Card} from '../components/Card';
import {IconTile} from '../components/IconTile';
import {EXAMPLE_AUTOMATIONS} from '../exampleAutomations';

function FiredFlowRow({flow}: {flow: FiredFlow}) {
  const automation = EXAMPLE_AUTOMATIONS.find(
    ({scenario}) => scenario.triggerId === flow.triggerId,
  );
  if (!automation) {
    throw new Error(`No example automation has triggerId "${flow.triggerId}"`);
  }

  return (
    <li className="row fired-flow">
      <IconTile url={automation.iconUrl} color={automation.color} />
      <span className="row-text">
        <strong>{automation.flowTitle}</strong>
        <small>{automation.formatTokens(flow.tokens)}</small>
      </span>
      <small>{dayjs(flow.timestamp).format('ddd HH:mm')}</small>
    </li>
  );
}

export function FiredFlowsCard({firedFlows}: {firedFlows: FiredFlow[]}) {
  const rows = firedFlows.map((flow, index) => (
    <FiredFlowRow key={index} flow={flow} />
  ));

  return (
    <Card
      title="Fired Flows"
      description={
        rows.length === 0
          ? 'None yet. Four example Flows are waiting for their event.'
          : undefined
      }>
      <ul className="scroll-list" aria-live="polite">
        {rows.reverse()}
      </ul>
    </Card>
  );
}
