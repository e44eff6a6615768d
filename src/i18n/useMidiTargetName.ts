import {useTranslation} from 'react-i18next';
import {isParamKey, PARAMS_BY_KEY} from '@/config/effects';
import {isMidiAction} from '@/services/midi/midiMappings';
import type {MidiTarget} from '@/types/midi';
import {useParameterText} from './useParameterText';

/** Returns a function that names a target, such as "Phaser · Feedback" or "Next effect". */
export function useMidiTargetName(): (target: MidiTarget) => string {
  const {t} = useTranslation();
  const {getName} = useParameterText();

  return function getTargetName({kind, target}) {
    if (kind === 'param' && isParamKey(target)) {
      const param = PARAMS_BY_KEY[target];
      return `${t(`effects.names.${param.effect}`)} · ${getName(param)}`;
    }
    return kind === 'action' && isMidiAction(target)
      ? t(`learn.actions.${target}`)
      : t('learn.unknownTarget');
  };
}
