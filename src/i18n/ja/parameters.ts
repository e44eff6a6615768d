import type {parameters as english} from '../en/parameters';

export const parameters: typeof english = {
  subtitle: '値・ジェスチャー・MIDI',
  gesture: '割り当て',
  groups: {camera: '手', motion: '傾き'},
  sources: {
    none: 'なし',
    handHeight: '高さ',
    handOpenness: '開き',
    tiltPitch: '前後',
    tiltRoll: '左右',
  },
  min: '最小',
  max: '最大',
  invert: '反転',
  midi: 'MIDI',
};
