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
