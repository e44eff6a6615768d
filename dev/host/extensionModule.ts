import type {CodegenTypes, EventSubscription} from 'react-native';
import {createEventSource, type EventSource} from '@/services/eventSource';
import type {
  NativeHostChange,
  NativeLevelEvent,
  NativeStateRestore,
  Spec,
} from '../../libs/teyura-extension/src/NativeTeyuraExtension';
import type {Host} from './host';
import type {Track} from './track';

const POLL_INTERVAL_MS = 1000 / 30;
/** Within the 250 ms for which the unit itself protects new automation from tilt. */
const MAX_REPORT_AGE_MS = 200;

/** What JavaScript was last told about an instance. */
interface ReportedState {
  restoreCount: number;
  isPanelOpen: boolean;
  automationAgesMs: Record<number, number>;
  pollTimeMs: number;
}

function createNativeEmitter<Payload>(
  source: EventSource<Payload>,
): CodegenTypes.EventEmitter<Payload> {
  return listener => ({remove: source.subscribe(listener)}) as EventSubscription;
}

/**
 * Stands in for TeyuraExtensionModule.mm, with the same order of events. The audio thread cannot be
 * read synchronously here, so the getters return what the last poll or restore brought.
 */
export function createExtensionModule(host: Host): Spec {
  const instancesChange = createEventSource<string[]>();
  const hostChange = createEventSource<NativeHostChange>();
  const stateRestore = createEventSource<NativeStateRestore>();
  const panelAppear = createEventSource<string>();
  const level = createEventSource<NativeLevelEvent>();
  const reportedStates = new WeakMap<Track, ReportedState>();

  const getTracks = (): Track[] => host.state.getState().tracks;
  const getInstanceIds = (): string[] => getTracks().map(track => track.instanceId);
  const findTrack = (id: string): Track | undefined =>
    getTracks().find(track => track.instanceId === id);

  async function pollInstance(track: Track): Promise<void> {
    const pollTimeMs = performance.now();
    const {hostChanges, automationAgesMs, levels} = await track.takeReport();
    if (!getTracks().includes(track)) {
      return;
    }
    const {instanceId} = track;
    const {restoreCount} = track.getRestoredState();
    const {isPanelOpen} = track.state.getState();
    const reported = reportedStates.get(track) ?? {restoreCount: 0, isPanelOpen: false};
    reportedStates.set(track, {restoreCount, isPanelOpen, automationAgesMs, pollTimeMs});

    if (restoreCount !== reported.restoreCount) {
      stateRestore.emit({instanceId, restoreCount});
    }
    if (Object.keys(hostChanges).length > 0) {
      hostChange.emit({instanceId, values: hostChanges});
    }
    if (isPanelOpen && !reported.isPanelOpen) {
      panelAppear.emit(instanceId);
    } else if (!isPanelOpen && reported.isPanelOpen) {
      track.renderer.unit.releaseSliders();
    } else if (isPanelOpen && levels) {
      level.emit({instanceId, levels});
    }
  }

  /** Returns 0 while a stalled page may have missed new automation. */
  function getAutomationAgeMs(id: string, address: number): number {
    const track = findTrack(id);
    const reported = track && reportedStates.get(track);
    const isCurrent = reported && performance.now() - reported.pollTimeMs < MAX_REPORT_AGE_MS;
    return isCurrent ? reported.automationAgesMs[address] : 0;
  }

  function pollInstances(): void {
    instancesChange.emit(getInstanceIds());
    getTracks().forEach(pollInstance);
  }

  return {
    startEvents: () => setInterval(pollInstances, POLL_INTERVAL_MS),
    getInstanceIds,
    getInstanceState: id => findTrack(id)?.getRestoredState() ?? null,
    getAutomationAgeMs,
    getPreferredLanguages: () => [...navigator.languages],
    // The origin of an interface in portrait.
    getInterfaceOrigin: () => ({x: 0, y: 0}),
    setPanelValue: (id, ...args) => findTrack(id)?.renderer.unit.setPanelValue(...args),
    setSliderTouched: (id, ...args) => findTrack(id)?.renderer.unit.setSliderTouched(...args),
    setGestureValue: (id, ...args) => findTrack(id)?.renderer.unit.setGestureValue(...args),
    setPanelJson: (id, ...args) => findTrack(id)?.renderer.unit.setPanelJson(...args),
    onInstancesChange: createNativeEmitter(instancesChange),
    onHostChange: createNativeEmitter(hostChange),
    onStateRestore: createNativeEmitter(stateRestore),
    onPanelAppear: createNativeEmitter(panelAppear),
    onLevel: createNativeEmitter(level),
  };
}
