import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {useLocale} from '../contexts/LocaleProvider';
import {useTheme} from '../contexts/ThemeProvider';
import {useAppSelector} from '../hooks/storeHooks';
import {AboutScreen} from '../screens/about/AboutScreen';
import {AttemptDetailScreen} from '../screens/attemptDetail/AttemptDetailScreen';
import {ConnectScreen} from '../screens/connect/ConnectScreen';
import {ChooseDataScreen} from '../screens/data/ChooseDataScreen';
import {LanguageScreen} from '../screens/language/LanguageScreen';
import {TroubleshootingScreen} from '../screens/troubleshooting/TroubleshootingScreen';
import {WelcomeScreen} from '../screens/welcome/WelcomeScreen';
import type {RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const CHOOSE_DATA_STATE: InitialState = {
  routes: [{name: 'Welcome'}, {name: 'Connect'}, {name: 'ChooseData'}],
};

export function RootNavigator() {
  const {direction} = useLocale();
  const {colorScheme, palette} = useTheme();
  const isSetupComplete = useAppSelector(state => state.config.isSetupComplete);
  const isChoosingData = useAppSelector(
    ({config}) =>
      !config.isSetupComplete && config.connectionState !== 'notSet',
  );

  return (
    <NavigationContainer
      direction={direction}
      initialState={isChoosingData ? CHOOSE_DATA_STATE : undefined}
      theme={{
        ...DefaultTheme,
        dark: colorScheme === 'dark',
        colors: {...DefaultTheme.colors, background: palette.background},
      }}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isSetupComplete ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ReplaceUrl" component={ConnectScreen} />
            <Stack.Screen
              name="AttemptDetail"
              component={AttemptDetailScreen}
            />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen
              name="Troubleshooting"
              component={TroubleshootingScreen}
            />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <>
            <Stack.Screen
              name="Welcome"
              component={WelcomeScreen}
              options={{animationTypeForReplace: 'pop'}}
            />
            <Stack.Screen name="Connect" component={ConnectScreen} />
            <Stack.Screen name="ChooseData" component={ChooseDataScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
