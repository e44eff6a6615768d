import type {AudioBridge} from '@/native/AudioBridge';
import {createAudioAdapter} from './audioAdapter';
import NativeTeyuraAudio from './NativeTeyuraAudio';

export {default as InstrumentPanel} from './TeyuraInstrumentPanelNativeComponent';

export function createAudioBridge(): AudioBridge {
  return createAudioAdapter(NativeTeyuraAudio);
}
