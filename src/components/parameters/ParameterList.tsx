import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PARAMS_BY_EFFECT} from '@/config/effects';
import {useSoundStore} from '@/hooks/useStores';
import {SPACING} from '@/theme/metrics';
import {ParameterControl} from './ParameterControl';

interface ParameterListProps {
  columnCount: number;
  testIDPrefix?: string;
}

/** A grid of the current effect's controls. */
export function ParameterList({columnCount, testIDPrefix}: ParameterListProps): ReactElement {
  const effect = useSoundStore(state => state.sound.effect);
  return (
    <View style={styles.grid}>
      {PARAMS_BY_EFFECT[effect].map(param => (
        <View key={param.key} style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          <ParameterControl param={param} testIDPrefix={testIDPrefix} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginHorizontal: -SPACING.md},
  cell: {paddingHorizontal: SPACING.md},
});
