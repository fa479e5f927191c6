import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '../contexts/ThemeProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {color: 'onPrimary', fillClassName: 'bg-primary'},
  tinted: {color: 'link', fillClassName: 'bg-tint'},
  destructive: {color: 'danger', fillClassName: 'bg-dangerFill'},
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps) {
  const {palette} = useTheme();
  const {color, fillClassName} = VARIANTS[variant];

  return (
    <Touchable
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2.5 ${fillClassName} ${isDisabled ? 'opacity-40' : ''}`}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}>
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <AppText weight="medium" color={color} align="center" className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
