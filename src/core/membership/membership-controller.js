export function createMembershipController () {
  return {}
}
