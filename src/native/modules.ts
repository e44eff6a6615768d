import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {KeyValueStorage} from '@/storage/KeyValueStorage';
import type {AudioBridge} from './AudioBridge';
import type {HandPoseModule} from './HandPoseModule';
import type {MotionModule} from './MotionModule';
import type {PluginHost} from './PluginHost';
import type {SystemModule} from './SystemModule';

export interface NativeViewProps {
  style?: StyleProp<ViewStyle>;
}

/** What an entry point hands to the app. */
export interface AppModules {
  audio: AudioBridge;
  handPose: HandPoseModule;
  motion: MotionModule;
  system: SystemModule;
  storage: KeyValueStorage;
  /** Shows the running camera, centred and scaled to cover the view. Mount one at a time. */
  CameraPreview: ComponentType<NativeViewProps>;
  /** Shows the view that `showInstrumentUI` prepared. */
  InstrumentPanel: ComponentType<NativeViewProps>;
  /** The directory that holds the guide's `en/` and `ja/`; null if the publisher has set none. */
  guideUrl: string | null;
}

/** What an entry point hands to the extension. */
export interface ExtensionModules {
  host: PluginHost;
  motion: MotionModule;
  storage: KeyValueStorage;
}
