export function createSessionController () {
  return {}
}
