export interface EventChannel<Event> {
  /** Returns the function that removes `listener`. */
  subscribe: (listener: (event: Event) => void) => () => void;
  emit: (event: Event) => void;
}

export function createEventChannel<Event>(): EventChannel<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(event) {
      for (const listener of listeners) listener(event);
    },
  };
}
