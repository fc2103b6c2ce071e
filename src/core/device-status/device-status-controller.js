export function createDeviceStatusController () {
  return {}
}
