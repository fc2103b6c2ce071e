export function createDevicesController () {
  return {}
}
