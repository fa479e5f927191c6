import BatteryLow from 'lucide-react-native/icons/battery-low';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Power from 'lucide-react-native/icons/power';
import {useTranslation} from 'react-i18next';

import {InfoRow} from '../../../components/InfoRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {ILLUSTRATION_COLORS} from '../../../themes/illustrationColors';

const CAUSES = [
  {id: 'locked', icon: Lock, color: ILLUSTRATION_COLORS.indigo},
  {id: 'forceQuit', icon: Power, color: ILLUSTRATION_COLORS.red},
  {id: 'lowPower', icon: BatteryLow, color: ILLUSTRATION_COLORS.amber},
  {id: 'awayFromHome', icon: MapPin, color: ILLUSTRATION_COLORS.blue},
] as const;

export function DelayCauses() {
  const {t} = useTranslation();

  return (
    <>
      <SectionTitle title={t('troubleshooting:delays.title')} />
      <RowGroup>
        {CAUSES.map(({id, icon, color}) => (
          <InfoRow
            key={id}
            icon={icon}
            color={color}
            title={t(`troubleshooting:delays.${id}.title`)}
            text={t(`troubleshooting:delays.${id}.text`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
