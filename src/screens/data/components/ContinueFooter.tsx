import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/Button';
import {Caption} from '../../../components/Caption';
import {InlineError} from '../../../components/InlineError';
import {ScreenFooter} from '../../../components/ScreenFooter';
import {useAppDispatch, useAppSelector} from '../../../hooks/storeHooks';
import {selectEnabledTypeCount} from '../../../store/selectors';
import {completeSetup} from '../../../store/thunks/completeSetup';

const BUTTON_LABEL_KEYS = {
  idle: 'setup:chooseData.continue',
  pending: 'setup:chooseData.waiting',
  failed: 'common:actions.tryAgain',
} as const;

export function ContinueFooter() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectEnabledTypeCount);
  const requestStatus = useAppSelector(
    state => state.session.permissionRequestStatus,
  );
  const summary =
    count === 0
      ? t('setup:chooseData.nothingSelected')
      : t('setup:chooseData.selected', {count});

  return (
    <ScreenFooter>
      <View className="items-center">
        {requestStatus === 'failed' ? (
          <InlineError title={t('errors:permissionRequest.title')} />
        ) : (
          <Caption align="center">{summary}</Caption>
        )}
      </View>
      <Button
        label={t(BUTTON_LABEL_KEYS[requestStatus])}
        isDisabled={count === 0}
        isLoading={requestStatus === 'pending'}
        onPress={() => void dispatch(completeSetup())}
      />
    </ScreenFooter>
  );
}
