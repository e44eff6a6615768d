import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {ReadoutBar} from '@/components/perform/ReadoutBar';
import {Text} from '@/components/ui/Text';
import {useAccentColor} from '@/hooks/useAccentColor';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {useHandStore, useSettingsStore} from '@/hooks/useStores';
import {useVisibleSubscription} from '@/hooks/useVisibleSubscription';
import {getHandAxes} from '@/services/gesture/gestureFrame';
import {SPACING} from '@/theme/metrics';

const BAR_HEIGHT = 12;

/** The openness axis of the hand in view, after the hand range is applied. */
export function OpennessMeter(): ReactElement {
  const {t} = useTranslation();
  const color = useAccentColor();
  const [size, handleLayout] = useMeasuredSize();
  const handRange = useSettingsStore(state => state.settings.handRange);
  const onFrame = useHandStore(state => state.onFrame);
  const position = useSharedValue(0);
  const [percent, setPercent] = useState<number | null>(null);

  useVisibleSubscription(onFrame, frame => {
    const openness = frame ? getHandAxes(frame, handRange).handOpenness : undefined;
    position.set(openness ?? 0);
    setPercent(openness === undefined ? null : Math.round(openness * 100));
  });

  return (
    <View accessible onLayout={handleLayout} style={styles.meter}>
      <View style={styles.header}>
        <Text variant="label" style={styles.label}>
          {t('effects.axes.handOpenness')}
        </Text>
        <Text variant="value" testID="hand-openness" style={{color}}>
          {percent === null ? '–' : `${percent}%`}
        </Text>
      </View>
      <View style={styles.bar}>
        {size && (
          <ReadoutBar position={position} width={size.width} height={BAR_HEIGHT} color={color} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {gap: SPACING.sm},
  header: {flexDirection: 'row', gap: SPACING.sm},
  label: {flex: 1},
  bar: {height: BAR_HEIGHT},
});
