// The `deviceStatus` service, set by the phone's battery and heat controls.

const CONTROL_NAMES = ['batteryPct', 'isCharging', 'thermalState']

export const createDeviceStatus = ({ controls }) => ({
  getStatus: async () => controls.getValues(CONTROL_NAMES),
  onStatusChange: (listener) => controls.onValuesChange(CONTROL_NAMES, listener)
})
