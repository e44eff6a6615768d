import type {Subscribe} from '@/types/events';
import type {GravitySample} from '@/types/gesture';

export type MotionAvailability = 'available' | 'unavailable';

export interface MotionModule {
  getAvailability(): MotionAvailability;
  /** Reports `unavailable` when a started sensor delivers nothing, and `available` if it recovers. */
  onAvailabilityChange: Subscribe<MotionAvailability>;
  /** 100 Hz. The sensor runs while at least one listener is subscribed. */
  onGravity: Subscribe<GravitySample>;
}
