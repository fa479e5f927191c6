import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {BackgroundRefreshCheck} from './components/BackgroundRefreshCheck';
import {BackgroundSyncCheck} from './components/BackgroundSyncCheck';
import {DelayCauses} from './components/DelayCauses';
import {HealthAccessSteps} from './components/HealthAccessSteps';
import {HealthDataCheck} from './components/HealthDataCheck';
import {HubCheck} from './components/HubCheck';
import {NetworkCheck} from './components/NetworkCheck';
import {useConnectionChecks} from './useConnectionChecks';

export function TroubleshootingScreen() {
  const {t} = useTranslation();
  const {networkResult, hubResult, runChecks} = useConnectionChecks();

  return (
    <Screen>
      <StackHeader title={t('troubleshooting:title')} />
      <ScrollContent>
        <RowGroup>
          <NetworkCheck result={networkResult} />
          <HubCheck result={hubResult} />
          <BackgroundRefreshCheck />
          <BackgroundSyncCheck />
          <HealthDataCheck />
        </RowGroup>
        <Button
          icon={RefreshCw}
          label={t('troubleshooting:checkAgain')}
          isLoading={hubResult === 'checking'}
          onPress={() => void runChecks()}
        />
        <HealthAccessSteps />
        <DelayCauses />
      </ScrollContent>
    </Screen>
  );
}
