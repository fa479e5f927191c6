import Database from 'lucide-react-native/icons/database';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Logo} from '../../components/Logo';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {loadApp} from '../../store/thunks/loadApp';
import {FailureScreen} from './FailureScreen';

/** Equals the image in LaunchScreen.storyboard, so that the first frame does not jump. */
const LOGO_SIZE_PT = 96;

/** Renders its children once the stored state is loaded. */
export function LaunchGuard({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const launchStatus = useAppSelector(state => state.session.launchStatus);

  if (launchStatus === 'ready') {
    return children;
  }
  if (launchStatus === 'failed') {
    return (
      <FailureScreen
        icon={Database}
        title={t('errors:storageRead.title')}
        text={t('errors:storageRead.remedy')}
        action={{
          label: t('common:actions.tryAgain'),
          onPress: () => void dispatch(loadApp()),
        }}
      />
    );
  }
  return (
    <View
      accessible
      aria-busy
      aria-label={t('common:appName')}
      className="flex-1 items-center justify-center">
      <Logo size={LOGO_SIZE_PT} />
    </View>
  );
}
