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
  const typeIds = useAppSelector(selectEnabledTypeIds);
  const latestValues = useAppSelector(state => state.latestValues);

  return useMemo(
    () =>
      flattenSections(
        groupTypesByValue(typeIds, latestValues),
        typeId => typeId,
      ),
    [latestValues, typeIds],
  );
}
