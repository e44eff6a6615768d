import type {ControlChange, MidiController} from '@/types/midi';
import {SessionInstance, type WasmArgument} from './SessionInstance';

export interface MidiRouterListener {
  /** One whole MIDI 1.0 message of two or three bytes. */
  onInstrumentMessage(bytes: number[]): void;
  onControlChange(change: ControlChange): void;
  onActivity(): void;
}

type MidiExport =
  | Exclude<keyof WasmMidiRouter, 'setLearnedControllers' | 'receiveMessage'>
  | 'stageLearnedController'
  | 'commitLearnedControllers'
  | 'receiveWord';

const CHANNEL_VOICE_PACKET_HEADER = 0x20;
/** Not a valid data byte, so the parser rejects a message that needs it. */
const MISSING_BYTE = 0xff;

/** The phone's MIDI router. */
export class WasmMidiRouter {
  private readonly instance: SessionInstance<MidiExport>;

  constructor(module: WebAssembly.Module, listener: MidiRouterListener) {
    this.instance = new SessionInstance(module, {
      onInstrumentMessage: (status, data1, data2, byteCount) => {
        const bytes = [status, data1, data2].slice(0, byteCount);
        this.instance.queueEvent(() => listener.onInstrumentMessage(bytes));
      },
      onControlChange: (idPointer, channel, cc, value) => {
        const deviceId = this.instance.readString(idPointer);
        this.instance.queueEvent(() => listener.onControlChange({deviceId, channel, cc, value}));
      },
      onActivity: () => this.instance.queueEvent(() => listener.onActivity()),
    });
  }

  setSourceEnabled(sourceId: string, enabled: boolean): void {
    this.sendEvent('setSourceEnabled', sourceId, enabled);
  }

  /** `channel` is 1 to 16, or null for omni. */
  setInstrumentChannel(channel: number | null): void {
    this.sendEvent('setInstrumentChannel', channel);
  }

  setLearnedControllers(controllers: MidiController[]): void {
    for (const {sourceDeviceId, channel, cc} of controllers) {
      this.instance.callExport('stageLearnedController', sourceDeviceId, channel, cc);
    }
    this.sendEvent('commitLearnedControllers');
  }

  /** The instrument receives messages only while it is the source of a running graph. */
  setInstrumentRunning(isRunning: boolean): void {
    this.sendEvent('setInstrumentRunning', isRunning);
  }

  disconnectSource(sourceId: string): void {
    this.sendEvent('disconnectSource', sourceId);
  }

  /** Takes one raw message, as Web MIDI delivers it, and packs it as CoreMIDI does. */
  receiveMessage(sourceId: string, bytes: ArrayLike<number>, timeMs = performance.now()): void {
    const [status = MISSING_BYTE, data1 = MISSING_BYTE, data2 = MISSING_BYTE] = Array.from(bytes);
    const packet = Uint8Array.of(CHANNEL_VOICE_PACKET_HEADER, status, data1, data2);
    this.sendEvent('receiveWord', sourceId, new DataView(packet.buffer).getUint32(0), timeMs);
  }

  private sendEvent(name: MidiExport, ...args: WasmArgument[]): void {
    this.instance.callExport(name, ...args);
    this.instance.flushEvents();
  }
}
