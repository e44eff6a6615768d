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
  let dateTimeFormat: Intl.DateTimeFormat | undefined;
  return {
    formatNumber(value, fractionDigits = 0) {
      if (Math.abs(value) >= MIN_GROUPED_VALUE) {
        return value.toLocaleString(language, {
          minimumFractionDigits: fractionDigits,
          maximumFractionDigits: fractionDigits,
        });
      }
      // A small negative value would otherwise be written as "-0".
      const roundsToZero = Math.abs(value) < 0.5 / 10 ** fractionDigits;
      // Both languages use a decimal point, so readouts avoid Intl, which is slow in Hermes.
      return (roundsToZero ? 0 : value).toFixed(fractionDigits);
    },
    formatDateTime(isoDate) {
      dateTimeFormat ??= new Intl.DateTimeFormat(language, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      });
      return dateTimeFormat.format(new Date(isoDate));
    },
  };
}

const FORMATTERS = {en: createFormatters('en'), ja: createFormatters('ja')};

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
