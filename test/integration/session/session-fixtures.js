// Steps that the session tests share.

import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'
import { readClipStartTrueUs } from '#test/fakes/fake-media-file.js'
import { createCheckedRig } from '#test/support/test-rig.js'

export async function setUpShoot (context, { conditions, ...options } = {}) {
  const rig = createCheckedRig(context, conditions)
  const shoot = await rig.setUpShoot(options)
  return { ...shoot, rig, time: rig.time, camera: shoot.cameras[0], remote: shoot.remotes[0] }
}

/** Resolves one second into the take. */
export async function setUpRollingShoot (context, options) {
  const shoot = await setUpShoot(context, options)
  const startTrueUs = shoot.time.getTrueUs() + 500_000
  await shoot.host.controllers.session.startTake()
  await shoot.time.advanceClock(1500)
  return { ...shoot, startTrueUs }
}

const findCamera = (host, device) => host.select(selectCameras).find(({ deviceId }) => deviceId === device.id)
export const isRecording = (device) => device.services.camera.isRecording()
export const listProblems = (device, selector) => device.select(selector).map(({ code, params }) => [code, params.slot])

export async function disconnectCamera ({ time, host }, camera) {
  camera.services.link.setInRange(false)
  await time.advanceUntil(() => findCamera(host, camera).connection === 'lost' && !camera.runtime.hub.getPeer(host.id))
}

export async function reconnectCamera ({ time, host }, camera) {
  camera.services.link.setInRange(true)
  await time.advanceUntil(() => findCamera(host, camera)?.connection === 'connected')
  await time.advanceClock(3000)
}

/** Resolves to the latest take once every take is ready. */
export async function collectTake ({ time, host }) {
  await host.controllers.session.stopTake()
  await time.advanceUntil(() => host.select(selectAllTakes).every(({ status }) => status === 'ready'))
  return host.select(selectAllTakes).at(-1)
}

/** Resolves to the largest distance between a clip's `offsetMs` and the true time of its first frame. */
export async function measureAlignmentErrorMs ({ host, startTrueUs }, take) {
  return Math.max(...await Promise.all(take.clips.map(async ({ offsetMs, ...clip }) => {
    const firstFrameTrueUs = await readClipStartTrueUs(host.services.mediaStore, clip)
    return Math.abs(offsetMs - (firstFrameTrueUs - startTrueUs) / 1000)
  })))
}
