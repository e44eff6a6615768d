import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Section} from '@/components/ui/Section';
import {SPACING} from '@/theme/metrics';
import type {ParamDefinition} from '@/types/effects';
import {GestureEditor} from './GestureEditor';
import {LearnRow} from './LearnRow';
import {ParameterControl} from './ParameterControl';

/** One parameter's value, gesture mappings and MIDI controller. */
export function ParameterCard({param}: {param: ParamDefinition}): ReactElement {
  const {t} = useTranslation();
  return (
    <Section testID={`parameter-${param.key}`}>
      <View style={styles.editors}>
        <ParameterControl key={param.key} param={param} />
        <GestureEditor param={param} />
      </View>
      <LearnRow label={t('parameters.midi')} target={{kind: 'param', target: param.key}} />
    </Section>
  );
}

const styles = StyleSheet.create({
  editors: {gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.xs},
});
