// Each side's steps of a pairing attempt. A Device is saved only after both confirmations, never on a failure.

import { acceptPairing, requestPairing } from '#core/link/handshake/pairing-exchange.js'
import { openSetupChannel } from '#core/link/handshake/setup-channel.js'

// After these, a joiner that has confirmed cannot know whether the host's user confirmed too.
const UNANSWERED_CODES = ['pairing/link-dropped', 'pairing/timeout', 'pairing/cancelled']

export const createHostSteps = ({ crypto, hub, devices, membership, identity, hostCode, request }) => ({
  openChannel: () => request.channel,

  async runExchange ({ setPeer, requestConfirmation }) {
    const { connection } = await acceptPairing({
      request,
      crypto,
      identity,
      hostCode,
      requestConfirmation,
      checkPeer (remote) {
        setPeer(remote)
        membership.checkAdmission(remote)
      },
      registerPeer (remote) {
        const slot = membership.registerMember(remote)
        devices.saveTrustedDevice(remote)
        return slot
      }
    })
    hub.attachConnection(connection)
  }
})

/**
 * A trusted host is joined without a code, and any other host that is not pairing gets a reconnect request too.
 *
 * `confirmedKeys` has the public key of each host whose code this user confirmed, and whose answer never came. Such a
 * host accepts the reconnect request only if its user confirmed as well, which completes the pairing. Any other host
 * refuses it, and so both sides learn that they must pair.
 */
export function createJoinerSteps ({
  clock, crypto, link, membership, identity, host, isTrusted, confirmedKeys, onQueued
}) {
  const { address, deviceId, hostCode } = host
  const openChannel = (signal) => openSetupChannel({ link, clock, address, signal })
  const hasConfirmedKey = ({ publicKey }) => confirmedKeys.get(deviceId) === publicKey

  const requestAdmission = (channel) => membership.requestAdmission({
    channel, deviceId, isResuming: false, ...!isTrusted && { isTrusted: hasConfirmedKey }
  })

  async function pairWithCode ({ channel, signal, requestConfirmation }) {
    async function confirmKey (attempt) {
      confirmedKeys.delete(deviceId)
      await requestConfirmation(attempt)
      confirmedKeys.set(deviceId, attempt.remote.publicKey)
    }

    try {
      return await requestPairing({ channel, crypto, identity, hostCode, onQueued, requestConfirmation: confirmKey })
    } catch (error) {
      // `hostCode` came from an advertisement that preceded the host's confirmation.
      const isCodeStale = error.code === 'pairing/not-open' && confirmedKeys.has(deviceId)
      if (isCodeStale) return requestAdmission(await openChannel(signal))
      if (!UNANSWERED_CODES.includes(error.code)) confirmedKeys.delete(deviceId)
      throw error
    }
  }

  return {
    peer: host,
    openChannel,

    async runExchange (context) {
      const needsCode = !isTrusted && hostCode !== null
      const admission = await (needsCode ? pairWithCode(context) : requestAdmission(context.channel))
      confirmedKeys.delete(deviceId)
      membership.adoptHost({ ...admission, isNewPairing: !isTrusted })
    }
  }
}
