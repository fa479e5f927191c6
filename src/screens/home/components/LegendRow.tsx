import {View} from 'react-native';

import {Caption} from '../../../components/Caption';

interface LegendRowProps {
  label: string;
  value: string;
  /** Absent for a figure that the chart does not draw. */
  color?: string;
}

export function LegendRow({label, value, color}: LegendRowProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <View
        className={`size-2 rounded-full ${color ? '' : 'border border-inactive'}`}
        style={{backgroundColor: color}}
      />
      <Caption>{label}</Caption>
      <Caption color="content" align="end" className="grow">
        {value}
      </Caption>
    </View>
  );
}
