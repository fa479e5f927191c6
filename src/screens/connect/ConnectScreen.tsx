import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {InlineError} from '../../components/InlineError';
import {Note} from '../../components/Note';
import {Screen} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {TextField} from '../../components/TextField';
import {useLayout} from '../../hooks/useLayout';
import type {RootStackParamList} from '../../navigation/routes';
import {ConnectHelp} from './components/ConnectHelp';
import {ConnectionDiagram} from './components/ConnectionDiagram';
import {useConnectForm} from './useConnectForm';

export function ConnectScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Connect' | 'ReplaceUrl'>) {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const isReplacement = route.name === 'ReplaceUrl';
  const {url, isChecking, errorCode, changeUrl, pasteUrl, submitUrl} =
    useConnectForm(() =>
      isReplacement
        ? navigation.popTo('Tabs', {screen: 'Home'})
        : navigation.navigate('ChooseData'),
    );

  function submitForm(): void {
    // The result appears at the field, which the user may have scrolled away to read the help.
    scrollViewRef.current?.scrollTo({y: 0});
    void submitUrl();
  }

  return (
    <Screen>
      {isReplacement ? (
        <StackHeader title={t('common:actions.replaceUrl')} />
      ) : (
        <StackHeader title={t('setup:connect.title')} setupStep={1} />
      )}
      <KeyboardAvoidingView
        className="flex-1"
        behavior="padding"
        // The keyboard covers the home indicator, for which the footer has a margin.
        keyboardVerticalOffset={-insets.bottom}>
        <ScrollContent ref={scrollViewRef}>
          <Card className="gap-2.5">
            {!isShort && (
              <ConnectionDiagram
                isChecking={isChecking}
                errorCode={errorCode}
              />
            )}
            <AppText weight="medium">{t('setup:connect.urlLabel')}</AppText>
            <TextField
              label={t('setup:connect.urlLabel')}
              placeholder="https://…"
              direction="ltr"
              fillClassName="bg-background"
              inputMode="url"
              enterKeyHint="go"
              value={url}
              readOnly={isChecking}
              hasError={errorCode !== null}
              onChangeText={changeUrl}
              onSubmitEditing={submitForm}
            />
            {errorCode && (
              <InlineError
                title={t(`errors:connect.${errorCode}.title`)}
                remedy={t(`errors:connect.${errorCode}.remedy`)}
              />
            )}
            <Button
              variant="tinted"
              icon={ClipboardPaste}
              label={t('setup:connect.paste')}
              isDisabled={isChecking}
              onPress={() => void pasteUrl()}
            />
            {isReplacement && (
              <Note isInCard text={t('setup:connect.replacementNote')} />
            )}
          </Card>
          <ConnectHelp />
        </ScrollContent>
        <ScreenFooter>
          <Button
            label={
              isChecking
                ? t('setup:connect.checking')
                : t('setup:connect.submit')
            }
            isLoading={isChecking}
            onPress={submitForm}
          />
        </ScreenFooter>
      </KeyboardAvoidingView>
    </Screen>
  );
}
