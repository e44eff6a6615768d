import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Section} from '@/components/ui/Section';
import {SPACING} from '@/theme/metrics';
import {GestureEditor, type GestureEditorProps} from './GestureEditor';
import {ParameterControl} from './ParameterControl';

/** One parameter's value and gesture mappings. Each child becomes a further row of the card. */
export function ParameterCard({
  param,
  modes,
  children,
}: PropsWithChildren<GestureEditorProps>): ReactElement {
  return (
    <Section testID={`parameter-${param.key}`}>
      <View style={styles.editors}>
        <ParameterControl key={param.key} param={param} />
        <GestureEditor param={param} modes={modes} />
      </View>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  editors: {gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.xs},
});
