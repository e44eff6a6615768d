import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CameraStage} from '@/components/perform/CameraStage';
import {Card} from '@/components/ui/Card';
import {Sheet} from '@/components/ui/Sheet';
import {SheetScrollView} from '@/components/ui/SheetScrollView';
import {useFormFactor} from '@/hooks/useRootSize';
import {useCameraStore} from '@/hooks/useStores';
import {SPACING} from '@/theme/metrics';
import {HandRangeControls} from './HandRangeControls';
import {OpennessMeter} from './OpennessMeter';
import {useHandRangeText} from './useHandRangeText';

/** Runs the camera for as long as it is open, whatever the control mode. */
export function HandRangeSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const handRangeText = useHandRangeText();
  const isSideBySide = useFormFactor() === 'phoneLandscape';
  const setCalibrating = useCameraStore(state => state.setCalibrating);

  useEffect(() => {
    setCalibrating(true);
    return () => setCalibrating(false);
  }, [setCalibrating]);

  return (
    <Sheet
      title={t('settings.handRange.label')}
      subtitle={handRangeText}
      onClose={onClose}
      testID="hand-range-sheet">
      <SheetScrollView>
        <View style={[styles.layout, isSideBySide && styles.sideBySide]}>
          <Card style={styles.preview}>
            <CameraStage />
          </Card>
          <View style={[styles.controls, isSideBySide && styles.column]}>
            <OpennessMeter />
            <HandRangeControls />
          </View>
        </View>
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  layout: {flexGrow: 1, gap: SPACING.lg},
  sideBySide: {flexDirection: 'row'},
  preview: {flex: 1, minHeight: 200, padding: SPACING.sm},
  controls: {justifyContent: 'center', gap: SPACING.md},
  column: {flex: 1},
});
