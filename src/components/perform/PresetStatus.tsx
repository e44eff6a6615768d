import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ScreenTitle} from '@/components/ui/ScreenTitle';
import {Text} from '@/components/ui/Text';
import {usePresetStore, useSettingsStore, useSoundStore} from '@/hooks/useStores';
import {COMPACT_FONT_SCALE, RADIUS, SPACING} from '@/theme/metrics';
import {TYPOGRAPHY} from '@/theme/typography';
import {createThemedStyles} from '@/theme/useColors';
import type {Preset} from '@/types/sound';

interface PresetStatusProps {
  /** Large enough to follow a set list from two metres. */
  isProminent?: boolean;
}

function useLoadedPreset(): Preset | undefined {
  const presetId = useSettingsStore(state => state.settings.lastPresetId);
  return usePresetStore(state => state.presets.find(({id}) => id === presetId));
}

function PresetName({isProminent}: PresetStatusProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const preset = useLoadedPreset();
  return (
    <Text
      variant={preset ? 'captionStrong' : 'caption'}
      color={preset ? 'text' : 'textSecondary'}
      numberOfLines={1}
      // Names in a set list often differ only at the end.
      ellipsizeMode="middle"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      testID="preset-name"
      style={[styles.name, preset && isProminent && styles.prominentName]}>
      {preset?.name ?? t('perform.preset.none')}
    </Text>
  );
}

function EditedBadge(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const preset = useLoadedPreset();
  const isChanged = useSoundStore(state => preset !== undefined && !state.matchesPreset(preset));
  if (!isChanged) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        testID="preset-changed">
        {t('perform.preset.changed')}
      </Text>
    </View>
  );
}

/** The loaded preset's name, and whether the sound has been edited since. */
export function PresetStatus({isProminent}: PresetStatusProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.line}>
      <PresetName isProminent={isProminent} />
      <EditedBadge />
    </View>
  );
}

/** The screen's title over the preset's name. A loaded preset takes the larger of the two lines. */
export function PerformTitles(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasPreset = useLoadedPreset() !== undefined;
  return (
    <View style={styles.titles}>
      {hasPreset ? (
        <View style={styles.line}>
          <Text
            role="heading"
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('perform.title')}
          </Text>
          <EditedBadge />
        </View>
      ) : (
        <ScreenTitle>{t('perform.title')}</ScreenTitle>
      )}
      <PresetName isProminent />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  titles: {flex: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  name: {flexShrink: 1},
  prominentName: {...TYPOGRAPHY.title, fontSize: 24},
  badge: {
    minHeight: TYPOGRAPHY.caption.lineHeight,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
}));
