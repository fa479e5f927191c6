import type {LucideIcon} from 'lucide-react-native';
import HouseWifi from 'lucide-react-native/icons/house-wifi';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import {ActivityIndicator, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {Icon} from '../../../components/Icon';
import {useTheme} from '../../../contexts/ThemeProvider';
import type {ConnectFormErrorCode} from '../useConnectForm';

interface ConnectionDiagramProps {
  isChecking: boolean;
  errorCode: ConnectFormErrorCode | null;
}

function Endpoint({icon}: {icon: LucideIcon}) {
  return (
    <View className="size-16 items-center justify-center rounded-card bg-tint">
      <Icon icon={icon} color="link" size={28} />
    </View>
  );
}

/** iOS draws a dotted border only if it is on all four sides. */
function DottedLine() {
  const {palette} = useTheme();

  return (
    <Svg width={34} height={2}>
      <Path
        d="M1 1H34"
        stroke={palette.muted}
        strokeWidth={2}
        strokeDasharray="0.3 6"
        strokeLinecap="round"
      />
    </Svg>
  );
}

function ConnectionStatus({isChecking, errorCode}: ConnectionDiagramProps) {
  const {palette} = useTheme();

  if (isChecking) {
    return <ActivityIndicator color={palette.link} />;
  }
  if (errorCode) {
    return (
      <Icon icon={errorCode === 'notHttps' ? LockOpen : X} color="danger" />
    );
  }
  return <Icon icon={Lock} color="link" />;
}

export function ConnectionDiagram(props: ConnectionDiagramProps) {
  return (
    <View
      aria-hidden
      className="flex-row items-center justify-center gap-2.5 py-2.5">
      <Endpoint icon={Smartphone} />
      <DottedLine />
      <ConnectionStatus {...props} />
      <DottedLine />
      <Endpoint icon={HouseWifi} />
    </View>
  );
}
