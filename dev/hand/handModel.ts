import {HEIGHT_BAND} from '@/services/gesture/gestureFrame';
import type {FrameSize} from '@/services/gesture/handJoints';
import {DEGREES_PER_RADIAN} from '@/services/gesture/vector';
import type {Joint} from '@/types/gesture';

export interface HandPose extends FrameSize {
  joints: Joint[];
}

export interface HandGesture {
  /** 0 to 1 across the band of wrist heights that the app uses. */
  height: number;
  /** 0 is a fist and 1 is an open hand. */
  openness: number;
}

/** In palm lengths from the wrist, with y up. */
interface Point {
  x: number;
  y: number;
}

interface Finger {
  knuckle: Point;
  length: number;
  /** Clockwise from vertical, in an open hand. */
  spreadDeg: number;
}

const FINGERS: Finger[] = [
  {knuckle: {x: -0.3, y: 0.96}, length: 0.88, spreadDeg: -13},
  {knuckle: {x: -0.06, y: 1}, length: 0.97, spreadDeg: -2},
  {knuckle: {x: 0.17, y: 0.95}, length: 0.9, spreadDeg: 9},
  {knuckle: {x: 0.39, y: 0.84}, length: 0.72, spreadDeg: 23},
];

const PHALANX_LENGTH_RATIOS = [0.45, 0.3, 0.25];
/** The angle between each phalanx and the palm's plane, which foreshortens the phalanx. */
const FINGER_FLEXION_DEG = {closed: [41, 116, 154], open: [11, 31, 41]};

const THUMB_BASE: Point = {x: -0.24, y: 0.16};
const THUMB_BONE_LENGTHS = [0.36, 0.3, 0.24];
const THUMB_BEARING_DEG = {closed: [-32, 22, 78], open: [-48, -38, -44]};

/** As a fraction of the frame's height. */
const PALM_LENGTH = 0.22;

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns `base` and the end of each bone. Bearings are clockwise from vertical. */
function traceBones(base: Point, bones: {length: number; bearingDeg: number}[]): Point[] {
  const points = [base];
  bones.forEach(({length, bearingDeg}, index) => {
    const bearing = bearingDeg / DEGREES_PER_RADIAN;
    const {x, y} = points[index];
    points.push({x: x + length * Math.sin(bearing), y: y + length * Math.cos(bearing)});
  });
  return points;
}

function traceThumb(openness: number): Point[] {
  const {closed, open} = THUMB_BEARING_DEG;
  const bones = THUMB_BONE_LENGTHS.map((length, index) => ({
    length,
    bearingDeg: interpolate(closed[index], open[index], openness),
  }));
  return traceBones(THUMB_BASE, bones);
}

function traceFinger({knuckle, length, spreadDeg}: Finger, openness: number): Point[] {
  const {closed, open} = FINGER_FLEXION_DEG;
  const bones = PHALANX_LENGTH_RATIOS.map((ratio, index) => {
    const flexion = interpolate(closed[index], open[index], openness) / DEGREES_PER_RADIAN;
    return {length: length * ratio * Math.cos(flexion), bearingDeg: spreadDeg * openness};
  });
  return traceBones(knuckle, bones);
}

/** The 21 joints of a hand whose palm faces the camera, in the middle of the frame's width. */
export function createHandPose({height, openness}: HandGesture, size: FrameSize): HandPose {
  const palmPixels = PALM_LENGTH * size.height;
  const wristY = 1 - interpolate(HEIGHT_BAND.bottom, HEIGHT_BAND.top, height);
  const points = [
    {x: 0, y: 0},
    ...traceThumb(openness),
    ...FINGERS.flatMap(finger => traceFinger(finger, openness)),
  ];
  const joints = points.map(({x, y}) => ({
    x: 0.5 + (x * palmPixels) / size.width,
    y: wristY - (y * palmPixels) / size.height,
    confidence: 1,
  }));
  return {...size, joints};
}
