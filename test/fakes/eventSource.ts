import EventEmitter from 'eventemitter3';

export function createEventSource<Payload = void>() {
  const emitter = new EventEmitter();
  return {
    subscribe(listener: (payload: Payload) => void) {
      emitter.on('event', listener);
      return () => {
        emitter.off('event', listener);
      };
    },
    emit: (payload: Payload) => emitter.emit('event', payload),
    countListeners: () => emitter.listenerCount('event'),
  };
}
