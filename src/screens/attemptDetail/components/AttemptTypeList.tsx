import type {ListRenderItemInfo} from '@shopify/flash-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CardSegment} from '../../../components/CardSegment';
import {ListRow} from '../../../components/ListRow';
import {Note} from '../../../components/Note';
import {ScreenList} from '../../../components/ScreenList';
import {SectionTitle} from '../../../components/SectionTitle';
import {TypeIconTile} from '../../../components/TypeIconTile';
import {useLocale} from '../../../contexts/LocaleProvider';
import {flattenSections} from '../../../lib/format/flattenSections';
import {groupAttemptTypes} from '../../../lib/history/groupAttemptTypes';
import type {SyncAttempt} from '../../../lib/sync/SyncAttempt';

interface AttemptTypeListProps {
  attempt: SyncAttempt;
  header: ReactNode;
}

/** Virtualized, because a full sync can carry every type. */
export function AttemptTypeList({attempt, header}: AttemptTypeListProps) {
  const {t} = useTranslation();
  const locale = useLocale();
  const rows = flattenSections(
    groupAttemptTypes(locale, attempt),
    ({typeId}) => typeId,
  );

  function renderRow({item: row}: ListRenderItemInfo<(typeof rows)[number]>) {
    if (row.kind === 'title') {
      return (
        <SectionTitle
          className="my-2.5"
          title={t(`history:detail.sections.${row.key}`)}
        />
      );
    }

    const {typeId, errorCode} = row.item;
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <ListRow
          leading={<TypeIconTile typeId={typeId} />}
          title={locale.labels.getTypeName(typeId)}
          caption={errorCode && t(`errors:health.${errorCode}`)}
          isTopAligned={errorCode !== undefined}
        />
      </CardSegment>
    );
  }

  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      ListHeaderComponent={
        <View className="gap-2.5">
          {header}
          {attempt.result === 'failed' && (
            <Note icon={ShieldCheck} text={t('history:detail.resendNote')} />
          )}
        </View>
      }
    />
  );
}
