import type {ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';

import {PermissionBanner} from '../../components/PermissionBanner';
import {Screen} from '../../components/Screen';
import {ScreenList} from '../../components/ScreenList';
import {SectionTitle} from '../../components/SectionTitle';
import {TabHeader} from '../../components/TabHeader';
import {useTheme} from '../../contexts/ThemeProvider';
import {BackgroundRefreshBanner} from './components/BackgroundRefreshBanner';
import {NoValuesMessage} from './components/NoValuesMessage';
import {SummaryCards} from './components/SummaryCards';
import {SyncErrorBanner} from './components/SyncErrorBanner';
import {SyncStatusCard} from './components/SyncStatusCard';
import {ValueRow} from './components/ValueRow';
import {useManualSync} from './useManualSync';
import {useValueRows, type ValueListRow} from './useValueRows';

export function HomeScreen() {
  const {t} = useTranslation();
  const {palette} = useTheme();
  const rows = useValueRows();
  const {isRunning, startSync} = useManualSync();

  const renderRow = useCallback(
    ({item: row}: ListRenderItemInfo<ValueListRow>) =>
      row.kind === 'title' ? (
        <SectionTitle
          className="my-2.5"
          title={t(`home:sections.${row.key}`)}
        />
      ) : (
        <ValueRow typeId={row.item} isFirst={row.isFirst} isLast={row.isLast} />
      ),
    [t],
  );

  return (
    <Screen hasGradient>
      <ScreenList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        refreshControl={
          <RefreshControl
            refreshing={isRunning}
            onRefresh={startSync}
            tintColor={palette.content}
          />
        }
        ListHeaderComponent={
          <TabHeader title={t('home:title')}>
            <SyncErrorBanner />
            <PermissionBanner />
            <BackgroundRefreshBanner />
            <SyncStatusCard />
            <SummaryCards />
            <NoValuesMessage />
          </TabHeader>
        }
      />
    </Screen>
  );
}
