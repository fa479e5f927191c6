import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {useTheme} from '../contexts/ThemeProvider';
import {FLOATING_SHADOW} from '../themes/floatingShadow';
import {AppText} from './AppText';
import {StatusIcon, type StatusAppearance} from './StatusIcon';

const NO_ANIMATION = {type: 'timing', duration: 0} as const;

function ToastMessage({
  icon,
  tone,
  text1,
  isVisible,
}: StatusAppearance & ToastConfigParams<unknown>) {
  // A dismissed toast stays mounted outside the screen, where VoiceOver would still find it.
  return (
    <View
      accessible
      role="alert"
      aria-hidden={!isVisible}
      className="mx-3 flex-row items-center gap-3 self-stretch rounded-card border border-separator bg-surface py-1 pe-4 ps-2"
      style={FLOATING_SHADOW}>
      <StatusIcon icon={icon} tone={tone} />
      <AppText variant="label" weight="medium" className="shrink">
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = {
  success: params => <ToastMessage {...params} icon={Check} tone="success" />,
  offline: params => <ToastMessage {...params} icon={WifiOff} tone="warning" />,
  failure: params => (
    <ToastMessage {...params} icon={TriangleAlert} tone="danger" />
  ),
} satisfies ToastConfig;

export type ToastType = keyof typeof TOAST_CONFIG;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const {isMotionReduced} = useTheme();

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}
