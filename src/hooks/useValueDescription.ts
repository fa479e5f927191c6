import type {TypeId} from '../../protocol/catalog';
import {useLocale} from '../contexts/LocaleProvider';
import {useToday} from '../contexts/TimeProvider';
import {
  describeValue,
  type ValueDescription,
} from '../lib/format/describeValue';
import {selectLatestValue} from '../store/selectors';
import {useAppSelector} from './storeHooks';

/** Describes the value of `typeId` that the hub last accepted; null if there is none. */
export function useValueDescription(typeId: TypeId): ValueDescription | null {
  const locale = useLocale();
  const today = useToday();
  const value = useAppSelector(state => selectLatestValue(state, typeId));

  return value ? describeValue(locale, value, today) : null;
}
