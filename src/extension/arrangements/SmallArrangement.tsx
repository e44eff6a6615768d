import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BypassButton} from '@/components/perform/BypassButton';
import {Button, type ButtonVariant} from '@/components/ui/Button';
import {useSoundStore} from '@/hooks/useStores';
import type {SoundState} from '@/store/soundStore';
import {FittedEffectSelector} from '../effect/FittedEffectSelector';
import {ParametersCard} from '../effect/ParametersCard';
import type {PanelActions} from '../PanelActions';
import {usePanelLayout} from '../panelLayout';
import {PanelRow} from '../PanelRow';
import {PresetsButton} from '../presets/PresetsButton';

const MIN_HEIGHT_WITH_FOOTER = 228;

/** The button stands for the whole Motion card, so it shows whether tilt is on or held. */
function selectMotionVariant({sound, isHeld}: SoundState): ButtonVariant {
  if (isHeld) {
    return 'engaged';
  }
  return sound.controlMode === 'motion' ? 'primary' : 'secondary';
}

export function SmallArrangement({onOpenPage}: PanelActions): ReactElement {
  const {t} = useTranslation();
  const {height, gap} = usePanelLayout();
  const motionVariant = useSoundStore(selectMotionVariant);
  const hasFooter = height >= MIN_HEIGHT_WITH_FOOTER;
  const motionLabel = t('effects.modes.motion');
  const motionButton = (
    <Button
      icon="smartphone"
      aria-label={motionLabel}
      label={hasFooter ? motionLabel : undefined}
      variant={motionVariant}
      onPress={() => onOpenPage('motion')}
      testID="open-motion"
      style={!hasFooter && styles.fill}
    />
  );

  return (
    <>
      <PanelRow>
        <FittedEffectSelector size="compact" />
        <BypassButton hasLabel={false} />
      </PanelRow>
      <PanelRow style={styles.fill}>
        <ParametersCard />
        {!hasFooter && (
          <View style={{gap}}>
            {motionButton}
            <Button
              icon="bookmark"
              aria-label={t('common.tabs.presets')}
              onPress={() => onOpenPage('presets')}
              testID="open-presets"
              style={styles.fill}
            />
          </View>
        )}
      </PanelRow>
      {hasFooter && (
        <PanelRow>
          <PresetsButton onPress={() => onOpenPage('presets')} style={styles.fill} />
          {motionButton}
        </PanelRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
