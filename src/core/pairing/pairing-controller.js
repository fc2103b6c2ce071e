export function createPairingController () {
  return {}
}
