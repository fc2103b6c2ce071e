export function createCameraController () {
  return {}
}
