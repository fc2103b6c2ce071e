// One shoot, fully determined by its seed: whole runtimes with real encryption, random clocks, slow disks, delay, 10%
// loss, drops, and restarts of any device at any point.

import assert from 'node:assert/strict'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectUnsentRecordings } from '#core/library/transfers/outgoing-clips.js'
import { selectCommandStatus, selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createTestRig } from '#test/support/test-rig.js'

import { createShootOracle } from './shoot-oracle.js'
import { createShootSteps } from './shoot-steps.js'

const STEP_COUNT = 50
// Short delays put a fault inside a write or a round trip; long ones let heartbeats time out.
const MAX_STEP_DELAYS_MS = [10, 10, 100, 100, 200, 300, 500, 500, 1000, 6000]
const SETTLING_DELAY_MS = 3000

function createDeviceOptions ({ random, oracle }) {
  const mediaStore = createMemoryMediaStore()
  const onProxyComplete = (proxyPath) => oracle.recordProxy(mediaStore, proxyPath)
  return {
    mediaStore,
    offsetUs: random.getInteger(0, 1e12),
    skewPpm: random.getNumber(-50, 50),
    wallOffsetMs: random.getInteger(-5000, 5000),
    cameraOptions: { onProxyComplete, startDelayMs: random.getInteger(0, 900), supportsLiveProxy: random.getBoolean() },
    transcoderOptions: { onProxyComplete }
  }
}

/** Makes each record write take time, so that a kill can fall between any two. */
function delayRecordWrites ({ services: { clock, keyValueStore } }, delayMs) {
  const { setItem } = keyValueStore
  keyValueStore.setItem = (key, value) => waitForDelay(clock, delayMs).then(() => setItem(key, value))
}

const isIdle = (device) => !device.select(selectIsRolling) && !device.services.camera.isRecording() &&
  device.select(selectUnsentRecordings).length === 0 && device.select(selectCommandStatus)?.status !== 'pending'

/** Resolves to the counts of what was checked, or rejects with the violated invariant. */
export async function simulateShoot (seed) {
  const random = createSeededRandom(seed)
  const rig = createTestRig({ seed, delayMs: random.getNumber(1, 40), jitterMs: random.getNumber(0, 20) })
  const { time, devices } = rig
  const oracle = createShootOracle({ time })
  const createOptionsList = (length) => Array.from({ length }, () => createDeviceOptions({ random, oracle }))
  const hostRole = random.pickItem(['lead', 'deck'])
  const { host } = await rig.setUpShoot({
    hostRole,
    host: createDeviceOptions({ random, oracle }),
    cameras: createOptionsList(random.getInteger(2, 4) - (hostRole === 'lead' ? 1 : 0)),
    remotes: createOptionsList(random.getInteger(0, 1))
  })
  await host.controllers.session.setTakeFps(random.pickItem(TAKE_FPS_VALUES))
  for (const device of devices) delayRecordWrites(device, random.getNumber(0, 10))
  rig.network.setConditions({ lossRate: 0.1 })
  oracle.subscribeToHost(host)

  const steps = createShootSteps({ random, oracle, host, devices })
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await time.advanceUntilSettled(Promise.resolve(steps.runRandomStep()))
    await time.advanceClock(random.getNumber(0, random.pickItem(MAX_STEP_DELAYS_MS)))
  }
  await time.advanceUntilSettled(steps.endFaults())

  function hasConverged () {
    // Repeated, because a camera's copy can still make the host resume a take that it had lost.
    if (host.select(selectIsRolling)) host.controllers.session.stopTake()
    return host.runtime.hub.listPeers().length === devices.length - 1 && devices.every(isIdle) &&
      host.select(selectAllTakes).every(({ status }) => status === 'ready')
  }
  await time.advanceUntil(hasConverged, { timeoutMs: 180_000 })
  await time.advanceClock(SETTLING_DELAY_MS)

  rig.assertNoErrors()
  assert.ok(devices.every(isIdle), 'a device is recording again')
  return oracle.assertTakes({ host, devices })
}
