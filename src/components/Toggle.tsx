import {Switch, View} from 'react-native';

import {useTheme} from '../contexts/ThemeProvider';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({label, isOn, onChange}: ToggleProps) {
  const {palette} = useTheme();

  // `Switch` sets `alignSelf: 'flex-start'` on iOS, so only a wrapper is centered in a row.
  return (
    <View>
      <Switch
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{true: palette.accent, false: palette.separator}}
      />
    </View>
  );
}
