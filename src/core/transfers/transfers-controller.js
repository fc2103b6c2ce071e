export function createTransfersController () {
  return {}
}
