import type {MotionModule} from '@/native/MotionModule';
import {createMotionAdapter} from './motionAdapter';
import NativeTeyuraMotion from './NativeTeyuraMotion';

/** Call once per process and share the result: it starts and stops the process's one sensor. */
export function createMotionModule(): MotionModule {
  return createMotionAdapter(NativeTeyuraMotion);
}
