import {useTranslation} from 'react-i18next';

import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {StorageBanner} from '../../components/StorageBanner';
import {ContinueFooter} from './components/ContinueFooter';
import {TypeEditor} from './components/TypeEditor';

export function ChooseDataScreen() {
  const {t} = useTranslation();

  return (
    <Screen>
      <StackHeader title={t('setup:chooseData.title')} setupStep={2} />
      <TypeEditor header={<StorageBanner />} />
      <ContinueFooter />
    </Screen>
  );
}
