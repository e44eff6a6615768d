import EventEmitter from 'eventemitter3';
import type {Subscribe} from '@/types/events';

export interface EventSource<Payload> {
  subscribe: Subscribe<Payload>;
  emit(payload: Payload): void;
  countListeners(): number;
}

export function createEventSource<Payload = void>(): EventSource<Payload> {
  const emitter = new EventEmitter();
  return {
    subscribe(listener) {
      emitter.on('event', listener);
      return () => {
        emitter.off('event', listener);
      };
    },
    emit: payload => emitter.emit('event', payload),
    countListeners: () => emitter.listenerCount('event'),
  };
}
