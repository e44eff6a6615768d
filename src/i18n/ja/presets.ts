import type {presets as english} from '../en/presets';

export const presets: typeof english = {
  title: 'プリセット',
  subtitle: '保存したサウンド（新しい順）',
  loaded: '使用中',
  loadHint: 'プリセットを呼び出します',
  showActions: '操作',
  actions: {rename: '名前を変更', duplicate: '複製', delete: '削除'},
  renameTitle: 'プリセット名を変更',
  deleteTitle: '「{{name}}」を削除しますか？',
  deleteMessage: 'この操作は取り消せません。今鳴っているサウンドは変わりません。',
  empty: 'プリセットはまだありません\n演奏画面から保存できます',
  emptyHint: 'エフェクトと設定値、ジェスチャーの割り当て、操作モードをまとめて保存します。',
  openPerform: '演奏画面へ',
};
