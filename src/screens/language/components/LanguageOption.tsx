import Check from 'lucide-react-native/icons/check';

import {getLanguageTag, type Language} from '../../../../protocol/languages';
import {Icon} from '../../../components/Icon';
import {RowContent} from '../../../components/RowContent';
import {Touchable} from '../../../components/Touchable';
import {useAppDispatch, useAppSelector} from '../../../hooks/storeHooks';
import {localeChanged} from '../../../store/slices/configSlice';

interface LanguageOptionProps {
  /** Null follows the device's language. */
  language: Language | null;
  title: string;
  caption?: string;
}

export function LanguageOption({
  language,
  title,
  caption,
}: LanguageOptionProps) {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state => state.config.locale === language);

  return (
    <Touchable
      className="flex-row items-center gap-3"
      aria-selected={isSelected}
      accessibilityLanguage={language ? getLanguageTag(language) : undefined}
      onPress={() => dispatch(localeChanged(language))}>
      <RowContent
        title={title}
        titleWeight={isSelected ? 'medium' : 'regular'}
        caption={caption}
      />
      {isSelected && <Icon icon={Check} color="link" strokeWidth={2.5} />}
    </Touchable>
  );
}
