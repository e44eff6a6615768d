import type {perform as english} from '../en/perform';

export const perform: typeof english = {
  title: '演奏',
  effect: 'エフェクト',
  controlMode: '操作モード',
  bypass: 'バイパス',
  hold: 'ホールド',
  preset: {
    none: '未保存のサウンド',
    changed: '変更あり',
    save: 'プリセットとして保存',
    name: 'プリセット名',
    placeholder: '例：ワウ・リード',
    errors: {empty: '名前を入力してください。', tooLong: '{{max}}文字以内で入力してください。'},
  },
  readout: {unassigned: '未割り当て', assign: 'タップして割り当て', hint: 'パラメーターを開きます'},
  meters: {
    input: {label: '入力', name: '入力レベル'},
    output: {label: '出力', name: '出力レベル'},
    zones: {silent: '信号なし', normal: '適正', high: '高め', peak: 'ピーク'},
  },
  off: {
    title: 'ジェスチャーはオフです',
    hint: 'カメラかモーションで演奏できます。\n数値はタップして調整できます。',
    cameraOnlyHint: 'カメラで演奏できます。\n数値はタップして調整できます。',
  },
  camera: {
    preview: 'カメラのプレビュー',
    starting: 'カメラを起動中…',
    handLost: '手が検出されません',
    denied: {
      title: 'カメラが許可されていません',
      hint: '手で操作するには許可が必要です。録画はしません。モーションは使えます。',
    },
    failed: {
      title: 'カメラを起動できません',
      hint: 'ほかのアプリが使用中の可能性があります。モーションは使えます。',
    },
  },
  tilt: {
    bubble: 'センターからの傾き',
    center: 'センター',
    centerHint: '現在の角度をセンターにします',
    waiting: '動かさないでください…',
    unavailable: {
      title: 'モーションセンサーがありません',
      note: 'センサーがないため、モーションは使えません',
      hint: '傾きを読み取れないため、モーションは使えません。',
    },
  },
  banners: {
    actions: {resume: '再開', listen: '音を出す', openSources: 'ソース', monitor: 'オンにする'},
    failed: {title: 'オーディオを開始できません', message: '接続を確認してください。'},
    interrupted: {title: 'オーディオが中断されました', message: '通話かほかのアプリが使用中です。'},
    microphoneDenied: {
      title: 'マイクが許可されていません',
      message: '許可するか、音源を選んでください。',
    },
    noInput: {title: '入力がありません', message: '機器をつなぐか、音源を選んでください。'},
    instrumentEmpty: {title: '音源が選ばれていません', message: '音源か別の入力を選んでください。'},
    instrumentLoadFailed: {
      title: '音源を読み込めませんでした',
      message: '再試行するか、別の音源を選んでください。',
    },
    instrumentUnavailable: {title: '音源を利用できません', message: 'インストールされていません。'},
    instrumentCrashed: {title: '音源が停止しました', message: 'もう一度読み込んでください。'},
    fallbackMuted: {
      title: 'インターフェースが外れました',
      message: 'ハウリング防止のため、内蔵マイクをミュートしています。',
    },
    fallback: {title: 'インターフェースが外れました', message: '内蔵マイクを使用しています。'},
    speakerMuted: {
      title: 'マイクをミュート中',
      message: 'ハウリング防止のため、ヘッドホンをお使いください。',
    },
    monitoringOff: {title: 'モニターがオフです', message: '入力音は出力されません。'},
  },
};
