import type {AudioSessionBridge} from '@/native/AudioBridge';
import {createEventSource} from '@/services/eventSource';
import type {AudioRoute} from '@/types/audio';
import {subscribeToFault, type FaultStore} from '../faults';
import {WasmAudioSession, type AudioGraph} from '../wasm/session/WasmAudioSession';
import {describeHardware} from './audioHardware';
import type {SignalPlayer} from './signalPlayer';

export interface RigAudioSession {
  bridge: Omit<AudioSessionBridge, 'setInputGain'>;
  setInstrumentLoaded(isLoaded: boolean): void;
  /** Another app takes the audio and releases it, and the system reports only the beginning. */
  interruptWithoutEnd(): void;
  resetMediaServices(): void;
}

export interface RigAudioSessionOptions {
  sessionModule: WebAssembly.Module;
  faults: FaultStore;
  signal: SignalPlayer;
  onGraphChange(graph: AudioGraph | null): void;
}

/** Reports the simulated hardware and its faults to the phone's session state machine. */
export function createRigAudioSession(options: RigAudioSessionOptions): RigAudioSession {
  const {sessionModule, faults, signal, onGraphChange} = options;
  const routeChanges = createEventSource<AudioRoute>();
  const interruptions = createEventSource<'began' | 'ended'>();
  const session = new WasmAudioSession(sessionModule, {
    onRouteChange: routeChanges.emit,
    onInterruption: interruptions.emit,
    onGraphChange,
  });

  function updateHardware(): void {
    session.setHardware(describeHardware(faults.getState(), signal));
  }

  function startEngine(): void {
    const {engineStartDelayed, microphoneDenied} = faults.getState();
    if (!engineStartDelayed) {
      session.start(!microphoneDenied);
    }
  }

  updateHardware();
  session.setStartRefused(faults.getState().engineStartRefused);
  if (faults.getState().phoneCall) {
    session.beginInterruption();
  }

  signal.state.subscribe(updateHardware);
  subscribeToFault(faults, 'interfaceUnplugged', updateHardware);
  subscribeToFault(faults, 'builtInSpeaker', updateHardware);
  subscribeToFault(faults, 'engineStartDelayed', startEngine);
  subscribeToFault(faults, 'phoneCall', isActive =>
    isActive ? session.beginInterruption() : session.endInterruption(),
  );
  subscribeToFault(faults, 'engineStartRefused', isActive => {
    session.setStartRefused(isActive);
    if (isActive) {
      // A running engine meets the refusal only when it has to start again.
      session.resetMediaServices();
    }
  });

  return {
    bridge: {
      start: startEngine,
      setBufferFrames: frames => session.setBufferFrames(frames),
      setInputSource: inputId => session.setInputSource(inputId),
      setMonitoring: enabled => session.setMonitoring(enabled),
      overrideHowlGuard: () => session.overrideHowlGuard(),
      onRouteChange: routeChanges.subscribe,
      onInterruption: interruptions.subscribe,
    },
    setInstrumentLoaded: isLoaded => session.setInstrumentLoaded(isLoaded),
    interruptWithoutEnd() {
      session.beginInterruption();
      session.endInterruption({isReported: false});
    },
    resetMediaServices: () => session.resetMediaServices(),
  };
}
