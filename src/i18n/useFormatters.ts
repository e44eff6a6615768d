import type {Language} from '@/types/settings';
import {useLanguage} from './useLanguage';

export type FractionDigits = 0 | 1 | 2;

export interface Formatters {
  /** `fractionDigits` defaults to 0. */
  formatNumber(value: number, fractionDigits?: FractionDigits): string;
  formatDateTime(isoDate: string): string;
}

/** Four-digit values such as 1760 Hz are written without a separator, as on audio equipment. */
const MIN_GROUPED_VALUE = 10000;

function createFormatters(language: Language): Formatters {
  const createNumberFormats = (useGrouping: boolean): Intl.NumberFormat[] =>
    [0, 1, 2].map(
      digits =>
        new Intl.NumberFormat(language, {
          minimumFractionDigits: digits,
          maximumFractionDigits: digits,
          useGrouping,
        }),
    );
  const groupedFormats = createNumberFormats(true);
  const plainFormats = createNumberFormats(false);
  const dateTimeFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return {
    formatNumber(value, fractionDigits = 0) {
      const formats = Math.abs(value) < MIN_GROUPED_VALUE ? plainFormats : groupedFormats;
      // A small negative value would otherwise be written as "-0".
      const roundsToZero = Math.abs(value) < 0.5 / 10 ** fractionDigits;
      return formats[fractionDigits].format(roundsToZero ? 0 : value);
    },
    formatDateTime: isoDate => dateTimeFormat.format(new Date(isoDate)),
  };
}

// Built once: constructing an Intl format is too slow for readouts that change 30 times a second.
const FORMATTERS = {en: createFormatters('en'), ja: createFormatters('ja')};

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
