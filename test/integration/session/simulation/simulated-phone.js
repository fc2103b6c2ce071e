// One phone of a simulated shoot: a whole runtime with its own random clock, encoder and disk.

import { waitForDelay } from '#core/foundation/common/timers.js'
import { TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'
import { createScaledMediaStore } from '#test/fakes/scaled-media-store.js'

// 4K HEVC at 30 fps.
const NOMINAL_BYTES_PER_SECOND = 6e6

export const isAwake = (phone) => phone.isRunning() && !phone.isAsleep()
export const arePeersConnected = (phone, peer) =>
  phone.runtime.hub.getPeer(peer.id) && peer.runtime.hub.getPeer(phone.id)

/** Makes each record write take time, so that a kill can fall between any two. */
function delayRecordWrites ({ services: { clock, keyValueStore } }, delayMs) {
  const { setItem } = keyValueStore
  keyValueStore.setItem = (key, value) => waitForDelay(clock, delayMs).then(() => setItem(key, value))
}

/** Resolves to a test device with its `index`, its raw `files` and the `conditions` that the steps have set. */
export async function addPhone ({ rig, random, index, onFileChange }) {
  const files = new Map()
  const skewPpm = random.getNumber(-50, 50)
  let phone = null
  phone = await rig.addDevice({
    name: `phone ${index}`,
    tier: 'pro',
    offsetUs: random.getInteger(0, 1e12),
    skewPpm,
    wallOffsetMs: random.getInteger(-5000, 5000),
    cameraOptions: { startDelayMs: random.getNumber(0, 900), supportsLiveProxy: random.getBoolean() },
    transcoderOptions: { speed: 20 },
    mediaStore: createScaledMediaStore({
      files,
      recordingBytesPerSecond: NOMINAL_BYTES_PER_SECOND * random.getNumber(0.7, 1.3),
      isRecording: (path) => path === phone.recordingPath && phone.services.camera.isRecording(),
      onFileChange: (path) => { if (phone) onFileChange(phone, path) }
    })
  })
  await phone.controllers.session.setTakeFps(random.pickItem(TAKE_FPS_VALUES))
  delayRecordWrites(phone, random.getNumber(0, 10))
  const conditions = { isInRange: true, diskFault: null, call: null, isVaultOn: false }
  return Object.assign(phone, {
    index, files, conditions, rate: 1 + skewPpm / 1e6, launchCount: 0, recoveryCodes: new Set(), members: new Set()
  })
}
