import {Fragment} from 'react';

import {getUnitSeparator, type QuantityPart} from '../../protocol/quantities';
import {AppText, type AppTextProps} from './AppText';
import {Caption} from './Caption';

interface QuantityTextProps extends Pick<AppTextProps, 'variant' | 'align'> {
  parts: readonly QuantityPart[];
}

/** Large amounts, each followed by its small unit. */
export function QuantityText({
  parts,
  variant = 'metric',
  align,
}: QuantityTextProps) {
  return (
    <AppText variant={variant} weight="semibold" align={align}>
      {parts.map(({amount, unit}, index) => (
        <Fragment key={unit}>
          {index > 0 && ' '}
          {amount}
          {unit !== '' && (
            <Caption align={align}>{getUnitSeparator(unit) + unit}</Caption>
          )}
        </Fragment>
      ))}
    </AppText>
  );
}
