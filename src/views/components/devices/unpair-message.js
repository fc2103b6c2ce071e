import { selectPendingHosts } from '#core/library/transfers/pending-hosts.js'
import { selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { formatPendingHost } from '#views/components/transfers/pending-host-text.js'

/** The Forget dialog's message, which starts with any transfer that is pending in either direction. */
export function selectUnpairMessage (state, deviceId) {
  const pendingHost = selectPendingHosts(state).find((host) => host.deviceId === deviceId)
  const hasIncomingTransfer = selectIncomingTransfers(state)
    .some(({ cameras }) => cameras.some((camera) => camera.deviceId === deviceId && !camera.isReceived))
  return [
    pendingHost && `${formatPendingHost(pendingHost)}, and cannot be sent until you pair again.`,
    hasIncomingTransfer && 'A take here still waits for its copy, which cannot arrive until you pair again.',
    'It is disconnected now, and needs a new code to connect again. Your takes and recordings are kept.'
  ].filter(Boolean).join('\n\n')
}
