export function createLinkStatusController () {
  return {}
}
