import {HAND_LOST_TIMEOUT_MS} from '@/config/limits';
import type {HandObservation, Joint} from '@/types/gesture';
import {isJointDetected, measureConfidence, measureDistance, WRIST} from './handJoints';

/** Returns the joints of the hand being followed, or null when it is absent or too uncertain. */
export type HandSelector = (observation: HandObservation, confidenceMin: number) => Joint[] | null;

interface LastDetection {
  timestamp: number;
  wrist: Joint;
  /** The other hand's wrist, if it was in view. */
  otherWrist: Joint | undefined;
}

export function createHandSelector(): HandSelector {
  let lastDetection: LastDetection | null = null;

  function findFollowedHand(hands: Joint[][], observation: HandObservation): Joint[] | undefined {
    if (!lastDetection || observation.timestamp - lastDetection.timestamp > HAND_LOST_TIMEOUT_MS) {
      return hands.sort((first, second) => measureConfidence(second) - measureConfidence(first))[0];
    }
    const {wrist, otherWrist} = lastDetection;
    const measureOffset = (hand: Joint[], from: Joint): number =>
      measureDistance(hand[WRIST], from, observation);
    // When the followed hand drops out for a moment, the fretting hand must not take control.
    return hands
      .filter(hand => !otherWrist || measureOffset(hand, wrist) <= measureOffset(hand, otherWrist))
      .sort((first, second) => measureOffset(first, wrist) - measureOffset(second, wrist))[0];
  }

  return (observation, confidenceMin) => {
    const hands = observation.hands.filter(hand => isJointDetected(hand[WRIST]));
    const followedHand = findFollowedHand(hands, observation);
    if (!followedHand || measureConfidence(followedHand) < confidenceMin) {
      return null;
    }
    lastDetection = {
      timestamp: observation.timestamp,
      wrist: followedHand[WRIST],
      otherWrist: hands.find(hand => hand !== followedHand)?.[WRIST],
    };
    return followedHand;
  };
}
