import type {effects as english} from '../en/effects';

export const effects: typeof english = {
  names: {
    tremolo: 'トレモロ',
    flanger: 'フランジャー',
    phaser: 'フェイザー',
    ringmod: 'リングモジュレーター',
    autowah: 'オートワウ',
  },
  ringmodSegment: 'リング\nモジュレーター',
  params: {
    rateHz: 'レート',
    depth: 'デプス',
    depthMs: 'デプス',
    shape: '波形',
    feedback: 'フィードバック',
    mix: 'ミックス',
    stages: '段数',
    carrierHz: 'キャリア',
    cutoffHz: 'カットオフ',
    resonanceQ: 'レゾナンス',
    sensitivity: '感度',
  },
  shapes: {sine: 'サイン', square: '矩形'},
  axes: {
    handHeight: '手の高さ',
    handOpenness: '手の開き',
    tiltPitch: '前後の傾き',
    tiltRoll: '左右の傾き',
  },
  modes: {camera: 'カメラ', motion: 'モーション', off: 'オフ'},
};
