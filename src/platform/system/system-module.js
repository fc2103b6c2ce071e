// The capture clock and the screen's state, and the battery and thermal status. The synchronous methods are those of
// the `clock` service. `getDeviceStatus` and `deviceStatusChanged` give { batteryPct, isCharging, thermalState }.

export const SYSTEM_MODULE = {
  name: 'TallycutSystem',
  platforms: ['ios', 'android'],
  methods: {
    setKeepAwake: ['isEnabled'],
    setOrientationLocked: ['isLocked'],
    setScreenPrivate: ['isPrivate'],
    getDeviceStatus: []
  },
  syncMethods: { getMonotonicUs: [], getBootId: [], convertEventTimestampToUs: ['timestampMs'] },
  events: ['deviceStatusChanged']
}
