// Compares the state that every device shows for each camera with the state of that camera's fake.

import assert from 'node:assert/strict'

import { selectRole } from '#core/peers/membership/membership-slice.js'
import { selectProblems } from '#core/realtime/problems/problem-selectors.js'
import { selectCameraStates, selectIsTallyOn } from '#core/shoot/session/camera-state.js'
import { getCodeText } from '#views/texts/code-texts.js'

const STEP_MS = 250
const MAX_LAG_MS = 1000
// The hub notices missing heartbeats after 2 s, and the session polls it twice a second.
const MAX_CONTACT_LAG_MS = 3000
// Longer than the interval between two fragments.
const WRITE_WINDOW_MS = 1250

export const findCameraState = (observer, camera) =>
  observer.select(selectCameraStates).find(({ deviceId }) => deviceId === camera.id)

export function createCameraOracle ({ time, devices, cameras }) {
  const getNowMs = () => time.getTrueUs() / 1000
  const lastFrameTimesMs = new Map()
  const lastWriteTimesMs = new Map()

  for (const camera of cameras) {
    const { mediaStore } = camera.services
    const { append } = mediaStore
    mediaStore.append = async (path, bytes) => {
      await append(path, bytes)
      if (path === camera.services.camera.getRecordingPath()) lastWriteTimesMs.set(camera, getNowMs())
    }
  }

  function assertNoFalseRec (maxRemoteLagMs) {
    for (const camera of cameras) {
      if (camera.services.camera.isEncodingFrames()) lastFrameTimesMs.set(camera, getNowMs())
      const idleMs = getNowMs() - (lastFrameTimesMs.get(camera) ?? -Infinity)
      for (const observer of devices) {
        if (idleMs < (observer === camera ? MAX_LAG_MS : maxRemoteLagMs)) continue
        assert.notEqual(findCameraState(observer, camera)?.state, 'recording', `${observer.name} on ${camera.name}`)
      }
    }
  }

  const isWriting = (camera) => getNowMs() - lastWriteTimesMs.get(camera) <= WRITE_WINDOW_MS

  function assertCameraView (observer, camera) {
    const { state = 'unknown', reason, slot } = findCameraState(observer, camera) ?? {}
    const message = `${observer.name} shows ${camera.name} as ${state} with reason ${reason}`
    if (state !== 'unknown') assert.equal(state === 'recording', isWriting(camera), message)
    const isConcerned = observer === camera || observer.select(selectRole) !== 'camera'
    if (state === 'stopped' && isConcerned) {
      assert.match(getCodeText(observer.select(selectProblems)[0]).title, new RegExp(`^Camera ${slot} `), message)
    }
  }

  return {
    isWriting,

    /** Checks at every step that no device shows REC for a camera that has stopped. */
    async advanceClock (durationMs, { isContactLost = false } = {}) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
        await time.advanceClock(STEP_MS)
        assertNoFalseRec(isContactLost ? MAX_CONTACT_LAG_MS : MAX_LAG_MS)
      }
    },

    /** Requires that nothing has changed for a few seconds. */
    assertSteadyState () {
      for (const observer of devices) {
        for (const camera of cameras) assertCameraView(observer, camera)
        assert.ok(!observer.select(selectIsTallyOn) || isWriting(observer), `${observer.name} has its tally on`)
        for (const problem of observer.select(selectProblems)) {
          const { title, message } = getCodeText(problem)
          assert.doesNotMatch(`${title} ${message}`, /undefined|null|NaN|did not work/)
        }
      }
    }
  }
}
