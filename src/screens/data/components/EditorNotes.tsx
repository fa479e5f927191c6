import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DATA_TYPES} from '../../../../protocol/catalog';
import {Note} from '../../../components/Note';
import {useAppSelector} from '../../../hooks/storeHooks';

export function EditorNotes() {
  const {t} = useTranslation();
  const unsupportedCount = useAppSelector(
    state => DATA_TYPES.length - state.session.supportedTypeIds.length,
  );

  return (
    <View className="gap-2 pt-3.5">
      <Note icon={ShieldCheck} text={t('data:accessNote')} />
      {unsupportedCount > 0 && (
        <Note text={t('data:unsupportedNote', {count: unsupportedCount})} />
      )}
    </View>
  );
}
