import type {midi as english} from '../en/midi';

export const midi: typeof english = {
  title: 'MIDI',
  subtitle: 'キーボード・ノブ・フットスイッチ',
  activity: {label: '受信状況', receiving: '受信中', idle: '信号なし'},
  devices: {
    title: 'MIDI機器',
    network: 'ネットワークセッション',
    transports: {usb: 'USB', bluetooth: 'Bluetooth'},
    connected: '接続済み',
    notConnected: '未接続',
    networkHint: 'パソコンなどから受信',
    empty: 'MIDI機器が接続されていません',
    emptyHint: 'USBでつなぐか、下からペアリングします。',
    pair: 'Bluetooth MIDIをペアリング',
  },
  channel: {
    label: '音源の受信チャンネル',
    hint: 'このチャンネルのノートで音源を鳴らします。',
    omni: 'オムニ',
    omniHint: 'すべてのチャンネル',
    numbered: 'チャンネル {{channel}}',
  },
  footSwitches: {
    title: 'フットスイッチ',
    hint: '「ラーン」をタップして、コントロールチェンジ（CC）を送るスイッチを踏みます。',
    latching: 'ラッチ式スイッチ',
    latchingHint: '2回に1回しか反応しないときはオン',
  },
  mappings: {
    title: '割り当て一覧',
    range: '{{min}}〜{{max}}',
    switch: 'スイッチ',
    remove: '割り当てを解除',
    unknownHint: '動作には影響しません',
    empty: '割り当てはまだありません',
    emptyHint: 'ノブを割り当てるには、演奏画面で数値をタップして「ラーン」を選びます。',
  },
};
