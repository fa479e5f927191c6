import axios from 'axios';
import dayjs from 'dayjs';

import {
  HUB_MODES,
  STAND_IN_PATH_PREFIX,
  type StandInStatus,
} from '../../hub/standInApi';
import {Card} from '../components/Card';
import {ChipGroup} from '../components/ChipGroup';
import {describeRequest} from './describeRequest';

export function HubModeCard({status}: {status: StandInStatus}) {
  const request = status.requests.at(-1);
  const description = request
    ? `Last request: ${describeRequest(request)} at ${dayjs(request.timestamp).format('HH:mm:ss')}.`
    : 'No request has arrived yet.';

  return (
    <Card title="Hub reply" description={description}>
      <ChipGroup
        label="Mode"
        options={HUB_MODES}
        selectedOption={status.mode}
        onSelect={mode =>
          void axios.put(`${STAND_IN_PATH_PREFIX}/mode`, {mode})
        }
      />
    </Card>
  );
}
