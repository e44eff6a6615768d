import {View} from 'react-native';
import type {AppModules} from '@/native/modules';
import {CameraPicture} from './hand/CameraPicture';
import {SynthPanel} from './instrument/SynthPanel';
import type {Rig} from './rig';
import {GUIDE_URL_PATH} from './staticPaths.mts';
import {createBrowserStorage} from './system/storage';

export function createAppModules({faults, audio, camera, motion, system}: Rig): AppModules {
  return {
    audio: audio.module,
    handPose: camera.module,
    motion: motion.module,
    system: system.module,
    storage: createBrowserStorage(faults),
    CameraPreview: ({style}) => (
      <View style={style}>
        <CameraPicture camera={camera} faults={faults} />
      </View>
    ),
    InstrumentPanel: ({style}) => (
      <View style={style}>
        <SynthPanel synth={audio.synth} />
      </View>
    ),
    guideUrl: new URL(GUIDE_URL_PATH, location.href).href,
  };
}
