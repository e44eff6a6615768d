import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/ui/Text';
import {usePresetStore, useSettingsStore, useSoundStore} from '@/hooks/useStores';
import {COMPACT_FONT_SCALE, RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';

/** The loaded preset's name, and whether the sound has been edited since. */
export function PresetStatus(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const presetId = useSettingsStore(state => state.settings.lastPresetId);
  const presets = usePresetStore(state => state.presets);
  const preset = useMemo(() => presets.find(({id}) => id === presetId), [presets, presetId]);
  const isChanged = useSoundStore(state => preset !== undefined && !state.matchesPreset(preset));
  return (
    <View accessible style={styles.status}>
      <Text
        variant={preset ? 'captionStrong' : 'caption'}
        color={preset ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        testID="preset-name"
        style={styles.name}>
        {preset?.name ?? t('perform.preset.none')}
      </Text>
      {isChanged && (
        <View style={styles.badge}>
          <Text
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            testID="preset-changed">
            {t('perform.preset.changed')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  status: {flexDirection: 'row', gap: SPACING.sm},
  name: {flexShrink: 1},
  badge: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
}));
