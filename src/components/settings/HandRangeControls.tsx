import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {DEFAULT_SETTINGS} from '@/config/defaults';
import {FULL_HAND_RANGE} from '@/config/limits';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useHandStore, useSettingsStore} from '@/hooks/useStores';
import type {TextColor} from '@/theme/colors';
import {SPACING} from '@/theme/metrics';
import {TYPOGRAPHY} from '@/theme/typography';
import type {HandRange} from '@/types/gesture';

const RANGE_ENDS = ['closed', 'open'] as const;

interface CaptureMessage {
  text: string;
  color: TextColor;
}

export function HandRangeControls(): ReactElement {
  const {t} = useTranslation();
  const captureHandRange = useHandStore(state => state.captureHandRange);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const [message, setMessage] = useState<CaptureMessage | null>(null);
  useAnnouncement(message?.text ?? null);

  function captureEnd(end: keyof HandRange): void {
    const result = captureHandRange(end);
    setMessage(
      result === 'saved'
        ? {text: t(`settings.handRange.saved.${end}`), color: 'success'}
        : {text: t(`settings.handRange.errors.${result}`), color: 'warning'},
    );
  }

  function setRange(handRange: HandRange): void {
    updateSettings({handRange});
    setMessage(null);
  }

  return (
    <View style={styles.controls}>
      <Text
        variant="caption"
        color={message?.color ?? 'textSecondary'}
        testID="hand-range-message"
        style={styles.message}>
        {message?.text ?? t('settings.handRange.instructions')}
      </Text>
      <View style={styles.buttons}>
        {RANGE_ENDS.map(end => (
          <Button
            key={end}
            label={t(`settings.handRange.capture.${end}`)}
            variant="primary"
            onPress={() => captureEnd(end)}
            testID={`hand-range-${end}`}
            style={styles.button}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('settings.handRange.widen')}
          onPress={() => setRange(FULL_HAND_RANGE)}
          testID="hand-range-full"
          style={styles.button}
        />
        <Button
          label={t('settings.handRange.reset')}
          onPress={() => setRange(DEFAULT_SETTINGS.handRange)}
          testID="hand-range-reset"
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: SPACING.sm},
  // Two lines, so that a shorter message does not resize the preview above it.
  message: {minHeight: 2 * TYPOGRAPHY.caption.lineHeight},
  buttons: {flexDirection: 'row', gap: SPACING.sm},
  button: {flex: 1},
});
