import {TEST_SYNC_URL} from '../../hub/testSyncUrl';
import {Card} from '../components/Card';

export function SyncUrlCard() {
  return (
    <Card
      title="Test sync URL"
      description="It is always on the phone’s clipboard.">
      <code className="code sync-url">{TEST_SYNC_URL}</code>
    </Card>
  );
}
