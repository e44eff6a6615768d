import {createElement, type ReactElement} from 'react';
import {NitroModules} from 'react-native-nitro-modules';
import {NativePreviewView, VisionCamera} from 'react-native-vision-camera';
import type {AppModules, NativeViewProps} from '@/native/modules';
import type {SystemModule} from '@/native/SystemModule';
import {createHandPoseAdapter} from './handPoseAdapter';
import type {HandPoseCamera} from './HandPoseCamera.nitro';

/** Creates the detector and the preview of one camera session, which runs from `handPose.start`. */
export function createCameraModules(
  system: Pick<SystemModule, 'getInterfaceOrientation'>,
): Pick<AppModules, 'handPose' | 'CameraPreview'> {
  const previewOutput = VisionCamera.createPreviewOutput();
  const handPose = createHandPoseAdapter({
    native: NitroModules.createHybridObject<HandPoseCamera>('HandPoseCamera'),
    previewOutput,
    createSession: () => VisionCamera.createCameraSession(/* enableMultiCam */ false),
    getInterfaceOrientation: () => system.getInterfaceOrientation(),
  });

  function CameraPreview({style}: NativeViewProps): ReactElement {
    return createElement(NativePreviewView, {style, previewOutput, resizeMode: 'cover'});
  }

  return {handPose, CameraPreview};
}
