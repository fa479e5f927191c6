import dayjs from 'dayjs';

import type {RecordedRequest} from '../../hub/standInApi';
import {Card} from '../components/Card';
import {describeRequest} from './describeRequest';

const MAX_ROW_COUNT = 30;

function RequestRow({request}: {request: RecordedRequest}) {
  return (
    <details>
      <summary className="row">
        <strong className="row-text">{describeRequest(request)}</strong>
        {request.mode !== '200' && (
          <span className="failure-badge">{request.mode}</span>
        )}
        <small>{dayjs(request.timestamp).format('ddd HH:mm:ss')}</small>
      </summary>
      <pre className="code">{JSON.stringify(request.body, null, 2)}</pre>
    </details>
  );
}

export function RequestsCard({requests}: {requests: RecordedRequest[]}) {
  const rows = requests.map((request, index) => (
    <RequestRow key={index} request={request} />
  ));

  return (
    <Card
      title="Requests received"
      description={
        rows.length === 0
          ? 'None yet. The first is the ping from Connect.'
          : 'Newest first. Open one to read its body.'
      }>
      <div>{rows.slice(-MAX_ROW_COUNT).reverse()}</div>
    </Card>
  );
}
