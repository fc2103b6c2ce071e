// One event with any number of listeners.

export function createEmitter () {
  // Replaced, never mutated, so a listener may subscribe or unsubscribe during an emit.
  let listeners = []

  return {
    /** Returns the function that unsubscribes `listener`. */
    subscribe (listener) {
      listeners = [...listeners, listener]
      return () => { listeners = listeners.filter((other) => other !== listener) }
    },
    emit (...args) {
      for (const listener of listeners) listener(...args)
    },
    getListenerCount: () => listeners.length
  }
}
