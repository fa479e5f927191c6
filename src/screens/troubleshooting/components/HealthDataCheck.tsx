import {useTranslation} from 'react-i18next';

import {useLocale} from '../../../contexts/LocaleProvider';
import {useAppSelector} from '../../../hooks/storeHooks';
import {formatTypeList} from '../../../lib/format/formatTypeList';
import {
  selectEnabledTypeCount,
  selectUnreadableTypeIds,
} from '../../../store/selectors';
import {CheckRow} from './CheckRow';

export function HealthDataCheck() {
  const {t} = useTranslation();
  const locale = useLocale();
  const enabledCount = useAppSelector(selectEnabledTypeCount);
  const unreadableTypeIds = useAppSelector(selectUnreadableTypeIds);
  const title = t('troubleshooting:healthData.title');

  if (enabledCount === 0) {
    return (
      <CheckRow
        title={title}
        status="warning"
        summary={t('home:empty.noTypes.title')}
        detail={t('home:empty.noTypes.text')}
      />
    );
  }
  if (unreadableTypeIds.length === 0) {
    return (
      <CheckRow
        title={title}
        status="passed"
        summary={t('troubleshooting:healthData.complete')}
      />
    );
  }
  return (
    <CheckRow
      title={title}
      status="warning"
      summary={t('troubleshooting:healthData.missing', {
        count: unreadableTypeIds.length,
      })}
      detail={formatTypeList(locale, unreadableTypeIds)}
    />
  );
}
