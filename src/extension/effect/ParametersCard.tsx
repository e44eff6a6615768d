import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ParameterControl} from '@/components/parameters/ParameterControl';
import {LevelMeter} from '@/components/perform/LevelMeter';
import {Card} from '@/components/ui/Card';
import {PARAMS_BY_EFFECT} from '@/config/effects';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {useSoundStore} from '@/hooks/useStores';
import {SPACING} from '@/theme/metrics';

/** The first that fits is used. Each minimum holds four controls with their Japanese names. */
const GRIDS = [
  {minWidth: 300, minHeight: 300, columnCount: 1, isDense: false, hasMeters: true},
  {minWidth: 500, minHeight: 160, columnCount: 2, isDense: false, hasMeters: true},
  {minWidth: 0, minHeight: 224, columnCount: 1, isDense: true, hasMeters: true},
  {minWidth: 420, minHeight: 160, columnCount: 2, isDense: false, hasMeters: false},
  {minWidth: 420, minHeight: 0, columnCount: 2, isDense: true, hasMeters: true},
  {minWidth: 0, minHeight: 0, columnCount: 2, isDense: true, hasMeters: false},
];

/** A narrower card needs the margins of its cells for their text. */
const MIN_WIDTH_WITH_CELL_MARGINS = 320;

/** All of the current effect's controls without scrolling, between the meters if they fit. */
export function ParametersCard(): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const params = PARAMS_BY_EFFECT[useSoundStore(state => state.sound.effect)];
  const grid =
    size &&
    GRIDS.find(({minWidth, minHeight}) => size.width >= minWidth && size.height >= minHeight);
  // Two controls fit as two rows in any grid, which doubles their travel.
  const cellStyle =
    grid?.columnCount === 2 && params.length > 2 ? styles.halfCell : styles.fullCell;
  const hasCellMargins = size !== null && size.width >= MIN_WIDTH_WITH_CELL_MARGINS;
  return (
    <Card onLayout={handleLayout} style={styles.card}>
      {grid?.hasMeters && <LevelMeter channel="input" />}
      {grid && (
        <View style={styles.grid}>
          {params.map(param => (
            <View key={param.key} style={[cellStyle, hasCellMargins && styles.cellMargins]}>
              <ParameterControl param={param} isDense={grid.isDense} />
            </View>
          ))}
        </View>
      )}
      {grid?.hasMeters && <LevelMeter channel="output" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, flexDirection: 'row'},
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    // The empty part of the last slider's touch target is padding enough.
    paddingBottom: 0,
  },
  fullCell: {width: '100%'},
  halfCell: {width: '48%'},
  cellMargins: {paddingHorizontal: SPACING.xs},
});
