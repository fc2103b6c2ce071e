// Sets up a shoot with the same controller actions that the pairing screens call. Like a user, it compares the two
// confirmation codes before it confirms.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { selectTierLimits } from '#core/device/entitlement/entitlement-slice.js'
import { isConnected, selectHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { selectPairing } from '#core/peers/pairing/pairing-slice.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { ROLE_OPTIONS } from '#views/components/role-picker/role-options.js'

import { selectPhone } from './phone-selectors.js'

const STEP_TIMEOUT_MS = 20_000

function waitForState (store, predicate, description) {
  return new Promise((resolve, reject) => {
    const rejectWait = () => reject(new Error(`timed out waiting for ${description}`))
    const timer = setTimeout(finishWait, STEP_TIMEOUT_MS, rejectWait)
    const unsubscribe = store.subscribe(checkState)

    function finishWait (settle) {
      clearTimeout(timer)
      unsubscribe()
      settle()
    }

    function checkState () {
      const state = store.getState()
      if (predicate(state)) finishWait(() => resolve(state))
    }

    checkState()
  })
}

async function waitForPhase ({ store }, expectedPhase) {
  const isSettled = (state) => [expectedPhase, 'paired', 'failed'].includes(selectPairing(state).phase)
  const pairing = selectPairing(await waitForState(store, isSettled, `pairing phase ${expectedPhase}`))
  if (pairing.phase === 'failed') {
    throw new Error(`pairing failed with ${(pairing.blockingProblem ?? pairing.problem).code}`)
  }
  return pairing
}

async function confirmCodes (runtimes) {
  const isConfirming = (state) => selectPairing(state).phase === 'confirming'
  const states = await Promise.all(runtimes.map(({ store }) => waitForState(store, isConfirming, 'a pairing code')))
  const [hostCode, joinerCode] = states.map((state) => selectPairing(state).attempt.code)
  if (hostCode !== joinerCode) throw new Error(`host code ${hostCode} differs from joiner code ${joinerCode}`)
  for (const { controllers } of runtimes) controllers.pairing.confirmCode()
  await Promise.all(runtimes.map((runtime) => waitForPhase(runtime, 'paired')))
}

async function joinHost (host, joiner) {
  const hostDeviceId = selectLocalDevice(host.store.getState()).id
  const hasJoined = (state) =>
    selectHost(state)?.deviceId === hostDeviceId && isConnected(selectHost(state))
  const isHostListed = (state) =>
    selectPairing(state).nearbyDevices.some((device) => device.deviceId === hostDeviceId && device.hostCode)
  if (hasJoined(joiner.store.getState())) return

  try {
    for (const { controllers } of [host, joiner]) controllers.pairing.openPairing()
    await waitForState(joiner.store, isHostListed, 'the host to be listed')
    joiner.controllers.pairing.chooseHost(hostDeviceId)
    // Devices that already trust each other join without a code.
    if ((await waitForPhase(joiner, 'confirming')).phase === 'confirming') await confirmCodes([host, joiner])
    await waitForState(joiner.store, hasJoined, 'the connection to the host')
  } finally {
    for (const { controllers } of [host, joiner]) controllers.pairing.closePairing()
  }
}

async function openRoleScreen (simulator, phoneNumber, role) {
  const isReady = (state) => selectPhone(state, phoneNumber).indicators.isReady
  await waitForState(simulator.store, isReady, `phone ${phoneNumber} to start`)
  const { runtime, navigationRef: { current: navigation } } = simulator.getApp(phoneNumber)
  const { routeName } = ROLE_OPTIONS[role]
  if (role === 'lead') await waitForState(runtime.store, (state) => selectTierLimits(state).canLead, 'Pro on the Lead')
  if (navigation.getCurrentRoute().name !== routeName) {
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: routeName }] })
  }
  runtime.controllers.membership.enterRole(role)
  await waitForState(runtime.store, (state) => selectRole(state) === role, `role ${role} on phone ${phoneNumber}`)
  return runtime
}

function waitForCameras ({ store }, cameraCount) {
  const countStartedCameras = (state) =>
    selectCameraStates(state).filter((camera) => camera.state !== 'starting').length
  return waitForState(store, (state) => countStartedCameras(state) >= cameraCount, `${cameraCount} cameras to start`)
}

/**
 * `roles` has one role for each phone, from phone 1, which is the host. Cameras take their slots in that order.
 * Resolves once no camera is still opening or syncing.
 */
export async function setUpShoot (simulator, roles) {
  const [host, ...joiners] = await Promise.all(roles.map((role, index) => openRoleScreen(simulator, index + 1, role)))
  for (const joiner of joiners) await joinHost(host, joiner)
  await waitForCameras(host, roles.filter((role) => ['lead', 'camera'].includes(role)).length)
}
