import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PARAMS_BY_EFFECT} from '@/config/effects';
import {useSoundStore} from '@/hooks/useStores';
import {SPACING} from '@/theme/metrics';
import {ParameterControl} from './ParameterControl';

interface ParameterListProps {
  columnCount: number;
  testIDPrefix?: string;
  isDense?: boolean;
}

/** A grid of the current effect's controls. */
export function ParameterList({
  columnCount,
  testIDPrefix,
  isDense,
}: ParameterListProps): ReactElement {
  const effect = useSoundStore(state => state.sound.effect);
  return (
    <View style={[styles.grid, isDense && styles.denseGrid]}>
      {PARAMS_BY_EFFECT[effect].map(param => (
        <View
          key={param.key}
          style={[isDense ? styles.denseCell : styles.cell, {width: `${100 / columnCount}%`}]}>
          <ParameterControl param={param} testIDPrefix={testIDPrefix} isDense={isDense} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginHorizontal: -SPACING.md},
  denseGrid: {rowGap: 0, marginHorizontal: -SPACING.sm},
  cell: {paddingHorizontal: SPACING.md},
  denseCell: {paddingHorizontal: SPACING.sm},
});
