import {useNavigation, type NavigationProp} from '@react-navigation/native';

import type {RootStackParamList} from './routes';

export function useAppNavigation() {
  return useNavigation<NavigationProp<RootStackParamList>>();
}
