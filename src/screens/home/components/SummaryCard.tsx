import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import type {Category} from '../../../../protocol/catalog';
import {CATEGORY_COLORS} from '../../../../protocol/dataColors';
import {AppText} from '../../../components/AppText';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {CATEGORY_ICONS} from '../../../components/catalogIcons';
import {QuantityText} from '../../../components/QuantityText';
import type {ValueDescription} from '../../../lib/format/describeValue';

interface SummaryCardProps extends ValueDescription {
  category: Category;
}

/** VoiceOver reads the card as one element, in which the legend is the chart's text alternative. */
export function SummaryCard({
  category,
  title,
  quantity,
  caption,
  children,
}: PropsWithChildren<SummaryCardProps>) {
  const Glyph = CATEGORY_ICONS[category];

  return (
    <Card accessible className="grow justify-between gap-2.5">
      <View>
        <View className="flex-row items-center gap-1.5 pb-1">
          <Glyph color={CATEGORY_COLORS[category]} size={16} />
          <AppText variant="label" weight="medium" className="flex-1">
            {title}
          </AppText>
        </View>
        <QuantityText parts={quantity} />
        <Caption>{caption}</Caption>
      </View>
      {children}
    </Card>
  );
}
