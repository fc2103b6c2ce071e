// What one attempt does on each side. A Device is saved only after both confirmations, never on a failure.

import { openSetupChannel } from '#core/link/handshake/open-channel.js'
import { acceptPairing, requestPairing } from '#core/link/handshake/pairing-exchange.js'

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
 * A trusted host is joined without a code. A host that is neither trusted nor pairing gets a reconnect request too:
 * it fails, and so tells both sides to pair, even if only the host holds a record.
 */
export const createJoinerSteps = ({ clock, crypto, link, membership, identity, host, isTrusted, onQueued }) => ({
  peer: host,

  openChannel: (signal) => openSetupChannel({ link, clock, address: host.address, signal }),

  async runExchange ({ channel, requestConfirmation }) {
    const { deviceId, hostCode } = host
    const isNewPairing = !isTrusted && hostCode !== null
    const admission = isNewPairing
      ? await requestPairing({ channel, crypto, identity, hostCode, onQueued, requestConfirmation })
      : await membership.requestAdmission({ channel, deviceId, isResuming: false })
    membership.adoptHost({ ...admission, isNewPairing })
  }
})
