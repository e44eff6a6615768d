import type {panel as english} from '../en/panel';

export const panel: typeof english = {
  back: '戻る',
  cameraUnavailable: 'ホストアプリの制限により、カメラは使えません。',
  tiltOff: {title: '傾きはオフ', hint: 'モーションを選ぶと、\n傾けて演奏できます。'},
  tiltUnavailable: {
    title: 'センサーが\n使えません',
    hint: 'このデバイスやホストでは\n傾きを取得できません。',
  },
  mappings: '傾きの割り当て',
  unmappedHint: '前後か左右を選ぶと、\n傾きで操作できます。',
  presets: {
    openHint: 'プリセットの一覧を開きます',
    empty: {title: 'プリセットはまだありません', hint: 'この画面かTeyuraアプリで保存できます。'},
  },
};
