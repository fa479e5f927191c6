import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useEffect, useState} from 'react';
import {Animated} from 'react-native';

import {Icon} from '../../../components/Icon';
import {useTheme} from '../../../contexts/ThemeProvider';

const ROTATION_DURATION_MS = 200;

export function DisclosureChevron({isExpanded}: {isExpanded: boolean}) {
  const {isMotionReduced} = useTheme();
  const toValue = isExpanded ? 1 : 0;
  const [progress] = useState(() => new Animated.Value(toValue));
  const rotate = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '180deg'],
  });

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(toValue);
    } else {
      Animated.timing(progress, {
        toValue,
        duration: ROTATION_DURATION_MS,
        useNativeDriver: true,
      }).start();
    }
  }, [isMotionReduced, progress, toValue]);

  return (
    <Animated.View style={{transform: [{rotate}]}}>
      <Icon icon={ChevronDown} />
    </Animated.View>
  );
}
