import type {AutomationEvent} from '../../wasm/unit/UnitInstance';
import type {WasmAudioUnit} from '../../wasm/unit/WasmAudioUnit';
import {
  canRamp,
  getLaneValue,
  HOST_PARAMETERS,
  HOST_PARAMETERS_BY_KEY,
  LOOP_SECONDS,
  overwriteLane,
  type LanePoint,
  type Lanes,
} from '../lanes';

const KEYS_BY_ADDRESS = Object.fromEntries(HOST_PARAMETERS.map(row => [row.address, row.key]));

/** One run of the transport from the start of the loop. Like a host, it sends only changes. */
export class Sequencer {
  private frame = 0;
  private recordedUntilSeconds = 0;
  private readonly unit: WasmAudioUnit;
  private readonly initialValues: Record<string, number>;
  private readonly sentValues = new Map<string, number>();
  private readonly touchedValues = new Map<string, number>();

  /** Moves each automated parameter to its value at the start, through the parameter tree. */
  constructor(unit: WasmAudioUnit, lanes: Lanes) {
    this.unit = unit;
    this.initialValues = unit.getInstanceState().values;
    for (const {key, address} of HOST_PARAMETERS) {
      const firstPoint = lanes[key]?.[0];
      if (firstPoint) {
        unit.setHostValue(address, firstPoint.value);
        this.sentValues.set(key, firstPoint.value);
      }
    }
  }

  get positionSeconds(): number {
    return this.frame / sampleRate;
  }

  /** Gives the unit the render events of the next block, and advances past it. */
  scheduleBlock(lanes: Lanes, frameCount: number): void {
    this.frame = (this.frame % (LOOP_SECONDS * sampleRate)) + frameCount;
    for (const parameter of HOST_PARAMETERS) {
      const {key, address} = parameter;
      const points = lanes[key];
      if (!points?.length || this.touchedValues.has(key)) {
        continue;
      }
      const value = getLaneValue(parameter, points, this.positionSeconds);
      if (value !== this.sentValues.get(key)) {
        this.unit.scheduleEvent(0, address, value, canRamp(parameter) ? frameCount : 0);
        this.sentValues.set(key, value);
      }
    }
  }

  /** Overwrites each touched lane from the previous call until now. Returns the changed lanes. */
  recordEvents(lanes: Lanes, events: AutomationEvent[]): Lanes {
    const recordedValues = new Map(this.touchedValues);
    for (const {type, address, value} of events) {
      const key = KEYS_BY_ADDRESS[address];
      if (type === 'release') {
        this.touchedValues.delete(key);
      } else {
        this.touchedValues.set(key, value);
        recordedValues.set(key, value);
      }
    }

    const timeSeconds = this.positionSeconds;
    const fromSeconds = timeSeconds < this.recordedUntilSeconds ? 0 : this.recordedUntilSeconds;
    this.recordedUntilSeconds = timeSeconds;
    const changedLanes: Lanes = {};
    for (const [key, value] of recordedValues) {
      const points = this.anchorLane(key, lanes[key] ?? [], fromSeconds);
      changedLanes[key] = overwriteLane(points, fromSeconds, {timeSeconds, value});
      this.sentValues.set(key, value);
    }
    return changedLanes;
  }

  /** Ends every touch, and leaves the lanes as they are up to now. */
  skipRecording(): void {
    this.touchedValues.clear();
    this.recordedUntilSeconds = this.positionSeconds;
  }

  /** Adds a point at the lane's own value, so that a take leaves the time before it unchanged. */
  private anchorLane(key: string, points: LanePoint[], timeSeconds: number): LanePoint[] {
    const value =
      points.length > 0
        ? getLaneValue(HOST_PARAMETERS_BY_KEY[key], points, timeSeconds)
        : this.initialValues[key];
    return overwriteLane(points, timeSeconds, {timeSeconds, value});
  }
}
