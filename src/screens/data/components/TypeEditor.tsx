import type {ListRenderItemInfo} from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import {useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Note} from '../../../components/Note';
import {ScreenList} from '../../../components/ScreenList';
import {SectionTitle} from '../../../components/SectionTitle';
import {StatusMessage} from '../../../components/StatusMessage';
import {TextField} from '../../../components/TextField';
import {useLocale} from '../../../contexts/LocaleProvider';
import {getEditorRowKey, type EditorRow} from '../../../lib/catalog/editorRows';
import {PRESET_IDS} from '../../../lib/catalog/presets';
import {useEditorRows} from '../useEditorRows';
import {CategoryHeader} from './CategoryHeader';
import {EditorNotes} from './EditorNotes';
import {PresetChip} from './PresetChip';
import {TypeRow} from './TypeRow';

/** The list in which the user chooses types. `header` scrolls with it, above the search field. */
export function TypeEditor({header}: {header: ReactNode}) {
  const {t} = useTranslation();
  const {direction} = useLocale();
  const {rows, query, isSearching, setQuery, toggleCategory} = useEditorRows();

  const renderRow = useCallback(
    ({item: row}: ListRenderItemInfo<EditorRow>) =>
      row.kind === 'category' ? (
        <CategoryHeader
          group={row.group}
          isExpanded={row.isExpanded}
          onToggle={toggleCategory}
        />
      ) : (
        <TypeRow
          typeId={row.typeId}
          isSearchResult={row.kind === 'searchResult'}
          isFirst={row.isFirst}
          isLast={row.isLast}
        />
      ),
    [toggleCategory],
  );

  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getEditorRowKey}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View className={`gap-2.5 ${isSearching ? 'pb-2.5' : ''}`}>
          {header}
          <TextField
            label={t('data:search.label')}
            placeholder={t('data:search.label')}
            icon={Search}
            direction={direction}
            fillClassName="bg-surface"
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
          />
          {isSearching && rows.length > 0 && (
            <SectionTitle
              title={t('data:search.results', {count: rows.length})}
            />
          )}
          {!isSearching && (
            <>
              <View className="flex-row flex-wrap gap-2">
                {PRESET_IDS.map(presetId => (
                  <PresetChip key={presetId} presetId={presetId} />
                ))}
              </View>
              <Note icon={Users} text={t('data:visibilityNote')} />
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        <StatusMessage
          icon={SearchX}
          tone="info"
          title={t('data:search.noMatchTitle')}
          text={t('data:search.noMatchText')}
        />
      }
      ListFooterComponent={EditorNotes}
    />
  );
}
