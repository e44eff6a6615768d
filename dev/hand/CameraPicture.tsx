import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import type {HandObservation} from '@/types/gesture';
import type {FaultStore} from '../faults';
import type {RigCamera} from './camera';
import {HandShape} from './HandShape';

function WebcamPicture({camera}: {camera: RigCamera}): ReactElement {
  const {stream, position} = useStore(camera.webcam);
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    videoRef.current!.srcObject = stream;
  }, [stream]);
  return <video ref={videoRef} data-mirrored={position === 'front'} autoPlay muted playsInline />;
}

function SimulatedPicture({camera}: {camera: RigCamera}): ReactElement | null {
  const [observation, setObservation] = useState<HandObservation | null>(null);
  useEffect(() => camera.module.onObservation(setObservation), [camera]);
  const isDrawable = observation && observation.width > 0 && observation.height > 0;
  if (!isDrawable) {
    return null;
  }
  const {width, height, hands} = observation;
  return (
    <svg viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMidYMid slice">
      {hands.length > 0 && <HandShape pose={{width, height, joints: hands[0]}} />}
    </svg>
  );
}

interface CameraPictureProps {
  camera: RigCamera;
  faults: FaultStore;
}

/** What the camera sees, scaled to cover its parent. */
export function CameraPicture({camera, faults}: CameraPictureProps): ReactElement {
  const isWebcam = useStore(camera.input, input => input.source === 'webcam');
  const isCovered = useStore(faults, state => state.cameraCovered);
  const Picture = isWebcam ? WebcamPicture : SimulatedPicture;
  return (
    <div className="rig-picture" aria-hidden>
      {!isCovered && <Picture camera={camera} />}
    </div>
  );
}
