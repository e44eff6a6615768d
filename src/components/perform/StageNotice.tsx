import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '@/components/ui/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {COMPACT_FONT_SCALE, RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';

interface StageNoticeProps {
  text: string;
  tone: 'info' | 'warning';
  testID: string;
}

/** One line centred over the camera preview or the tilt bubble. */
export function StageNotice({text, tone, testID}: StageNoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View style={styles.layer}>
      <View style={[styles.pill, styles[tone]]}>
        <Text
          variant={tone === 'warning' ? 'label' : 'captionStrong'}
          color={tone === 'warning' ? 'textOnHighlight' : 'textInverse'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          testID={testID}
          style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.control},
  info: {backgroundColor: colors.text},
  warning: {backgroundColor: colors.highlight},
  text: {textAlign: 'center'},
}));
