import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';

import type {TypeId} from '../../../protocol/catalog';
import {useAppSelector} from '../../hooks/storeHooks';
import {
  groupTypesByValue,
  type ValueSectionId,
} from '../../lib/catalog/groupTypesByValue';
import {
  flattenSections,
  type SectionRow,
} from '../../lib/format/flattenSections';
import {selectEnabledTypeIds} from '../../store/selectors';

export type ValueListRow = SectionRow<ValueSectionId, TypeId>;

export function useValueRows(): ValueListRow[] {
  // Home stays mounted behind Data, where each toggle would otherwise sort every value again.
  const isFocused = useIsFocused();
  const isEqualOrUnfocused = (previous: unknown, next: unknown) =>
    !isFocused || previous === next;
  const typeIds = useAppSelector(selectEnabledTypeIds, isEqualOrUnfocused);
  const latestValues = useAppSelector(
    state => state.latestValues,
    isEqualOrUnfocused,
  );

  return useMemo(
    () =>
      flattenSections(
        groupTypesByValue(typeIds, latestValues),
        typeId => typeId,
      ),
    [latestValues, typeIds],
  );
}
