import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {Logo} from '../../../components/Logo';
import {useLayout} from '../../../hooks/useLayout';
import {ConnectionHeading} from './ConnectionHeading';
import {LastSyncCaption} from './LastSyncCaption';
import {SyncButton} from './SyncButton';
import {SyncSettingsSummary} from './SyncSettingsSummary';

/** Each part selects its own state, so that a sync renders only the parts that it changes. */
export function SyncStatusCard() {
  const {isNarrow} = useLayout();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isNarrow && <Logo size={44} />}
        <View accessible className="flex-1">
          <ConnectionHeading />
          <LastSyncCaption />
        </View>
      </View>
      <SyncSettingsSummary />
      <SyncButton />
    </Card>
  );
}
