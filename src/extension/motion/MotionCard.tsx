import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {SPACING} from '@/theme/metrics';
import {usePanelLayout} from '../panelLayout';
import {MotionControls} from './MotionControls';

interface MotionCardProps {
  /** Omitted where the mappings are already on screen. */
  onOpenMappings?(): void;
  style: StyleProp<ViewStyle>;
}

export function MotionCard({onOpenMappings, style}: MotionCardProps): ReactElement {
  const {t} = useTranslation();
  const {isDense} = usePanelLayout();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <Card style={[isDense ? styles.denseCard : styles.card, style]}>
      <View onLayout={handleLayout} testID="motion-controls" style={styles.controls}>
        {size && <MotionControls size={size} onOpenMappings={onOpenMappings} />}
      </View>
      <View style={styles.note}>
        <Icon name="camera-off" size={11} color="textSecondary" />
        <Text variant="small" color="textSecondary" style={styles.noteText}>
          {t('panel.cameraUnavailable')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.md},
  denseCard: {gap: SPACING.xs, padding: SPACING.sm, paddingBottom: SPACING.xs},
  controls: {flex: 1},
  note: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs},
  noteText: {flexShrink: 1, fontWeight: '400'},
});
