import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EffectGlyph} from '@/components/perform/EffectGlyph';
import {EffectSelector} from '@/components/perform/EffectSelector';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Text} from '@/components/ui/Text';
import {EFFECT_TYPES} from '@/config/parameterTable';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {useSoundStore} from '@/hooks/useStores';
import {useLanguage} from '@/i18n/useLanguage';
import type {Language} from '@/types/settings';

const MIN_WIDTH_FOR_ALL_NAMES: Record<Language, number> = {en: 296, ja: 340};

/** Shows the selected effect by its name, and the other four by their pictograms. */
function NarrowEffectSelector(): ReactElement {
  const {t} = useTranslation();
  const effect = useSoundStore(state => state.sound.effect);
  const setEffect = useSoundStore(state => state.setEffect);
  return (
    <SegmentedControl
      label={t('perform.effect')}
      options={EFFECT_TYPES.map(value => ({
        value,
        label: t(`effects.names.${value}`),
        testID: `effect-${value}`,
      }))}
      value={effect}
      onChange={setEffect}
      renderOption={({value, label}, color) =>
        value === effect ? (
          <Text variant="small" color={color} style={styles.name}>
            {value === 'ringmod' ? t('effects.ringmodSegment') : label}
          </Text>
        ) : (
          <EffectGlyph effect={value} width={30} color={color} />
        )
      }
    />
  );
}

/** Takes the free width of its row, and names all five effects if that is enough. */
export function FittedEffectSelector({size}: {size: 'compact' | 'regular'}): ReactElement {
  const [frame, handleLayout] = useMeasuredSize();
  const minWidth = MIN_WIDTH_FOR_ALL_NAMES[useLanguage()];
  return (
    <View onLayout={handleLayout} style={styles.frame}>
      {frame && frame.width < minWidth ? <NarrowEffectSelector /> : <EffectSelector size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  name: {textAlign: 'center', letterSpacing: -0.3},
});
