import type {ComponentType, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Icon, type IconName} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {COMPACT_FONT_SCALE, SPACING} from '@/theme/metrics';

/** The picture gets the height that the text and the button leave. */
const TEXT_HEIGHT = 104;
const BUTTON_HEIGHT = 56;
const MIN_PICTURE_HEIGHT = 40;

interface StageMessageProps {
  picture: IconName | ComponentType<{maxHeight: number}>;
  title: string;
  hint: string;
  action?: {label: string; onPress(): void};
  /** The button gets `<testID>-action`. */
  testID: string;
}

/** Fills the place of the camera preview or the tilt bubble. */
export function StageMessage({
  picture: Picture,
  title,
  hint,
  action,
  testID,
}: StageMessageProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const pictureHeight = (size?.height ?? 0) - TEXT_HEIGHT - (action ? BUTTON_HEIGHT : 0);
  return (
    <View onLayout={handleLayout} testID={testID} style={styles.frame}>
      <ScrollView
        alwaysBounceVertical={false}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.content}>
        {pictureHeight >= MIN_PICTURE_HEIGHT &&
          (typeof Picture === 'string' ? (
            <Icon name={Picture} size={28} color="textSecondary" />
          ) : (
            <Picture maxHeight={pictureHeight} />
          ))}
        <View accessible style={styles.texts}>
          <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="label" style={styles.text}>
            {title}
          </Text>
          <Text
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="caption"
            color="textSecondary"
            style={styles.text}>
            {hint}
          </Text>
        </View>
        {action && <Button {...action} variant="primary" testID={`${testID}-action`} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md},
  texts: {maxWidth: 320, gap: SPACING.xs},
  text: {textAlign: 'center'},
});
