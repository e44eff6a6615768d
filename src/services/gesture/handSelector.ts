import {HAND_LOST_TIMEOUT_MS} from '@/config/limits';
import type {HandObservation, Joint} from '@/types/gesture';
import {isJointDetected, measureConfidence, measureDistance, WRIST} from './handJoints';

type Hand = Joint[];

/** Returns the joints of the hand being followed, or null when it is absent or too uncertain. */
export type HandSelector = (observation: HandObservation, confidenceMin: number) => Hand | null;

/** Where and when a hand was last detected. */
interface Track {
  wrist: Joint;
  timestamp: number;
}

function findBestHand(hands: Hand[], getScore: (hand: Hand) => number): Hand | undefined {
  return [...hands].sort((first, second) => getScore(second) - getScore(first))[0];
}

function isTrackLost(track: Track, timestamp: number): boolean {
  return timestamp - track.timestamp > HAND_LOST_TIMEOUT_MS;
}

function findPrimaryHand(
  hands: Hand[],
  observation: HandObservation,
  primary: Track | null,
  secondary: Track | null,
): Hand | undefined {
  const measureOffset = (hand: Hand, track: Track): number =>
    measureDistance(hand[WRIST], track.wrist, observation);

  if (primary && secondary && !isTrackLost(secondary, observation.timestamp)) {
    // Positive for a hand that is nearer to the primary track than to the secondary one.
    const getScore = (hand: Hand): number =>
      measureOffset(hand, secondary) - measureOffset(hand, primary);
    const isSecondaryAlone = hands.length === 1 && getScore(hands[0]) < 0;
    return isSecondaryAlone ? undefined : findBestHand(hands, getScore);
  }
  return primary && !isTrackLost(primary, observation.timestamp)
    ? findBestHand(hands, hand => -measureOffset(hand, primary))
    : findBestHand(hands, measureConfidence);
}

/**
 * The first hand to appear is the primary one, and a second is most likely the fretting hand.
 * That one has control only while the primary hand is lost.
 */
export function createHandSelector(): HandSelector {
  let primary: Track | null = null;
  let secondary: Track | null = null;

  return (observation, confidenceMin) => {
    const {timestamp} = observation;
    const isConfident = (hand: Hand | undefined): hand is Hand =>
      hand !== undefined && measureConfidence(hand) >= confidenceMin;
    const hands = observation.hands.filter(hand => isJointDetected(hand[WRIST]));
    const primaryHand = findPrimaryHand(hands, observation, primary, secondary);
    const secondaryHand = hands.find(hand => hand !== primaryHand);

    if (secondaryHand) {
      secondary = {wrist: secondaryHand[WRIST], timestamp};
    }
    if (isConfident(primaryHand)) {
      primary = {wrist: primaryHand[WRIST], timestamp};
      return primaryHand;
    }
    const isPrimaryLost = !primary || isTrackLost(primary, timestamp);
    return isPrimaryLost && isConfident(secondaryHand) ? secondaryHand : null;
  };
}
