import {useEffect, useRef, type RefObject} from 'react';
import {AccessibilityInfo, Platform, type Text} from 'react-native';

/**
 * Returns the ref for a heading, and moves VoiceOver to it once `isOnScreen`. iOS does that by
 * itself only for a presented view controller.
 */
export function useAccessibilityFocus(isOnScreen = true): RefObject<Text | null> {
  const headingRef = useRef<Text>(null);
  useEffect(() => {
    if (!isOnScreen || Platform.OS !== 'ios') {
      return undefined;
    }
    // The event is not queued behind the mount, so the native view may not exist yet.
    const frameId = requestAnimationFrame(() => {
      if (headingRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isOnScreen]);
  return headingRef;
}
