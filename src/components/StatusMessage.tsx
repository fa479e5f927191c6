import {View} from 'react-native';

import type {Action} from './Action';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {StatusIcon, type StatusAppearance} from './StatusIcon';

interface StatusMessageProps extends StatusAppearance {
  title: string;
  text: string;
  action?: Action;
}

/** A card for an empty state or an outcome, with the next step. */
export function StatusMessage({
  icon,
  tone,
  title,
  text,
  action,
}: StatusMessageProps) {
  return (
    <Card className="gap-1">
      <View accessible className="items-center gap-1.5 py-3">
        <StatusIcon icon={icon} tone={tone} isLarge />
        <AppText
          variant="heading"
          weight="medium"
          align="center"
          className="mt-2">
          {title}
        </AppText>
        <AppText variant="label" color="muted" align="center" className="px-2">
          {text}
        </AppText>
      </View>
      {action && (
        <Button
          variant={tone === 'danger' ? 'primary' : 'tinted'}
          {...action}
        />
      )}
    </Card>
  );
}
