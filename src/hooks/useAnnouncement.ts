import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has VoiceOver read `message` when it appears on the visible screen. iOS has no live regions. */
export function useAnnouncement(message: string): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isFocused, message]);
}
