import type {AudioRoute, BufferFrames} from '@/types/audio';
import {SessionInstance, type WasmArgument} from './SessionInstance';

export interface InputPort {
  /** Channel 2 of an external port is the input `${id}#2`. */
  id: string;
  name: string;
  isBuiltIn: boolean;
  channelCount: number;
}

export interface AudioHardware {
  inputPorts: InputPort[];
  output: {id: string; isBuiltIn: boolean};
  sampleRate: number;
}

/** In the order of the C++ enum `GraphSource`. */
const GRAPH_SOURCES = ['silence', 'liveInput', 'instrument'] as const;

/** What must feed the effect. */
export interface AudioGraph {
  source: (typeof GRAPH_SOURCES)[number];
  /** `portId` and `channelIndex` apply when `source` is `liveInput`. */
  portId: string;
  channelIndex: number;
  isInputMuted: boolean;
}

export interface AudioSessionListener {
  onRouteChange(route: AudioRoute): void;
  onInterruption(phase: 'began' | 'ended'): void;
  /** `graph` is null while the engine is stopped, as it is initially. */
  onGraphChange(graph: AudioGraph | null): void;
}

type SessionExport =
  | Exclude<keyof WasmAudioSession, 'setHardware'>
  | 'stageInputPort'
  | 'commitHardware'
  | 'handleTimeout'
  | 'isEngineRunning'
  | 'isInputMuted'
  | `getGraph${'Source' | 'PortId' | 'ChannelIndex'}`;

/** The phone's session state machine, driving a simulated audio session. */
export class WasmAudioSession {
  private readonly instance: SessionInstance<SessionExport>;
  private readonly listener: AudioSessionListener;
  private graph: AudioGraph | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(module: WebAssembly.Module, listener: AudioSessionListener) {
    this.listener = listener;
    this.instance = new SessionInstance(module, {
      onTimerStart: delayMs => {
        clearTimeout(this.timer);
        this.timer = setTimeout(() => this.sendEvent('handleTimeout'), delayMs);
      },
      onRouteChange: jsonPointer => {
        const route: AudioRoute = JSON.parse(this.instance.readString(jsonPointer));
        this.instance.queueEvent(() => listener.onRouteChange(route));
      },
      onInterruption: isInterrupted =>
        this.instance.queueEvent(() => listener.onInterruption(isInterrupted ? 'began' : 'ended')),
    });
  }

  start(hasMicrophonePermission: boolean): void {
    this.sendEvent('start', hasMicrophonePermission);
  }

  setBufferFrames(frames: BufferFrames): void {
    this.sendEvent('setBufferFrames', frames);
  }

  setInputSource(inputId: string): void {
    this.sendEvent('setInputSource', inputId);
  }

  setMonitoring(enabled: boolean): void {
    this.sendEvent('setMonitoring', enabled);
  }

  overrideHowlGuard(): void {
    this.sendEvent('overrideHowlGuard');
  }

  setInstrumentLoaded(isLoaded: boolean): void {
    this.sendEvent('setInstrumentLoaded', isLoaded);
  }

  setHardware({inputPorts, output, sampleRate}: AudioHardware): void {
    for (const {id, name, isBuiltIn, channelCount} of inputPorts) {
      this.instance.callExport('stageInputPort', id, name, isBuiltIn, channelCount);
    }
    this.sendEvent('commitHardware', output.id, output.isBuiltIn, sampleRate);
  }

  /** Makes each later engine start fail. A running engine keeps running. */
  setStartRefused(isRefused: boolean): void {
    this.sendEvent('setStartRefused', isRefused);
  }

  /** Stops the engine and refuses the session until `endInterruption`. */
  beginInterruption(): void {
    this.sendEvent('beginInterruption');
  }

  /** After an unreported end, the sound returns only with `start` or `enterForeground`. */
  endInterruption({isReported} = {isReported: true}): void {
    this.sendEvent('endInterruption', isReported);
  }

  enterForeground(): void {
    this.sendEvent('enterForeground');
  }

  resetMediaServices(): void {
    this.sendEvent('resetMediaServices');
  }

  private sendEvent(name: SessionExport, ...args: WasmArgument[]): void {
    this.instance.callExport(name, ...args);
    const graph = this.readGraph();
    if (JSON.stringify(graph) !== JSON.stringify(this.graph)) {
      this.graph = graph;
      this.listener.onGraphChange(graph);
    }
    this.instance.flushEvents();
  }

  private readGraph(): AudioGraph | null {
    const {instance} = this;
    if (!instance.callExport('isEngineRunning')) {
      return null;
    }
    return {
      source: GRAPH_SOURCES[instance.callExport('getGraphSource')],
      portId: instance.readString(instance.callExport('getGraphPortId')),
      channelIndex: instance.callExport('getGraphChannelIndex'),
      isInputMuted: Boolean(instance.callExport('isInputMuted')),
    };
  }
}
