import type {learn as english} from '../en/learn';

export const learn: typeof english = {
  start: 'ラーン',
  clear: '解除',
  unassigned: '未割り当て',
  controller: 'CC {{cc}} · Ch {{channel}}',
  listening: {param: 'ノブかフェーダーを動かしてください…', action: 'スイッチを踏んでください…'},
  timedOut: '時間切れ：MIDIを受信できませんでした',
  replace: {
    title: '割り当てを置き換えますか？',
    message:
      '{{controller}} は「{{oldTarget}}」に割り当て済みです。「{{newTarget}}」に置き換えますか？',
    confirm: '置き換える',
  },
  actions: {
    nextEffect: '次のエフェクト',
    previousEffect: '前のエフェクト',
    bypassToggle: 'バイパス切り替え',
    holdToggle: 'ホールド切り替え',
    nextPreset: '次のプリセット',
  },
  unknownTarget: '不明な割り当て先',
};
