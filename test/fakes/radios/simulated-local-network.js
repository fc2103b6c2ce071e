// iOS's Local Network permission and the TallycutLocalNetwork module. By Apple's TN3179, Bonjour and outgoing TCP need
// the permission and accepting TCP does not. The first operation that needs it shows the alert, and is denied until
// the user has allowed it.

import { waitForDelay } from '#core/foundation/common/timers.js'

export const hasLocalNetworkAccess = ({ device, permissions }) =>
  device.platform === 'android' || (permissions.isGranted('localNetwork') && !device.isLocalNetworkDenied)

export function promptForLocalNetwork ({ device, permissions }) {
  if (device.platform === 'ios') permissions.requestPermission('localNetwork')
}

export const createSimulatedLocalNetworkModule = ({ app }) => ({
  async isAccessDenied (serviceType, includesPeerToPeer, timeoutMs) {
    promptForLocalNetwork(app)
    if (hasLocalNetworkAccess(app)) await waitForDelay(app.clock, timeoutMs)
    return !hasLocalNetworkAccess(app)
  }
})
