export function createPeerHub () {
  return { dispose () {} }
}
