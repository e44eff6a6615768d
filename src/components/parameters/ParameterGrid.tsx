import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '@/components/ui/Card';
import {PARAMS_BY_EFFECT} from '@/config/effects';
import {useSoundStore} from '@/hooks/useStores';
import {SPACING} from '@/theme/metrics';
import {ParameterControl} from './ParameterControl';

/** The same for every effect, so that changing the effect moves nothing else on the screen. */
const ROW_COUNT = 2;

/** The current effect's controls, which a tablet has room for on Perform. */
export function ParameterGrid(): ReactElement {
  const params = useSoundStore(state => PARAMS_BY_EFFECT[state.sound.effect]);
  const columnCount = Math.ceil(params.length / ROW_COUNT);
  return (
    <Card style={styles.grid}>
      {params.map(param => (
        <View key={param.key} style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          <ParameterControl param={param} testIDPrefix="perform-" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  cell: {paddingHorizontal: SPACING.md},
});
