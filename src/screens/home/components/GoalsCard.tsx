import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RING_COLORS} from '../../../../protocol/dataColors';
import {RING_IDS, type ActivityRingsValue} from '../../../../protocol/payload';
import {Caption} from '../../../components/Caption';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useToday} from '../../../contexts/TimeProvider';
import {describeValue} from '../../../lib/format/describeValue';
import {formatRingProgress} from '../../../lib/format/formatRingProgress';
import {GoalCircle} from './GoalCircle';
import {LegendRow} from './LegendRow';
import {SummaryCard} from './SummaryCard';

interface GoalsCardProps {
  rings: ActivityRingsValue;
  /** The card is wide enough for large circles, each above its own label. */
  isWide: boolean;
}

export function GoalsCard({rings, isWide}: GoalsCardProps) {
  const {t} = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const {quantity, caption} = describeValue(locale, rings, today);
  const goals = RING_IDS.map(ringId => ({
    ringId,
    ring: rings.details[ringId],
    name: locale.labels.getRingName(ringId),
    progress: formatRingProgress(locale, rings.details[ringId]),
  }));

  return (
    <SummaryCard
      category="activity"
      title={t('home:goals.title')}
      quantity={quantity}
      caption={caption}>
      {isWide ? (
        <View className="flex-row gap-1">
          {goals.map(({ringId, ring, name, progress}) => (
            <View key={ringId} className="min-w-[30%] shrink grow items-center">
              <GoalCircle ringId={ringId} ring={ring} size={66} />
              <Caption align="center" className="pt-2">
                {name}
              </Caption>
              <Caption align="center" color="content">
                {progress}
              </Caption>
            </View>
          ))}
        </View>
      ) : (
        <>
          <View className="max-w-44 flex-row justify-between">
            {goals.map(({ringId, ring}) => (
              <GoalCircle key={ringId} ringId={ringId} ring={ring} size={43} />
            ))}
          </View>
          <View>
            {goals.map(({ringId, name, progress}) => (
              <LegendRow
                key={ringId}
                color={RING_COLORS[ringId]}
                label={name}
                value={progress}
              />
            ))}
          </View>
        </>
      )}
    </SummaryCard>
  );
}
