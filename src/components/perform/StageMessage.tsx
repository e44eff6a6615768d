import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {SPACING} from '@/theme/metrics';

/** Below this height the picture gives its room to the text. */
const MIN_HEIGHT_WITH_PICTURE = 200;

interface StageMessageProps {
  picture: ReactNode;
  title: string;
  hint: string;
  action?: {label: string; onPress(): void};
  /** The button gets `<testID>-action`. */
  testID: string;
}

/** Fills the place of the camera preview or the tilt bubble. */
export function StageMessage({
  picture,
  title,
  hint,
  action,
  testID,
}: StageMessageProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View onLayout={handleLayout} testID={testID} style={styles.frame}>
      <ScrollView
        alwaysBounceVertical={false}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.content}>
        {size && size.height >= MIN_HEIGHT_WITH_PICTURE && picture}
        <View accessible style={styles.texts}>
          <Text variant="label" style={styles.text}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.text}>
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
