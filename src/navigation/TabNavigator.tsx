import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';

import {DataScreen} from '../screens/data/DataScreen';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  Glyph: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({color, size}) => <Glyph color={color} size={size} />,
  };
}

export function TabNavigator() {
  const {t} = useTranslation();

  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('home:title'), House)}
      />
      <Tab.Screen
        name="Data"
        component={DataScreen}
        options={createTabOptions(t('data:title'), HeartPulse)}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('history:title'), RotateCcwClock)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings:title'), Settings)}
      />
    </Tab.Navigator>
  );
}
