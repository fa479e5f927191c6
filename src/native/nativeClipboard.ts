import SystemClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../lib/services/AppServices';

export const nativeClipboard: Clipboard = {
  getText: () => SystemClipboard.getString(),
};
