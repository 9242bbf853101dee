import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Reads `text` aloud when it appears. VoiceOver ignores the `alert` role. */
export const useAnnouncement = (text: string | undefined): void => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
