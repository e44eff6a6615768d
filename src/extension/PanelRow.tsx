import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {usePanelLayout} from './panelLayout';

/** Sets its children side by side, with the panel's gap between them. */
export function PanelRow({style, ...props}: ViewProps): ReactElement {
  const {gap} = usePanelLayout();
  return <View style={[styles.row, {gap}, style]} {...props} />;
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
