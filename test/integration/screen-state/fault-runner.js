// Applies and clears every fault of the simulator in one role, before and during a take. The seed sets their order
// and timing.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCameraPreferences } from '#core/capture/camera/camera-slice.js'
import { WRITE_PROBE_INTERVAL_MS } from '#core/capture/recordings/write-probe.js'
import { selectNeedsCamera } from '#core/peers/membership/membership-slice.js'
import { NOTICE_DURATION_MS } from '#core/realtime/problems/notice-expiry-controller.js'
import { selectProblems, selectStatusItems } from '#core/realtime/problems/problem-selectors.js'
import { isCameraUsable } from '#core/shoot/session/camera-state.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createCheckedRig } from '#test/support/test-rig.js'

import { createCameraOracle, findCameraState } from './camera-oracle.js'
import { CONTROL_FAULTS, loadSimulatorControls } from './simulator-faults.js'

const SEED = process.env.FAULT_SEED ?? 1
const RESTART_DETECTION_MS = 5000
const RECOVERY_TIMEOUT_MS = 30_000

/** Long enough for a take to start and write a fragment, and for the fault's poll or timeout. */
function getDetectionMs ({ name, isOutOfContact, isLatent }) {
  if (name === 'isWriteFailing') return WRITE_PROBE_INTERVAL_MS + 3500
  return isOutOfContact || isLatent || ['freeBytes', 'isDriveMounted'].includes(name) ? 3500 : 2000
}

export const controls = await loadSimulatorControls()

export const FAULTS = controls.filter(({ name }) => CONTROL_FAULTS[name]).flatMap(({ name, values, defaultValue }) => {
  const { normalValue = defaultValue, extraValues = [], effects = {}, ...control } = CONTROL_FAULTS[name]
  return [...values, ...extraValues].filter((value) => value !== normalValue)
    .filter((value, index, { length }) => value in effects || index === length - 1)
    .map((value) => ({ ...control, ...effects[value], name, value, normalValue }))
})

async function setUpTarget (rig, role) {
  // The permissions outlive a restart of the app.
  const createOptions = () => ({ tier: 'pro', cameraOptions: { permissions: { camera: true, microphone: true } } })
  if (role === 'solo') {
    const device = await rig.addDevice(createOptions())
    device.controllers.membership.enterRole('camera')
    return { host: device, device }
  }
  const { host, cameras: [camera], remotes: [remote] } = await rig.setUpShoot({
    hostRole: role === 'deck' ? 'deck' : 'lead',
    host: createOptions(),
    cameras: role === 'remote' ? [] : [createOptions()],
    remotes: role === 'remote' ? [createOptions()] : []
  })
  return { host, device: { camera, remote }[role] ?? host }
}

function createFaultRunner ({ rig, role, random, host, device }) {
  const { time, devices, network } = rig
  const cameras = devices.filter((other) => other.select(selectNeedsCamera))
  const hasCamera = cameras.includes(device)
  const oracle = createCameraOracle({ time, devices, cameras })
  const target = { device, services: device.services, network, isSolo: role === 'solo' }
  const listCodes = (observer) => observer.select(selectProblems).map(({ code }) => code)

  function assertFaultShown (fault) {
    oracle.assertSteadyState()
    if (fault.isOutOfContact) {
      for (const other of devices.filter((candidate) => candidate !== device)) {
        for (const view of [findCameraState(other, device), findCameraState(device, other)]) {
          assert.equal(view?.state ?? 'unknown', 'unknown')
        }
        assert.notDeepEqual(listCodes(device), [])
      }
    }
    if (!hasCamera || (fault.isLatent && !host.select(selectIsRolling))) return
    for (const observer of new Set([device, host])) {
      if (fault.code) assert.deepEqual(listCodes(observer), [fault.code])
      if (!fault.reason) continue
      assert.match(String(findCameraState(observer, device).reason), new RegExp(fault.reason))
      assert.notDeepEqual(listCodes(observer), [])
    }
  }

  /** Waits until every device shows every camera in `expectedState`, and no problem. */
  async function assertRecovery (expectedState, options) {
    const listDeviations = () => devices.flatMap((observer) => [
      ...listCodes(observer),
      ...cameras.map((camera) => findCameraState(observer, camera)?.state).filter((state) => state !== expectedState)
    ].map((deviation) => `${observer.name}: ${deviation}`))
    for (let elapsedMs = 0; elapsedMs < RECOVERY_TIMEOUT_MS && listDeviations().length > 0; elapsedMs += 250) {
      await oracle.advanceClock(250, options)
    }
    assert.deepEqual(listDeviations(), [])
  }

  async function assertStartMatchesStates (fault, options) {
    const states = cameras.map((camera) => findCameraState(camera, camera))
    await host.controllers.session.startTake()
    await oracle.advanceClock(getDetectionMs(fault), options)
    for (const [index, camera] of cameras.entries()) {
      if (camera === device && fault.isLatent) continue
      assert.equal(oracle.isWriting(camera), isCameraUsable(states[index]), `${camera.name} was ${states[index].state}`)
    }
    assertFaultShown(fault)
  }

  return async function runFault (fault, isDuringTake) {
    const options = { isContactLost: Boolean(fault.restartsApp || fault.isOutOfContact) }
    const preferences = device.select(selectCameraPreferences)
    if (fault.settings && hasCamera) {
      await fault.setValue(target, fault.normalValue)
      await device.controllers.camera.updateSettings(fault.settings)
    }
    await assertRecovery('ready')
    if (isDuringTake) await host.controllers.session.startTake()
    await time.advanceClock(random.getInteger(100, 1500))

    await oracle.advanceClock(1)
    await fault.setValue(target, fault.value, fault.normalValue)
    await oracle.advanceClock(fault.restartsApp ? RESTART_DETECTION_MS : getDetectionMs(fault), options)
    assertFaultShown(fault)
    if (!isDuringTake) await assertStartMatchesStates(fault, options)

    await fault.setValue(target, fault.normalValue, fault.value)
    await assertRecovery(host.select(selectIsRolling) ? 'recording' : 'ready', options)
    await host.controllers.session.stopTake()
    await assertRecovery('ready')
    if (fault.settings) await device.controllers.camera.updateSettings(preferences)
  }
}

/** `role` is a membership role, or `solo` for a camera with no host. */
export function defineFaultTest (role) {
  test(`each fault of a ${role} shows while it lasts, as the files confirm (FAULT_SEED=${SEED})`, async (context) => {
    const rig = createCheckedRig(context, { seed: SEED })
    const random = createSeededRandom(`${SEED}/${role}`)
    const runFault = createFaultRunner({ rig, role, random, ...await setUpTarget(rig, role) })
    const cases = FAULTS
      .flatMap((fault) => [false, true].map((isDuringTake) => ({ fault, isDuringTake, sortKey: random.getFraction() })))
      .sort((left, right) => left.sortKey - right.sortKey)

    for (const { fault, isDuringTake } of cases) {
      await runFault(fault, isDuringTake).catch((cause) => {
        throw new Error(`${fault.name} = ${fault.value}, isDuringTake ${isDuringTake}: ${cause.message}`, { cause })
      })
    }

    await rig.time.advanceClock(NOTICE_DURATION_MS + 1000)
    assert.deepEqual(rig.devices.flatMap((device) => device.select(selectStatusItems)), [])
  })
}
