export function createRouteController () {
  return {}
}
