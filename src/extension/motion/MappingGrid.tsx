import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {PARAMS_BY_EFFECT} from '@/config/effects';
import {useMeasuredSize, type Size} from '@/hooks/useMeasuredSize';
import {useSoundStore} from '@/hooks/useStores';
import {RADIUS} from '@/theme/metrics';
import {usePanelLayout} from '../panelLayout';
import {MappingCard} from './MappingCard';

const MIN_CARD_WIDTH = 240;
const MIN_TWO_ROW_HEIGHT = 540;

/** Two rows where they fit without scrolling, and otherwise as few as the width allows. */
function getColumnCount({width, height}: Size, cardCount: number): number {
  const preferredCount = height >= MIN_TWO_ROW_HEIGHT ? Math.ceil(cardCount / 2) : cardCount;
  return [preferredCount, 2].find(count => width / count >= MIN_CARD_WIDTH) ?? 1;
}

/** A card for each parameter of the current effect. */
export function MappingGrid(): ReactElement {
  const {gap} = usePanelLayout();
  const [size, handleLayout] = useMeasuredSize();
  const params = PARAMS_BY_EFFECT[useSoundStore(state => state.sound.effect)];

  // Too wide for one more column. The cards then grow to fill their row.
  const flexBasis = size && size.width / (getColumnCount(size, params.length) + 1);

  return (
    <ScrollView
      onLayout={handleLayout}
      alwaysBounceVertical={false}
      testID="mapping-grid"
      style={styles.scrollView}
      contentContainerStyle={[styles.grid, {gap}]}>
      {flexBasis !== null &&
        params.map(param => <MappingCard key={param.key} param={param} style={{flexBasis}} />)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flex: 1, borderRadius: RADIUS.card},
  grid: {flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch'},
});
