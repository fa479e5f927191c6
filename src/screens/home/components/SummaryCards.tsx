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

  const isSideBySide = Boolean(sleep && rings) && !isNarrow;
  const columnClassName = isSideBySide ? 'flex-1' : '';

  return (
    <View className={`gap-2.5 ${isSideBySide ? 'flex-row' : ''}`}>
      {sleep && (
        <View className={columnClassName}>
          <SleepCard sleep={sleep} isWide={!isSideBySide} />
        </View>
      )}
      {rings?.type === 'activityRings' && (
        <View className={columnClassName}>
          <GoalsCard rings={rings} isWide={!isSideBySide && !isStacked} />
        </View>
      )}
    </View>
  );
}
