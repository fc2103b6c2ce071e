import { createEmitter } from '#core/foundation/common/emitter.js'

/**
 * The lifecycle of the app's screen: 'active', 'paused' (under a system dialog) or 'background'. On Android the app can
 * also have a foreground service, whose types are null while it is not running.
 */
export function createActivity () {
  const stateChange = createEmitter()
  const serviceChange = createEmitter()
  let state = 'active'
  let serviceTypes = null

  return {
    getState: () => state,
    subscribe: stateChange.subscribe,
    setState (newState) {
      if (newState === state) return
      state = newState
      stateChange.emit(state)
    },

    getServiceTypes: () => serviceTypes,
    subscribeService: serviceChange.subscribe,
    setServiceTypes: (types) => serviceChange.emit(serviceTypes = types),
    /** In the background, `camera` and `microphone` each need a service of that type. */
    hasAccess: (sensor) => state !== 'background' || Boolean(serviceTypes?.includes(sensor))
  }
}
