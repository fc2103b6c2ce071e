export function createClockSync () {
  return { dispose () {} }
}
