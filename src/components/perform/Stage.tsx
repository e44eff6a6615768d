import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {useIsTablet} from '@/hooks/useRootSize';
import {useSoundStore, useTiltStore} from '@/hooks/useStores';
import {COMPACT_FONT_SCALE, SPACING} from '@/theme/metrics';
import {CameraStage} from './CameraStage';
import {GestureIllustration} from './GestureIllustration';
import {LevelMeter} from './LevelMeter';
import {StageMessage} from './StageMessage';
import {TiltStage} from './TiltStage';

/** What the current control mode senses, between the input and output meters. */
export function Stage(): ReactElement {
  const {t} = useTranslation();
  const isTablet = useIsTablet();
  const mode = useSoundStore(state => state.sound.controlMode);
  const hasMotion = useTiltStore(state => state.availability === 'available');
  return (
    <Card style={[styles.card, isTablet && styles.tabletCard]}>
      <LevelMeter channel="input" />
      <View style={styles.content}>
        {mode === 'camera' && <CameraStage />}
        {mode === 'motion' && <TiltStage />}
        {mode === 'off' && (
          <StageMessage
            picture={GestureIllustration}
            title={t('perform.off.title')}
            hint={t(hasMotion ? 'perform.off.hint' : 'perform.off.cameraOnlyHint')}
            testID="gestures-off"
          />
        )}
        {!hasMotion && mode !== 'motion' && (
          <Text
            variant="small"
            color="warning"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            testID="motion-unavailable"
            style={styles.note}>
            {t('perform.tilt.unavailable.note')}
          </Text>
        )}
      </View>
      <LevelMeter channel="output" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, minHeight: 132, flexDirection: 'row'},
  tabletCard: {padding: SPACING.sm},
  content: {flex: 1, gap: SPACING.xs, paddingVertical: SPACING.sm},
  note: {textAlign: 'center'},
});
