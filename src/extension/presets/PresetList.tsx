import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EffectGlyph} from '@/components/perform/EffectGlyph';
import {StageMessage} from '@/components/perform/StageMessage';
import {Card} from '@/components/ui/Card';
import {Divider} from '@/components/ui/Divider';
import {getChoiceProps} from '@/components/ui/getChoiceProps';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {usePresetStore, useSettingsStore} from '@/hooks/useStores';
import {useFormatters} from '@/i18n/useFormatters';
import {SPACING} from '@/theme/metrics';
import type {Preset} from '@/types/sound';

/** By default FlashList would keep a newly saved preset above the visible rows. */
const CONTENT_POSITION = {disabled: true};

function PresetRow({preset}: {preset: Preset}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const isLoaded = useSettingsStore(state => state.settings.lastPresetId === preset.id);
  const loadPreset = usePresetStore(state => state.loadPreset);
  return (
    <Touchable
      {...getChoiceProps(isLoaded)}
      onPress={() => loadPreset(preset.id)}
      testID="preset-row"
      style={styles.row}>
      <EffectGlyph effect={preset.effect} width={28} color={isLoaded ? 'text' : 'textSecondary'} />
      <View style={styles.fill}>
        <Text variant="control" numberOfLines={2}>
          {preset.name}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.details}>
          {`${t(`effects.names.${preset.effect}`)} · ${formatDateTime(preset.updatedAt)}`}
        </Text>
      </View>
      {isLoaded && <Icon name="check" size={18} />}
    </Touchable>
  );
}

function renderPreset({item}: ListRenderItemInfo<Preset>): ReactElement {
  return <PresetRow preset={item} />;
}

/** A tap loads a preset and leaves the list open, so that several can be auditioned. */
export function PresetList(): ReactElement {
  const {t} = useTranslation();
  const presets = usePresetStore(state => state.presets);
  const reloadPresets = usePresetStore(state => state.reloadPresets);
  // Storage does not report what the app or another instance has saved.
  useEffect(() => reloadPresets(), [reloadPresets]);

  return (
    <Card style={styles.fill}>
      {presets.length === 0 ? (
        <StageMessage
          picture="bookmark"
          title={t('panel.presets.empty.title')}
          hint={t('panel.presets.empty.hint')}
          testID="presets-empty"
        />
      ) : (
        <FlashList
          role="radiogroup"
          aria-label={t('common.tabs.presets')}
          data={presets}
          keyExtractor={preset => preset.id}
          renderItem={renderPreset}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={CONTENT_POSITION}
          testID="preset-list"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  details: {fontWeight: '400'},
});
