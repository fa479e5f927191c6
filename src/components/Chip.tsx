import type {LucideIcon} from 'lucide-react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  /** One of several exclusive options, on a card. */
  option: {
    selected: {
      color: 'onPrimary',
      iconColor: 'onPrimary',
      fillClassName: 'bg-primary',
    },
    unselected: {
      color: 'content',
      iconColor: 'content',
      fillClassName: 'bg-background',
    },
  },
  /** An independent action, on the screen's background. */
  shortcut: {
    selected: {color: 'link', iconColor: 'link', fillClassName: 'bg-surface'},
    unselected: {
      color: 'content',
      iconColor: 'link',
      fillClassName: 'bg-surface',
    },
  },
} as const;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  className?: string;
}

export function Chip({
  label,
  isSelected,
  variant = 'option',
  icon,
  className = '',
  ...touchableProps
}: ChipProps) {
  const {color, iconColor, fillClassName} =
    VARIANTS[variant][isSelected ? 'selected' : 'unselected'];

  return (
    <Touchable
      className={`min-h-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-chip px-2 py-1.5 ${fillClassName} ${className}`}
      aria-selected={isSelected}
      {...touchableProps}>
      {icon && <Icon icon={icon} color={iconColor} size={16} />}
      <AppText
        variant="label"
        weight={isSelected ? 'medium' : 'regular'}
        color={color}
        className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
