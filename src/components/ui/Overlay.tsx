import {Portal} from '@gorhom/portal';
import {useId, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface OverlayProps {
  label: string;
  /** Called for VoiceOver's escape gesture. */
  onEscape(): void;
  testID: string;
  children: ReactNode;
}

/**
 * A modal layer over the whole root, the tab bar included. It stays inside the root view, because
 * a plug-in has no window of its own. Its children see only the contexts above `UiRoot`'s children.
 */
export function Overlay({label, onEscape, testID, children}: OverlayProps): ReactElement {
  // The portal host renders all overlays as one list.
  const key = useId();
  return (
    <Portal>
      <View
        key={key}
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onEscape}
        testID={testID}
        style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
