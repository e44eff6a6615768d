import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: '設定',
  subtitle: '言語・ジェスチャー・ヘルプ',
  language: {
    label: '言語',
    options: {system: 'システム', ja: '日本語', en: '英語'},
  },
  smoothing: {
    label: 'スムージング',
    hint: '長いほどなめらかに、短いほどすばやくジェスチャーに追従します。',
  },
  hand: {title: 'カメラモード'},
  camera: {label: 'カメラ', options: {front: '前面', back: '背面'}},
  confidence: {
    label: '検出のしきい値',
    hint: '手を見失うときは下げ、値が飛ぶときは上げます。',
  },
  handRange: {
    label: '手の開閉範囲',
    hint: '自分の手に合わせて調整',
    value: '{{closed}}〜{{open}}%',
    instructions:
      'グーとパーをカメラに映して、それぞれ登録します。バーが端から端まで動けば完了です。',
    capture: {closed: 'グーを登録', open: 'パーを登録'},
    widen: '全範囲にする',
    reset: 'リセット',
    saved: {closed: 'グーを登録しました。', open: 'パーを登録しました。'},
    errors: {
      noHand: '手を測定できません。手のひらをカメラに向けて、もう一度お試しください。',
      rangeTooNarrow: 'グーとパーの差が小さすぎます。しっかり握るか、大きく開いてください。',
    },
  },
  tilt: {
    title: 'モーションモード',
    calibration: '傾きのキャリブレーション',
    calibrate: '現在の角度をセンターにする',
    automatic: '未設定です。モーション開始時の角度がセンターになります。',
    calibrated: 'センター：前後 {{pitch}}°、左右 {{roll}}°',
  },
  deadZone: {label: 'デッドゾーン', hint: 'センター付近の小さな傾きを無視します。'},
  about: {
    title: 'このアプリについて',
    version: 'バージョン',
    privacy: 'プライバシー',
    privacyStatement:
      'データがこのデバイスの外に送られることはありません。アカウントや利用状況の収集はなく、録画・録音も行いません。',
  },
  guide: {
    label: '使い方ガイド',
    hint: 'ブラウザで開きます',
    errors: {
      offline: 'ガイドにはインターネット接続が必要です',
      failed: 'ガイドを開けませんでした。もう一度お試しください。',
      noAddress: 'このバージョンにはガイドのアドレスが設定されていません。',
    },
  },
};
