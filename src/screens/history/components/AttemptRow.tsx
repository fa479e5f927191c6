import type {TFunction} from 'i18next';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import type {TextColor} from '../../../components/AppText';
import {Caption} from '../../../components/Caption';
import {
  CardSegment,
  type SegmentPosition,
} from '../../../components/CardSegment';
import {getAttemptAppearance} from '../../../components/getAttemptAppearance';
import {ListRow} from '../../../components/ListRow';
import {StatusIcon} from '../../../components/StatusIcon';
import {useLocale} from '../../../contexts/LocaleProvider';
import {formatTime} from '../../../lib/format/dates';
import {describeAttempt} from '../../../lib/history/describeAttempt';
import {formatAttemptResult} from '../../../lib/history/formatAttemptResult';
import type {SyncAttempt} from '../../../lib/sync/SyncAttempt';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

function describeProblem(
  t: TFunction,
  attempt: SyncAttempt,
): {text: string; color: TextColor} | null {
  if (attempt.result !== 'ok') {
    return {
      text: describeAttempt(t, attempt).title,
      color: attempt.result === 'failed' ? 'danger' : 'muted',
    };
  }

  const count = attempt.readFailures.length;
  return count > 0
    ? {text: t('history:unreadTypes', {count}), color: 'warning'}
    : null;
}

interface AttemptRowProps extends SegmentPosition {
  attempt: SyncAttempt;
}

export const AttemptRow = memo(function AttemptRow({
  attempt,
  ...position
}: AttemptRowProps) {
  const {t} = useTranslation();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const problem = describeProblem(t, attempt);

  return (
    <CardSegment {...position}>
      <ListRow
        leading={<StatusIcon {...getAttemptAppearance(attempt)} />}
        title={formatAttemptResult(t, attempt)}
        caption={
          <>
            {t(`history:trigger.${attempt.trigger}`)}
            {problem && t('common:phraseSeparator')}
            {problem && <Caption color={problem.color}>{problem.text}</Caption>}
          </>
        }
        trailing={<Caption>{formatTime(locale, attempt.startedAtMs)}</Caption>}
        onPress={() => navigation.navigate('AttemptDetail', {attempt})}
      />
    </CardSegment>
  );
});
