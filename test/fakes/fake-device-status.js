// The `deviceStatus` service with a scripted battery and thermal state.

import { createEmitter } from '#core/foundation/common/emitter.js'

export function createFakeDeviceStatus () {
  const statusChange = createEmitter()
  let status = { batteryPct: 80, isCharging: false, thermalState: 'nominal' }

  return {
    getStatus: async () => status,
    onStatusChange: statusChange.subscribe,

    // Test controls.
    setStatus (changes) {
      status = { ...status, ...changes }
      statusChange.emit(status)
    }
  }
}
