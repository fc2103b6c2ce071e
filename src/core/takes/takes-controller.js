export function createTakesController () {
  return {}
}
