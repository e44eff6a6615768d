import type {EffectType} from '@/types/effects';

export interface Colors {
  background: string;
  surface: string;
  /** Sheets and dialogs. */
  overlay: string;
  /** The floating tab bar. */
  translucentSurface: string;
  control: string;
  border: string;
  /** Marks that carry meaning without being text: 3:1 against `surface`. */
  outline: string;
  scrim: string;
  shadow: string;
  text: string;
  textSecondary: string;
  /** On a fill of `text` or `danger`. */
  textInverse: string;
  /** The fill of a control or notice that must be seen from a distance. */
  highlight: string;
  textOnHighlight: string;
  success: string;
  warning: string;
  warningSurface: string;
  danger: string;
  dangerSurface: string;
  /** For live values only. */
  accents: Record<EffectType, string>;
}

export type TextColor =
  'text' | 'textSecondary' | 'textInverse' | 'textOnHighlight' | 'success' | 'warning' | 'danger';

export const LIGHT_COLORS: Colors = {
  background: '#FFFFFF',
  surface: '#F5F5F7',
  overlay: '#FFFFFF',
  translucentSurface: 'rgba(255, 255, 255, 0.97)',
  control: '#E7E7EB',
  border: '#DCDCE1',
  outline: '#8A8A92',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(0, 0, 0, 0.1)',
  text: '#0B0B0C',
  textSecondary: '#5C5C64',
  textInverse: '#FFFFFF',
  highlight: '#FFC72C',
  textOnHighlight: '#000000',
  success: '#13703A',
  warning: '#855400',
  warningSurface: '#FFF4D6',
  danger: '#B92020',
  dangerSurface: '#FDECEA',
  accents: {
    tremolo: '#C2410C',
    flanger: '#0B6F8A',
    phaser: '#6D28D9',
    ringmod: '#BE185D',
    autowah: '#3F7209',
  },
};

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#131315',
  overlay: '#0A0A0B',
  translucentSurface: 'rgba(24, 24, 27, 0.97)',
  control: '#26262A',
  border: '#2C2C31',
  outline: '#6C6C75',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.6)',
  text: '#F7F7F8',
  textSecondary: '#A4A4AC',
  textInverse: '#000000',
  highlight: '#FFD24D',
  textOnHighlight: '#000000',
  success: '#4ADE80',
  warning: '#FFD24D',
  warningSurface: '#261E06',
  danger: '#FF8078',
  dangerSurface: '#2E1110',
  accents: {
    tremolo: '#FF9A4D',
    flanger: '#3DD6F5',
    phaser: '#B79CFF',
    ringmod: '#FF7AB6',
    autowah: '#B4EC51',
  },
};
