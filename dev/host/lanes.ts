import {
  BYPASS_ROW,
  EFFECT_PARAMETER_ROWS,
  EFFECT_ROW,
  type ParameterRow,
} from '@/config/parameterTable';

/** The length of the project, which is that of the guitar riff. */
export const LOOP_SECONDS = 10;

/** The parameters that a host sees. */
export const HOST_PARAMETERS: readonly ParameterRow[] = [
  EFFECT_ROW,
  BYPASS_ROW,
  ...EFFECT_PARAMETER_ROWS,
];

export const HOST_PARAMETERS_BY_KEY = Object.fromEntries(
  HOST_PARAMETERS.map(row => [row.key, row]),
);

export interface LanePoint {
  timeSeconds: number;
  value: number;
}

/** Points in time order, by parameter key. */
export type Lanes = Record<string, LanePoint[] | undefined>;

/** `touch` plays a lane too, except while the panel or tilt holds its parameter. */
export const AUTOMATION_MODES = ['off', 'read', 'touch'] as const;
export type AutomationMode = (typeof AUTOMATION_MODES)[number];

export function canRamp({unit}: ParameterRow): boolean {
  return unit !== 'choice' && unit !== 'boolean';
}

/** Holds the first and the last value outside `points`, which must not be empty. */
export function getLaneValue(
  parameter: ParameterRow,
  points: LanePoint[],
  timeSeconds: number,
): number {
  const nextIndex = points.findIndex(point => point.timeSeconds > timeSeconds);
  if (nextIndex <= 0) {
    return points[nextIndex === 0 ? 0 : points.length - 1].value;
  }
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  const fraction = (timeSeconds - previous.timeSeconds) / (next.timeSeconds - previous.timeSeconds);
  return canRamp(parameter)
    ? previous.value + fraction * (next.value - previous.value)
    : previous.value;
}

/** Inserts `point`, and removes the points that were passed on the way from `fromSeconds`. */
export function overwriteLane(
  points: LanePoint[],
  fromSeconds: number,
  point: LanePoint,
): LanePoint[] {
  const isPassed = ({timeSeconds}: LanePoint): boolean =>
    timeSeconds === point.timeSeconds ||
    (timeSeconds > Math.min(fromSeconds, point.timeSeconds) &&
      timeSeconds < Math.max(fromSeconds, point.timeSeconds));
  return [...points.filter(existing => !isPassed(existing)), point].sort(
    (first, second) => first.timeSeconds - second.timeSeconds,
  );
}
