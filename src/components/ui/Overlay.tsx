import {Portal, PortalHost, PortalProvider} from '@gorhom/portal';
import {useId, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

interface OverlayProps extends PropsWithChildren {
  layer: 'sheet' | 'dialog';
  label: string;
  /** Called for VoiceOver's escape gesture. */
  onEscape(): void;
  testID: string;
}

/**
 * A modal view hides its siblings from VoiceOver. The layers are nested so that a dialog hides a
 * sheet, and the sheet does not hide the dialog.
 */
export function OverlayLayers({children}: PropsWithChildren): ReactElement {
  return (
    <PortalProvider rootHostName="dialog">
      <View collapsable={false} style={styles.fill}>
        {children}
        <PortalHost name="sheet" />
      </View>
    </PortalProvider>
  );
}

/**
 * A modal view over the whole root, the tab bar included. It stays inside the root view, because
 * a plug-in has no window of its own. Its children see only the contexts above `OverlayLayers`.
 */
export function Overlay({layer, label, onEscape, testID, children}: OverlayProps): ReactElement {
  // A portal host renders its overlays as one list.
  const key = useId();
  return (
    <Portal hostName={layer}>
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

const styles = StyleSheet.create({fill: {flex: 1}});
