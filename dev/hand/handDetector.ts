import type {Hands, Options, Results} from '@mediapipe/hands';
import type {Joint} from '@/types/gesture';
import {MEDIAPIPE_URL_PATH} from '../staticPaths.mts';

declare global {
  interface Window {
    /** Defined by MediaPipe's hands.js, which exports nothing. */
    Hands: typeof Hands;
  }
}

export interface HandDetector {
  detectHands(video: HTMLVideoElement): Promise<Joint[][]>;
  close(): Promise<void>;
}

/** MediaPipe scores whole hands only, so every joint takes the score of its hand. */
function convertResults({multiHandLandmarks, multiHandedness}: Results): Joint[][] {
  return multiHandLandmarks.map((landmarks, handIndex) =>
    landmarks.map(({x, y}) => ({x, y, confidence: multiHandedness[handIndex].score})),
  );
}

function locateFile(fileName: string): string {
  return `${MEDIAPIPE_URL_PATH}/${fileName}`;
}

export async function loadHandDetector(isMirrored: boolean): Promise<HandDetector> {
  await import(/* @vite-ignore */ locateFile('hands.js'));
  const solution = new window.Hands({locateFile});
  const options: Options & {useCpuInference: boolean} = {
    selfieMode: isMirrored,
    maxNumHands: 2,
    modelComplexity: 0,
    // Without a GPU, the default WebGL inference is emulated and about ten times slower.
    useCpuInference: true,
  };
  let latestHands: Joint[][] = [];
  solution.setOptions(options);
  solution.onResults(results => {
    latestHands = convertResults(results);
  });
  await solution.initialize();
  return {
    async detectHands(video) {
      await solution.send({image: video});
      return latestHands;
    },
    close: () => solution.close(),
  };
}
