import {useTranslation} from 'react-i18next';

import {Caption} from '../../components/Caption';
import {PermissionBanner} from '../../components/PermissionBanner';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectEnabledTypeCount} from '../../store/selectors';
import {TypeEditor} from './components/TypeEditor';

/** It selects the count itself, so that a toggle does not render the list again. */
function SharedTypeCount() {
  const {t} = useTranslation();
  const count = useAppSelector(selectEnabledTypeCount);

  return <Caption>{t('common:typesShared', {count})}</Caption>;
}

export function DataScreen() {
  const {t} = useTranslation();

  return (
    <Screen>
      <TypeEditor
        header={
          <TabHeader title={t('data:title')} trailing={<SharedTypeCount />}>
            <PermissionBanner />
          </TabHeader>
        }
      />
    </Screen>
  );
}
