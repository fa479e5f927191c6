import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RING_COLORS} from '../../../../protocol/dataColors';
import {RING_IDS, type ActivityRingsValue} from '../../../../protocol/payload';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useToday} from '../../../contexts/TimeProvider';
import {describeValue} from '../../../lib/format/describeValue';
import {formatRingProgress} from '../../../lib/format/quantities';
import {GoalCircle} from './GoalCircle';
import {LegendRow} from './LegendRow';
import {SummaryCard} from './SummaryCard';

export function GoalsCard({rings}: {rings: ActivityRingsValue}) {
  const {t} = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const {quantity, caption} = describeValue(locale, rings, today);

  return (
    <SummaryCard
      category="activity"
      title={t('home:goals.title')}
      quantity={quantity}
      caption={caption}>
      <View aria-hidden className="flex-row gap-1.5">
        {RING_IDS.map(ringId => (
          <GoalCircle
            key={ringId}
            ringId={ringId}
            ring={rings.details[ringId]}
          />
        ))}
      </View>
      <View>
        {RING_IDS.map(ringId => (
          <LegendRow
            key={ringId}
            color={RING_COLORS[ringId]}
            label={locale.labels.getRingName(ringId)}
            value={formatRingProgress(locale, rings.details[ringId])}
          />
        ))}
      </View>
    </SummaryCard>
  );
}
