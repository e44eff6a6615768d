import type {sources as english} from '../en/sources';

export const sources: typeof english = {
  title: 'ソース',
  subtitle: 'エフェクトに通す音を選びます',
  microphoneDenied: {
    title: 'マイクが許可されていません',
    message: 'インターフェースにも許可が必要です。今は音源のみ使えます。',
  },
  input: {
    title: '入力',
    builtIn: '内蔵マイク',
    fallback: '再接続までの間、代わりに使用中',
    keepMicrophone: {
      title: '内蔵マイクに切り替えますか？',
      message:
        'アンプやPAにつないでいると、ハウリングするおそれがあります。インターフェースをつなぎ直しても、自動では戻りません。',
      confirm: '切り替える',
    },
    needsPermission: 'マイクの許可が必要です',
    channel: '入力 {{channel}}',
    noInterface: 'インターフェース未接続',
    noInterfaceHint: 'オーディオインターフェースをつなぐと、ここに入力が表示されます。',
    instrument: 'ソフト音源',
  },
  instrument: {
    title: 'AUv3音源',
    choose: '音源を選択',
    showUi: '音源の画面を表示',
    loading: '読み込み中…',
    empty: '音源が選ばれていません',
    emptyHint: '読み込むとMIDIキーボードで演奏できます。',
    notSelected: '鳴らすには、上の入力で「ソフト音源」を選んでください。',
    faults: {
      loadFailed: {title: '音源を読み込めませんでした', hint: '「{{name}}」を起動できません。'},
      unavailable: {
        title: '音源を利用できません',
        hint: '「{{name}}」はインストールされていません。',
      },
      crashed: {title: '音源が停止しました', hint: '「{{name}}」が異常終了しました。'},
    },
    remove: {
      label: '音源を外す',
      title: '音源を外しますか？',
      message: 'Teyuraに保存されている音色の設定も削除されます。',
      confirm: '外す',
    },
    replaceNote: '別の音源を読み込むと、今の音源の音色設定は破棄されます。',
    version: 'バージョン {{version}}',
    noneInstalled: 'AUv3音源が未インストールです',
    noneInstalledHint: 'AUv3対応の音源アプリをインストールして一度起動すると、ここに表示されます。',
    noUi: 'この音源には画面がありません',
    noUiHint: 'MIDIでの演奏とコントロールはそのまま行えます。',
  },
  level: {
    title: 'レベル',
    gain: '入力ゲイン',
    monitoring: 'モニター',
    monitoringHint: 'オフにすると入力音をミュートします。ソフト音源には影響しません。',
  },
  engine: {
    title: 'オーディオエンジン',
    bufferSize: 'バッファサイズ',
    bufferSizeHint: '小さいほど低レイテンシーです。音が途切れるときは大きくしてください。',
    frames: '{{frames}} サンプル',
    grantedBuffer: '使用中のバッファ',
    bufferDiffers: 'システムが別のサイズを選びました。',
    sampleRate: 'サンプルレート',
    stopped: '停止中',
  },
};
