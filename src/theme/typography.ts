import type {TextStyle} from 'react-native';

export const TYPOGRAPHY = {
  title: {fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  label: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  value: {fontSize: 16, lineHeight: 22, fontWeight: '600', fontVariant: ['tabular-nums']},
  body: {fontSize: 15, lineHeight: 21},
  control: {fontSize: 14, lineHeight: 18, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  small: {fontSize: 11, lineHeight: 13, fontWeight: '600'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
