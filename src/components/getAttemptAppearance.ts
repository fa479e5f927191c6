import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

import type {SyncAttempt} from '../lib/sync/SyncAttempt';
import type {StatusAppearance} from './StatusIcon';

export function getAttemptAppearance({
  result,
  errorCode,
}: SyncAttempt): StatusAppearance {
  switch (result) {
    case 'ok':
      return {tone: 'success', icon: Check};
    case 'failed':
      return {tone: 'danger', icon: errorCode === 'offline' ? WifiOff : X};
    case 'skipped':
      return {tone: 'neutral', icon: errorCode === 'locked' ? Lock : Hourglass};
  }
}
