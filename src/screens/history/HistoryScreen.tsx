import type {ListRenderItemInfo} from '@shopify/flash-list';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Caption} from '../../components/Caption';
import {Screen} from '../../components/Screen';
import {ScreenList} from '../../components/ScreenList';
import {SectionTitle} from '../../components/SectionTitle';
import {StatusMessage} from '../../components/StatusMessage';
import {TabHeader} from '../../components/TabHeader';
import {useLocale} from '../../contexts/LocaleProvider';
import {useToday} from '../../contexts/TimeProvider';
import {useAppSelector} from '../../hooks/storeHooks';
import {formatDay} from '../../lib/format/dates';
import {
  flattenSections,
  type SectionRow,
} from '../../lib/format/flattenSections';
import {groupAttemptsByDate} from '../../lib/history/groupAttemptsByDate';
import type {SyncAttempt} from '../../lib/sync/SyncAttempt';
import {MAX_ATTEMPT_COUNT} from '../../store/slices/attemptsSlice';
import {AttemptRow} from './components/AttemptRow';
import {SyncChart} from './components/SyncChart';

function DayTitle({date}: {date: string}) {
  const locale = useLocale();
  const today = useToday();

  return (
    <SectionTitle className="my-2.5" title={formatDay(locale, date, today)} />
  );
}

function renderRow({
  item: row,
}: ListRenderItemInfo<SectionRow<string, SyncAttempt>>) {
  return row.kind === 'title' ? (
    <DayTitle date={row.key} />
  ) : (
    <AttemptRow attempt={row.item} isFirst={row.isFirst} isLast={row.isLast} />
  );
}

export function HistoryScreen() {
  const {t} = useTranslation();
  const attempts = useAppSelector(state => state.attempts);
  const rows = useMemo(
    () => flattenSections(groupAttemptsByDate(attempts), attempt => attempt.id),
    [attempts],
  );

  return (
    <Screen>
      <ScreenList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        ListHeaderComponent={
          <TabHeader title={t('history:title')}>
            {attempts.length > 0 ? (
              <SyncChart attempts={attempts} />
            ) : (
              <StatusMessage
                icon={RotateCcwClock}
                tone="info"
                title={t('history:empty.title')}
                text={t('history:empty.text')}
              />
            )}
          </TabHeader>
        }
        ListFooterComponent={
          attempts.length === MAX_ATTEMPT_COUNT ? (
            <Caption align="center" className="px-3 pt-3.5">
              {t('history:retentionNote', {limit: MAX_ATTEMPT_COUNT})}
            </Caption>
          ) : null
        }
      />
    </Screen>
  );
}
