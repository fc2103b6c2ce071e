import { createEmitter } from '#core/foundation/common/emitter.js'

/** The lifecycle of the app's screen: 'active', 'paused' (under a system dialog) or 'background'. */
export function createActivity () {
  const stateChange = createEmitter()
  let state = 'active'

  return {
    getState: () => state,
    subscribe: stateChange.subscribe,
    setState (newState) {
      if (newState === state) return
      state = newState
      stateChange.emit(state)
    }
  }
}
