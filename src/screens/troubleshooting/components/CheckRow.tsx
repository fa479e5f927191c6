import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import type {Action} from '../../../components/Action';
import {Button} from '../../../components/Button';
import {Caption} from '../../../components/Caption';
import {ListRow} from '../../../components/ListRow';
import {StatusIcon} from '../../../components/StatusIcon';

const STATUS_APPEARANCES = {
  pending: {icon: Ellipsis, tone: 'neutral', textColor: 'muted'},
  passed: {icon: Check, tone: 'success', textColor: 'muted'},
  warning: {icon: TriangleAlert, tone: 'warning', textColor: 'warning'},
  failed: {icon: X, tone: 'danger', textColor: 'danger'},
} as const;

interface CheckRowProps {
  title: string;
  status: keyof typeof STATUS_APPEARANCES;
  summary: string;
  detail?: string;
  actions?: Action[];
}

export function CheckRow({
  title,
  status,
  summary,
  detail,
  actions = [],
}: CheckRowProps) {
  const {icon, tone, textColor} = STATUS_APPEARANCES[status];

  return (
    <>
      <ListRow
        isTopAligned
        leading={<StatusIcon icon={icon} tone={tone} />}
        title={title}
        caption={
          <>
            <Caption color={textColor} weight={detail ? 'medium' : 'regular'}>
              {summary}
            </Caption>
            {detail && `\n${detail}`}
          </>
        }
      />
      {actions.length > 0 && (
        <View className="gap-2 pb-3.5">
          {actions.map(action => (
            <Button key={action.label} variant="tinted" {...action} />
          ))}
        </View>
      )}
    </>
  );
}
