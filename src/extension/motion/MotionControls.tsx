import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CenterButton} from '@/components/perform/CenterButton';
import {HoldButton} from '@/components/perform/HoldButton';
import {ModeSwitch} from '@/components/perform/ModeSwitch';
import {Button} from '@/components/ui/Button';
import type {Size} from '@/hooks/useMeasuredSize';
import {clamp} from '@/services/math';
import {MIN_TARGET_SIZE, SPACING} from '@/theme/metrics';
import {usePanelLayout} from '../panelLayout';
import {MappingsButton} from './MappingsButton';
import {TiltDisplay} from './TiltDisplay';

/** Center and Hold side by side, with their Japanese labels. */
const LABELLED_BUTTONS_WIDTH = 228;
/** The mode switch in Japanese, which is wider than three icon buttons. */
const ICON_BUTTONS_WIDTH = 180;
/** The buttons give up their labels to keep the bubble this large. */
const MIN_BUBBLE_SIDE = 96;
const MAX_BUTTON_HEIGHT = 64;

interface MotionControlsProps {
  size: Size;
  /** Omitted where the mappings are already on screen. */
  onOpenMappings?(): void;
}

/** The bubble is beside the buttons or above them, whichever leaves it larger. */
export function MotionControls({
  size: {width, height},
  onOpenMappings,
}: MotionControlsProps): ReactElement {
  const {t} = useTranslation();
  const gap = usePanelLayout().isDense ? SPACING.xs : SPACING.sm;
  const getRowsHeight = (rowCount: number, rowHeight: number): number =>
    rowCount * (rowHeight + gap) - gap;

  const hasMappingsRow =
    onOpenMappings !== undefined && height >= getRowsHeight(3, MIN_TARGET_SIZE);
  const rowCount = hasMappingsRow ? 3 : 2;
  const minButtonsHeight = getRowsHeight(rowCount, MIN_TARGET_SIZE);
  const fitsLabelsInRow = width - LABELLED_BUTTONS_WIDTH - gap >= MIN_BUBBLE_SIDE;
  const sideInRow = Math.min(
    height,
    width - gap - (fitsLabelsInRow ? LABELLED_BUTTONS_WIDTH : ICON_BUTTONS_WIDTH),
  );
  const heightInColumn = height - minButtonsHeight - gap;
  const isRow = sideInRow >= heightInColumn;
  const buttonsHeight = isRow
    ? clamp(sideInRow, minButtonsHeight, getRowsHeight(rowCount, MAX_BUTTON_HEIGHT))
    : minButtonsHeight;
  const displaySize = isRow
    ? {width: sideInRow, height: Math.max(sideInRow, buttonsHeight)}
    : {width, height: heightInColumn};
  const hasMappingsIcon = onOpenMappings !== undefined && !hasMappingsRow;
  const hasLabels = !hasMappingsIcon && (fitsLabelsInRow || !isRow);

  return (
    <View style={[styles.controls, isRow && styles.row, {gap}]}>
      <TiltDisplay size={displaySize} />
      <View style={[isRow ? styles.fill : styles.stretch, {height: buttonsHeight, gap}]}>
        {hasMappingsRow && <MappingsButton onPress={onOpenMappings} />}
        <View style={[styles.buttonRow, {gap}]}>
          <CenterButton hasLabel={hasLabels} style={styles.fill} />
          <HoldButton hasLabel={hasLabels} style={styles.fill} />
          {hasMappingsIcon && (
            <Button
              icon="sliders"
              aria-label={t('panel.mappings')}
              onPress={onOpenMappings}
              testID="open-mappings"
              style={styles.fill}
            />
          )}
        </View>
        <ModeSwitch isCameraAvailable={false} style={styles.buttonRow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Absolute, so that the content does not change the size that it was laid out for.
  controls: {...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  // Yoga adds the free space to each row's minimum, so equal rows need equal minimums.
  buttonRow: {flex: 1, minHeight: MIN_TARGET_SIZE, flexDirection: 'row'},
  stretch: {alignSelf: 'stretch'},
});
