// The pairing screens' actions. A device pairs only between `openPairing` and `closePairing`, and after
// too many failed attempts only once its user has opened the screen again.

import { selectDeviceById } from '#core/device/devices/devices-slice.js'
import { serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { createHostCode } from '#core/link/handshake/pairing-codes.js'
import { selectHost, selectIsHost, selectMembers, selectRole } from '#core/peers/membership/membership-slice.js'

import { subscribeNearbyDevices } from './nearby-devices.js'
import { createAttemptRunner } from './pairing-attempt.js'
import { pairingSlice, selectPairing } from './pairing-slice.js'
import { createHostSteps, createJoinerSteps } from './pairing-steps.js'
import { createRequestQueue } from './request-queue.js'

const { resetPairing, updatePairing } = pairingSlice.actions

export function createPairingController ({
  store, clock, crypto, link, logger, protocol, hub, notices, devices, membership
}) {
  const disposer = createDisposer()
  // By device id. See createJoinerSteps.
  const confirmedKeys = new Map()
  // Null unless attempts may start: `{ runner, identity, updateState }`.
  let opening = null
  // Kept for the whole shoot, so that a joiner's list is still right when the host opens the screen again.
  let hostCode = null

  const getPairing = () => selectPairing(store.getState())

  function stopPairing (nextState) {
    opening?.runner.cancelAttempt()
    opening = null
    disposer.dispose()
    store.dispatch(resetPairing(nextState))
  }

  const closePairing = () => stopPairing()
  const blockPairing = (blockingProblem) =>
    stopPairing({ phase: 'failed', problem: getPairing().problem, slot: getPairing().slot, blockingProblem })

  function createOpening (identity) {
    // An attempt settles after its screen has closed, and must not change the state of the next opening.
    const guardCallback = (callback) => (value) => { if (opening?.runner === runner) callback(value) }
    const updateState = guardCallback((changes) => store.dispatch(updatePairing(changes)))
    const runner = createAttemptRunner({
      clock,
      logger,
      updateState,
      isHost: selectIsHost(store.getState()),
      onFailure: guardCallback((problem) => {
        // The next joiner's code is about to replace the problem on the screen.
        if (getPairing().queuedCount > 0) notices.showNotice(problem.code, problem.params)
        updateState({ phase: 'failed', attempt: null, problem })
      }),
      onLimitReached: guardCallback(() => blockPairing({ code: 'pairing/too-many-attempts', params: {} }))
    })
    return { runner, identity, updateState }
  }

  // A paired device joins without an attempt. The screen was opened for it if it picked this host on its own join
  // screen, or took the requested slot.
  function handleMemberConnected ({ deviceId }) {
    const { phase, slot, nearbyDevices } = getPairing()
    const member = selectMembers(store.getState()).find((other) => other.deviceId === deviceId)
    const isOnJoinScreen = nearbyDevices.some((device) => device.deviceId === deviceId && device.isPairing)
    const isExpected = isOnJoinScreen || (slot !== null && member?.slot === slot)
    if (isExpected && ['open', 'failed'].includes(phase)) opening.updateState({ phase: 'paired', problem: null })
  }

  function listenForJoiners ({ runner, identity, updateState }) {
    hostCode ??= createHostCode(crypto)
    const queue = createRequestQueue({
      clock,
      serveRequest: (request) =>
        runner.runAttempt(createHostSteps({ crypto, hub, devices, membership, identity, hostCode, request })),
      onCountChange: (queuedCount) => updateState({ queuedCount })
    })
    disposer.add(queue.closeQueue, hub.onPeerConnected(handleMemberConnected))
    return { hostCode, onRequest: queue.addRequest, onRefusal: (problem) => updateState({ problem }) }
  }

  /** On a host, the next camera that joins gets `slot` if it is free. */
  function openPairing ({ slot = null } = {}) {
    closePairing()
    const state = store.getState()
    if (!selectRole(state)) return
    try {
      opening = createOpening(devices.getIdentity(selectRole(state)))
    } catch (error) {
      return blockPairing(serializeError(error))
    }
    const { updateState } = opening
    const listener = selectIsHost(state) ? listenForJoiners(opening) : { hostCode: null }
    const onChange = (nearbyDevices) => updateState({ nearbyDevices })
    const onError = (error) => updateState({ problem: serializeError(error) })
    updateState({ phase: 'open', hostCode: listener.hostCode, slot })
    membership.requestRadioAccess()
    membership.setPairingListener(listener)
    membership.setRequestedSlot(slot)
    disposer.add(
      () => membership.setRequestedSlot(null),
      () => membership.setPairingListener(null),
      subscribeNearbyDevices({ link, clock, protocol, onChange, onError })
    )
  }

  /** Joins a nearby host: with a code if it is new, and without one if it is trusted. */
  function chooseHost (deviceId) {
    const state = store.getState()
    const host = getPairing().nearbyDevices.find((device) => device.deviceId === deviceId)
    if (!opening || !host || selectIsHost(state)) return
    const { runner, identity, updateState } = opening
    if (selectHost(state)?.deviceId === deviceId) return updateState({ phase: 'paired' })
    const isTrusted = selectDeviceById(state, deviceId)?.trusted ?? false
    const onQueued = () => updateState({ phase: 'queued' })
    runner.runAttempt(createJoinerSteps({
      clock, crypto, link, membership, identity, host, isTrusted, confirmedKeys, onQueued
    }))
  }

  const unsubscribeFromRole = subscribeToSelector(store, selectRole, () => {
    hostCode = null
    closePairing()
  })

  return {
    openPairing,
    closePairing,
    chooseHost,
    confirmCode: () => opening?.runner.confirmCode(),
    rejectCode: () => opening?.runner.rejectCode('rejected'),
    reportCodeMismatch: () => opening?.runner.rejectCode('codes-differ'),
    cancelAttempt: () => opening?.runner.cancelAttempt(),

    dispose () {
      unsubscribeFromRole()
      closePairing()
    }
  }
}
