// Runs the attempts of one opening of a pairing screen, one at a time, and publishes their progress.

import { logError, serializeError } from '#core/foundation/common/app-error.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'
import { CONFIRMATION_TIMEOUT_MS } from '#core/link/handshake/pairing-exchange.js'
import { CONNECT_TIMEOUT_MS } from '#core/link/handshake/setup-channel.js'

// The limit of failed attempts while a pairing screen is open. In each, a man in the middle has a 1 in 10^6 chance of
// matching codes.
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

  function handleFailure (error, { peer, abortController, resolveConfirmation }) {
    const { code, params } = serializeError(error)
    const problem = { code, params: { ...params, name: peer?.name, isHost } }
    logError(logger, 'pairing attempt failed', error)
    if (abortController.signal.aborted) return updateState({ phase: 'open', attempt: null })
    onFailure(problem)
    // A joiner can compute the code only once the host shows it, whereas a host can before the joiner does.
    const couldPeerKnowCode = !isHost || resolveConfirmation !== undefined
    if (couldPeerKnowCode && ++failureCount === MAX_FAILURE_COUNT) onLimitReached()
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
     * @param {(context: { channel, signal, setPeer, requestConfirmation }) => Promise<void>} steps.runExchange
     */
    async runAttempt ({ peer, openChannel, runExchange }) {
      if (current) return
      const attempt = current = { peer: null, abortController: new AbortController() }
      const { signal } = attempt.abortController
      if (peer) setPeer(peer)
      publishPhase('connecting', { timeoutMs: CONNECT_TIMEOUT_MS })
      try {
        attempt.channel = await openChannel(signal)
        if (signal.aborted) abortSetup('cancelled')
        await runExchange({ channel: attempt.channel, signal, setPeer, requestConfirmation })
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
