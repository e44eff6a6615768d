import type {common as english} from '../en/common';

export const common: typeof english = {
  cancel: 'キャンセル',
  done: '完了',
  save: '保存',
  dismiss: '閉じる',
  retry: '再試行',
  increment: '上げる',
  decrement: '下げる',
  openSystemSettings: '設定を開く',
  tabs: {
    perform: '演奏',
    sources: 'ソース',
    midi: 'MIDI',
    presets: 'プリセット',
    settings: '設定',
  },
  renderError: {
    title: '画面を表示できません',
    hint: '音はそのまま出ています。データも失われていません。',
    action: '画面を再読み込み',
  },
  storageFault: {
    writeFailed: {
      title: '変更を保存できませんでした',
      message: 'アプリ終了までは有効です。空き容量を確認してください。',
      action: '再試行',
    },
    unreadable: {
      title: '一部のデータを読み込めません',
      message: '残りは読み込み済みです。修復時にバックアップを残します。',
      action: '修復',
    },
  },
};
