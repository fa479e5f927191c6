import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useToday} from '../../../contexts/TimeProvider';
import {formatDayAndTime} from '../../../lib/format/dates';
import {formatAttemptResult} from '../../../lib/history/formatAttemptResult';
import type {SyncAttempt} from '../../../lib/sync/SyncAttempt';

function FieldRow({title, value}: {title: string; value: string}) {
  return (
    <ListRow
      title={title}
      trailing={
        <AppText color="muted" align="end">
          {value}
        </AppText>
      }
    />
  );
}

export function AttemptFields({attempt}: {attempt: SyncAttempt}) {
  const {t} = useTranslation();
  const locale = useLocale();
  const today = useToday();

  return (
    <RowGroup>
      <FieldRow
        title={t('history:detail.result')}
        value={formatAttemptResult(t, attempt)}
      />
      <FieldRow
        title={t('history:detail.time')}
        value={formatDayAndTime(locale, attempt.startedAtMs, today)}
      />
      <FieldRow
        title={t('history:detail.trigger')}
        value={t(`history:trigger.${attempt.trigger}`)}
      />
      {attempt.httpStatus !== null && (
        <FieldRow
          title={t('history:detail.httpStatus')}
          value={String(attempt.httpStatus)}
        />
      )}
    </RowGroup>
  );
}
