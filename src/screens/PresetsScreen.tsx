import {useFocusEffect, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoPresets} from '@/components/presets/NoPresets';
import {PresetList} from '@/components/presets/PresetList';
import {Screen} from '@/components/ui/Screen';
import {usePresetStore} from '@/hooks/useStores';

export function PresetsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasPresets = usePresetStore(state => state.presets.length > 0);
  const reloadPresets = usePresetStore(state => state.reloadPresets);
  // The plug-in saves presets from another process.
  useFocusEffect(reloadPresets);
  return (
    <Screen
      title={t('presets.title')}
      subtitle={t('presets.subtitle')}
      isScrollable={!hasPresets}
      testID="screen-presets">
      {hasPresets ? (
        <PresetList />
      ) : (
        <NoPresets onOpenPerform={() => navigation.navigate('perform')} />
      )}
    </Screen>
  );
}
