import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useIsVisible} from './useIsVisible';

/** Has VoiceOver read `text` when it appears or changes, since iOS has no live regions. */
export function useAnnouncement(text: string | null): void {
  const isVisible = useIsVisible();

  useEffect(() => {
    if (text && isVisible) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, isVisible]);
}
