import {View} from 'react-native';

import {useAppSelector} from '../../../hooks/storeHooks';
import {useLayout} from '../../../hooks/useLayout';
import {GoalsCard} from './GoalsCard';
import {SleepCard} from './SleepCard';

export function SummaryCards() {
  const {isNarrow, isStacked} = useLayout();
  const sleep = useAppSelector(state => state.latestValues.sleep);
  const rings = useAppSelector(
    state => state.latestValues.values.activityRings,
  );
  if (!sleep && !rings) {
    return null;
  }

  const columnClassName = isNarrow ? '' : 'flex-1';
  return (
    <View className={`gap-2.5 ${isNarrow ? '' : 'flex-row'}`}>
      {sleep && (
        <View className={columnClassName}>
          <SleepCard sleep={sleep} />
        </View>
      )}
      {rings?.type === 'activityRings' && (
        <View className={columnClassName}>
          <GoalsCard
            rings={rings}
            isWide={(isNarrow || !sleep) && !isStacked}
          />
        </View>
      )}
    </View>
  );
}
