import {useTranslation} from 'react-i18next';

import {LANGUAGES} from '../../../protocol/languages';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {StorageBanner} from '../../components/StorageBanner';
import {useLocale} from '../../contexts/LocaleProvider';
import {NATIVE_LANGUAGE_NAMES} from '../../i18n/nativeLanguageNames';
import {LanguageOption} from './components/LanguageOption';

/** The order is the same in every language, so that no row moves when one is chosen. */
const SORTED_LANGUAGES = [...LANGUAGES].sort((first, second) =>
  NATIVE_LANGUAGE_NAMES[first].localeCompare(
    NATIVE_LANGUAGE_NAMES[second],
    'en',
  ),
);

export function LanguageScreen() {
  const {t} = useTranslation();
  const {systemLanguage} = useLocale();

  return (
    <Screen>
      <StackHeader title={t('settings:language.title')} />
      <ScrollContent>
        <StorageBanner />
        <RowGroup>
          <LanguageOption
            language={null}
            title={t('settings:language.system')}
            caption={NATIVE_LANGUAGE_NAMES[systemLanguage]}
          />
        </RowGroup>
        <RowGroup>
          {SORTED_LANGUAGES.map(language => (
            <LanguageOption
              key={language}
              language={language}
              title={NATIVE_LANGUAGE_NAMES[language]}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
