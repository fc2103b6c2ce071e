// Runs the attempts of one opening of a pairing screen, one at a time, and publishes their progress. The steps of
// each side follow the runner. A Device is saved only after both confirmations, never on a failure.

import { logError, serializeError } from '#core/foundation/common/app-error.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'
import { acceptPairing, CONFIRMATION_TIMEOUT_MS, requestPairing } from '#core/link/handshake/pairing-exchange.js'
import { CONNECT_TIMEOUT_MS, openSetupChannel } from '#core/link/handshake/setup-channel.js'

// Each attempt gives a relay one chance in a million of matching codes.
const MAX_FAILURE_COUNT = 5

export function createAttemptRunner ({ clock, logger, isHost, updateState, onFailure, onLimitReached }) {
  let failureCount = 0
  let current = null

  function publishPhase (phase, { timeoutMs, code = null }) {
    const expiresAtUs = clock.getMonotonicUs() + timeoutMs * 1000
    updateState({ phase, problem: null, attempt: { peer: current.peer, code, expiresAtUs } })
  }

  function setPeer ({ deviceId, name, kind, role }) {
    current.peer = { deviceId, name, kind, role }
  }

  const requestConfirmation = ({ code, remote }) => new Promise((resolve) => {
    current.resolveConfirmation = resolve
    setPeer(remote)
    publishPhase('confirming', { timeoutMs: CONFIRMATION_TIMEOUT_MS, code })
  })

  function handleFailure (error, { peer, abortController }) {
    const { code, params } = serializeError(error)
    const problem = { code, params: { ...params, name: peer?.name, isHost } }
    logError(logger, 'pairing attempt failed', error)
    if (abortController.signal.aborted) updateState({ phase: 'open', attempt: null })
    else onFailure(problem)
    if (++failureCount === MAX_FAILURE_COUNT) onLimitReached()
  }

  const abortSetup = (reason) =>
    current?.channel?.abortSetup(createHandshakeError(reason, `local user ended the attempt with reason ${reason}`))

  return {
    /**
     * Does nothing while another attempt runs, and never rejects.
     *
     * @param {object} steps
     * @param {object} [steps.peer] The other device, where it is known before the handshake.
     * @param {(signal: AbortSignal) => object | Promise<object>} steps.openChannel
     * @param {(context: { channel, setPeer, requestConfirmation }) => Promise<void>} steps.runExchange
     */
    async runAttempt ({ peer, openChannel, runExchange }) {
      if (current) return
      const attempt = current = { peer: null, abortController: new AbortController() }
      if (peer) setPeer(peer)
      publishPhase('connecting', { timeoutMs: CONNECT_TIMEOUT_MS })
      try {
        attempt.channel = await openChannel(attempt.abortController.signal)
        if (attempt.abortController.signal.aborted) abortSetup('cancelled')
        await runExchange({ channel: attempt.channel, setPeer, requestConfirmation })
        current = null
        updateState({ phase: 'paired' })
      } catch (error) {
        current = null
        handleFailure(error, attempt)
      }
    },

    confirmCode () {
      if (!current?.resolveConfirmation) return
      current.resolveConfirmation()
      updateState({ phase: 'confirmed' })
    },

    rejectCode: abortSetup,

    cancelAttempt () {
      current?.abortController.abort()
      abortSetup('cancelled')
    }
  }
}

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
