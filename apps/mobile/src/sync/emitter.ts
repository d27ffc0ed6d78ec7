import type { Unsubscribe } from '../native/ports';

export interface Emitter<Value> {
  subscribe(listener: (value: Value) => unknown): Unsubscribe;
  /** Calls every listener at once, and resolves when they have finished, well or badly. */
  emit(value: Value): Promise<void>;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(value) {
      await Promise.allSettled([...listeners].map(async (listener) => await listener(value)));
    },
  };
}
