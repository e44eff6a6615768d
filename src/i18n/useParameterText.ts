import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ParameterUnit} from '@/config/parameterTable';
import {constrainValue} from '@/services/audio/parameterScale';
import type {ParamDefinition, ParamKey} from '@/types/effects';
import {useFormatters, type FractionDigits} from './useFormatters';

type ParamName<Key = ParamKey> = Key extends `${string}.${infer Name}` ? Name : never;

export interface ParameterText {
  getName(param: ParamDefinition): string;
  /** Empty for a choice. */
  getUnit(param: ParamDefinition): string;
  formatValue(param: ParamDefinition, value: number): string;
  formatValueWithUnit(param: ParamDefinition, value: number): string;
}

const UNIT_SYMBOLS: Partial<Record<ParameterUnit, string>> = {
  hertz: 'Hz',
  milliseconds: 'ms',
  ratio: '%',
  qFactor: 'Q',
};

function getUnit(param: ParamDefinition): string {
  return UNIT_SYMBOLS[param.unit] ?? '';
}

/** Keeps three digits, also for a value that rounds up to 10 or 100. */
function getFrequencyDigits(frequencyHz: number): FractionDigits {
  if (frequencyHz < 9.995) {
    return 2;
  }
  return frequencyHz < 99.95 ? 1 : 0;
}

export function useParameterText(): ParameterText {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();

  return useMemo(() => {
    function formatValue(param: ParamDefinition, value: number): string {
      if (param.choices) {
        const choice = param.choices[constrainValue(param, value)];
        return choice === 'sine' || choice === 'square'
          ? t(`effects.shapes.${choice}`)
          : String(choice);
      }
      if (param.unit === 'ratio') {
        return formatNumber(value * 100);
      }
      return formatNumber(value, param.unit === 'hertz' ? getFrequencyDigits(value) : 1);
    }

    return {
      getName: param => t(`effects.params.${param.name as ParamName}`),
      getUnit,
      formatValue,
      formatValueWithUnit(param, value) {
        const separator = param.choices || param.unit === 'ratio' ? '' : ' ';
        return formatValue(param, value) + separator + getUnit(param);
      },
    };
  }, [t, formatNumber]);
}
