export function createEvents() {
  const listeners = new Map();
  return {
    /** Returns the function that stops listening. */
    on(name, listener) {
      if (!listeners.has(name)) listeners.set(name, new Set());
      listeners.get(name).add(listener);
      return () => {
        listeners.get(name).delete(listener);
      };
    },
    emit: (name, payload) => listeners.get(name)?.forEach((listener) => listener(payload)),
  };
}
