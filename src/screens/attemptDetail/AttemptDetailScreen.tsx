import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';

import type {Action} from '../../components/Action';
import {getAttemptAppearance} from '../../components/getAttemptAppearance';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {StatusMessage} from '../../components/StatusMessage';
import {describeAttempt} from '../../lib/history/describeAttempt';
import type {SyncErrorCode} from '../../lib/sync/SyncAttempt';
import {getRemedyRoute} from '../../navigation/getRemedyRoute';
import type {RootStackParamList} from '../../navigation/routes';
import {AttemptFields} from './components/AttemptFields';
import {AttemptTypeList} from './components/AttemptTypeList';

const REMEDY_LABEL_KEYS = {
  ReplaceUrl: 'common:actions.replaceUrl',
  Troubleshooting: 'troubleshooting:title',
} as const;

export function AttemptDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'AttemptDetail'>) {
  const {t} = useTranslation();
  const {attempt} = route.params;

  function createRemedyAction(errorCode: SyncErrorCode): Action {
    const routeName = getRemedyRoute(errorCode);
    return {
      label: t(REMEDY_LABEL_KEYS[routeName]),
      onPress: () => navigation.navigate(routeName),
    };
  }

  return (
    <Screen>
      <StackHeader title={t('history:detail.title')} />
      <AttemptTypeList
        attempt={attempt}
        header={
          <>
            <StatusMessage
              {...getAttemptAppearance(attempt)}
              {...describeAttempt(t, attempt)}
              action={
                attempt.result === 'failed'
                  ? createRemedyAction(attempt.errorCode)
                  : undefined
              }
            />
            <AttemptFields attempt={attempt} />
          </>
        }
      />
    </Screen>
  );
}
