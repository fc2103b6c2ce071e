// A paired shoot with shortcuts for tests of recordings and transfers. A Deck hosts by default.

import assert from 'node:assert/strict'

import { selectRecordingsNewestFirst } from '#core/capture/recordings/recordings-slice.js'
import { selectTakesNewestFirst } from '#core/library/takes/takes-slice.js'
import { selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { readClipStartTrueUs } from '#test/fakes/fake-media-file.js'

import { createCheckedRig } from './test-rig.js'

const MAX_ALIGNMENT_ERROR_MS = 2

/** Oldest first. */
export const listRecordings = (device) => [...device.select(selectRecordingsNewestFirst)].reverse()
export const listFiles = (device, directory) => device.services.mediaStore.list(directory)
export const listPartialFiles = async (host) =>
  (await listFiles(host, 'takes')).filter(({ path }) => path.includes('.part.'))
export const listTakeVideoPaths = async (host) =>
  (await listFiles(host, 'takes')).map(({ path }) => path).filter((path) => path.endsWith('.mp4')).sort()
export const listTranscodes = (device) =>
  device.services.transcoder.calls.filter(({ method }) => method === 'createProxy')

/** `network` holds the fake network's conditions; the other options are those of `setUpShoot`. */
export async function createRecordingRig (context, { network, ...options } = {}) {
  const rig = createCheckedRig(context, network)
  const { host, cameras } = await rig.setUpShoot({ hostRole: 'deck', ...options })
  const { time } = rig

  /** The newest take unless `number` is given. */
  const getTake = (number) =>
    host.select(selectTakesNewestFirst).find((take) => take.number === (number ?? take.number))

  async function startTake (durationMs) {
    await host.controllers.session.startTake()
    await time.advanceClock(500 + durationMs)
  }

  async function stopTake () {
    await host.controllers.session.stopTake()
    await time.advanceUntil(() => getTake().isStopped)
  }

  return {
    ...rig,
    host,
    cameras,
    camera: cameras[0],
    getTake,
    startTake,
    stopTake,
    /** Returns the transfer of `slot` in the oldest take that lacks a proxy. */
    getTransfer: (slot = 1) => host.select(selectIncomingTransfers)[0]?.cameras.find((camera) => camera.slot === slot),

    async recordTake (durationMs) {
      await startTake(durationMs)
      await stopTake()
    },

    /** Waits a further 100 ms, so that the cameras receive the host's confirmations. */
    async waitUntilReady (number) {
      await time.advanceUntil(() => getTake(number).status === 'ready', { timeoutMs: 120_000 })
      await time.advanceClock(100)
      return getTake(number)
    },

    /** Compares each clip's offset with the true capture time that its proxy carries. */
    async assertAligned ({ clips }) {
      const startsMs = await Promise.all(clips.map(async (clip) =>
        await readClipStartTrueUs(host.services.mediaStore, clip) / 1000 - clip.offsetMs))
      const errorMs = Math.max(...startsMs) - Math.min(...startsMs)
      assert.ok(clips.length > 1 && errorMs < MAX_ALIGNMENT_ERROR_MS, `${clips.length} clips differ by ${errorMs} ms`)
    }
  }
}

/** One Pro phone on the Camera screen, with no host. `prepareDevice` runs before the role is entered. */
export async function createSoloRig (context, { prepareDevice, ...options } = {}) {
  const { time, addDevice } = createCheckedRig(context)
  const device = await addDevice({ tier: 'pro', ...options })

  async function enterCameraRole () {
    device.controllers.membership.enterRole('camera')
    await time.advanceClock(2000)
  }
  prepareDevice?.(device)
  await enterCameraRole()

  return {
    time,
    device,
    enterCameraRole,
    async recordTake (durationMs) {
      await device.controllers.session.startTake()
      await time.advanceClock(durationMs)
      await device.controllers.session.stopTake()
      await time.advanceClock(500)
      return listRecordings(device).at(-1)
    }
  }
}
