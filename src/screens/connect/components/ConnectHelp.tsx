import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wifi from 'lucide-react-native/icons/wifi';
import {useTranslation} from 'react-i18next';

import {InfoRow} from '../../../components/InfoRow';
import {Note} from '../../../components/Note';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {ILLUSTRATION_COLORS} from '../../../themes/illustrationColors';

export function ConnectHelp() {
  const {t} = useTranslation();

  return (
    <>
      <RowGroup>
        <InfoRow
          icon={MapPin}
          color={ILLUSTRATION_COLORS.blue}
          title={t('setup:connect.hints.location.title')}
          text={t('setup:connect.hints.location.text')}
        />
        <InfoRow
          icon={KeyRound}
          color={ILLUSTRATION_COLORS.green}
          title={t('setup:connect.hints.keychain.title')}
          text={t('setup:connect.hints.keychain.text')}
        />
      </RowGroup>
      <SectionTitle title={t('setup:connect.urlChoice.title')} />
      <RowGroup>
        <InfoRow
          icon={Globe}
          color={ILLUSTRATION_COLORS.indigo}
          title={t('setup:connect.urlChoice.remote.title')}
          text={t('setup:connect.urlChoice.remote.text')}
        />
        <InfoRow
          icon={Wifi}
          color={ILLUSTRATION_COLORS.amber}
          title={t('setup:connect.urlChoice.direct.title')}
          text={t('setup:connect.urlChoice.direct.text')}
        />
      </RowGroup>
      <Note text={t('setup:connect.urlChoice.cloudNote')} />
    </>
  );
}
