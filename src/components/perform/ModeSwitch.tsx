import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {useSoundStore, useTiltStore} from '@/hooks/useStores';
import {CONTROL_MODES} from '@/types/gesture';

interface ModeSwitchProps {
  isCameraAvailable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ModeSwitch({isCameraAvailable = true, style}: ModeSwitchProps): ReactElement {
  const {t} = useTranslation();
  const mode = useSoundStore(state => state.sound.controlMode);
  const setControlMode = useSoundStore(state => state.setControlMode);
  const isMotionAvailable = useTiltStore(state => state.availability === 'available');
  const availability = {camera: isCameraAvailable, motion: isMotionAvailable, off: true};
  const options = CONTROL_MODES.map(value => ({
    value,
    label: t(`effects.modes.${value}`),
    disabled: !availability[value],
    testID: `mode-${value}`,
  }));
  return (
    <SegmentedControl
      label={t('perform.controlMode')}
      options={options}
      value={mode}
      onChange={setControlMode}
      style={style}
    />
  );
}
