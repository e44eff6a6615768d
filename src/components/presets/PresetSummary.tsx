import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {COMPACT_FONT_SCALE, RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import type {Preset} from '@/types/sound';

interface PresetSummaryProps {
  preset: Preset;
  isLoaded: boolean;
}

export function PresetSummary({preset, isLoaded}: PresetSummaryProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateTime} = useFormatters();
  return (
    <>
      <View style={styles.header}>
        <Text variant="label" testID="preset-row-name" style={styles.name}>
          {preset.name}
        </Text>
        {isLoaded && (
          <View testID="preset-loaded" style={styles.badge}>
            <Text variant="small" color="textInverse" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t('presets.loaded')}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.details}>
        <Text variant="captionStrong" color="textSecondary">
          {t(`effects.names.${preset.effect}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDateTime(preset.updatedAt)}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  name: {flexShrink: 1, minWidth: 0},
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
}));
