// Pairs with one phone at a time. Its Device record is saved only after both users have confirmed the code.

import { EMPTY_HOST_CODE } from '#core/library/desktop-access/desktop-protocol.js'
import { createHandshakeError } from '#core/link/handshake/handshake-error.js'
import { requestPairing } from '#core/link/handshake/pairing-exchange.js'
import { openSetupChannel } from '#core/link/handshake/setup-channel.js'
import { createAttemptRunner } from '#core/peers/pairing/pairing-attempt.js'

const INITIAL_STATE = { phase: 'open', attempt: null, problem: null }

export function createPhonePairing ({ clock, crypto, logger, devices, monitor }) {
  let state = INITIAL_STATE

  const updateState = (changes) => { state = { ...state, ...changes } }
  const runner = createAttemptRunner({
    clock,
    logger,
    updateState,
    isHost: false,
    onFailure: ({ code, params }) =>
      updateState({ phase: 'failed', attempt: null, problem: { code, params: { ...params, isDesktopPairing: true } } }),
    // Only this computer's user starts an attempt, and the phone limits their number.
    onLimitReached () {}
  })

  function startPairing (deviceId) {
    const { transport, address, device } =
      monitor.listEndpoints().find(({ device }) => device?.deviceId === deviceId) ?? {}
    runner.runAttempt({
      peer: device,
      async openChannel (signal) {
        if (!device) throw createHandshakeError('unreachable', `device ${deviceId} has no endpoint`)
        return openSetupChannel({ link: transport, clock, address, signal })
      },
      async runExchange ({ channel, requestConfirmation }) {
        const { connection } = await requestPairing({
          channel,
          crypto,
          requestConfirmation,
          identity: devices.getIdentity('desktop'),
          hostCode: EMPTY_HOST_CODE,
          onQueued: () => updateState({ phase: 'queued' })
        })
        devices.saveTrustedDevice(connection.remote)
        monitor.attachConnection(connection)
      }
    })
  }

  return {
    /** `{ phase, attempt, problem }`, as in the phone's pairing slice. */
    getState: () => state,
    startPairing,
    confirmCode: runner.confirmCode,
    rejectCode: () => runner.rejectCode('rejected'),

    /** Ends the attempt, or dismisses its problem. */
    cancelPairing () {
      runner.cancelAttempt()
      state = INITIAL_STATE
    }
  }
}
