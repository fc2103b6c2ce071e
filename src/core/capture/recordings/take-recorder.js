// Keeps a clip rolling for as long as a take is requested. Whatever ends a clip, a new one starts as soon as the
// camera, storage and battery allow.

import { selectCamera, selectIsMicrophoneLost } from '#core/capture/camera/camera-slice.js'
import { selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

import { selectNextBlocker } from './recording-policy.js'
import { recordingsSlice, selectActiveRecording } from './recordings-slice.js'

const RESTART_DELAY_MS = 500
const STALLED_PROBLEM = { code: 'camera/stalled', params: {} }

export function createTakeRecorder ({ store, clock, deviceStatus, startClip }) {
  const disposer = createDisposer()
  let request = null
  /**
   * `idle`: the camera is free. `open`: `clip` is recording the requested take. `closing`: `clip` was stopped and still
   * holds the camera. `backoff`: `clip` failed, and the next one waits for RESTART_DELAY_MS.
   */
  let phase = 'idle'
  let clip = null

  async function runClip (clipRequest) {
    const { take, timeBase } = clipRequest
    phase = 'open'
    clip = startClip({ take, timeBase, onChange: updateRecorder })
    clipRequest.problem = await clip.ended
    if (clipRequest.problem && clipRequest === request) {
      phase = 'backoff'
      await deviceStatus.refreshFreeBytes()
      updateRecorder()
      await waitForDelay(clock, RESTART_DELAY_MS)
    }
    phase = 'idle'
    updateRecorder()
  }

  function stopClip (stopAtUs) {
    if (phase !== 'open') return
    phase = 'closing'
    clip.stopClip(stopAtUs)
  }

  // A fault that ended one clip usually ends the next one too, so `request.problem` is reported until the new clip's
  // health `isVerified`.
  function findClipProblem () {
    const { isStalled, isVerified } = clip.getHealth()
    if (isStalled) return STALLED_PROBLEM
    return !isVerified && request.problem?.params.reason === 'failed' ? request.problem : null
  }

  function describeState (camera) {
    if (request.blocker) return { state: 'stopped', problem: request.blocker }
    if (phase === 'open' && clip.getState() === 'recording') return { state: 'recording', problem: findClipProblem() }
    const problem = camera.problem ?? request.problem
    return { state: problem ? 'interrupted' : 'starting', problem }
  }

  function updateRecorder () {
    if (!request) return
    const state = store.getState()
    const camera = selectCamera(state)
    request.blocker = selectNextBlocker(state, request.blocker)
    if (request.blocker) stopClip(clock.getMonotonicUs())
    else if (phase === 'idle' && camera.status === 'ready' && !camera.problem) runClip(request)

    setActive({
      takeId: request.take.id,
      ...describeState(camera),
      isMicrophoneLost: selectIsMicrophoneLost(state),
      recentDropCount: phase === 'open' ? clip.getHealth().recentDropCount : 0
    })
  }

  function setActive (active) {
    const isChanged = !isSameJson(active, selectActiveRecording(store.getState()))
    if (isChanged) store.dispatch(recordingsSlice.actions.setActive(active))
  }

  for (const selector of [selectCamera, selectDeviceStatus]) {
    disposer.add(subscribeToSelector(store, selector, updateRecorder))
  }

  return {
    dispose () {
      disposer.dispose()
      request = null
    },

    startTakeRecording ({ take, timeBase }) {
      if (request?.take.id === take.id) return
      stopClip(clock.getMonotonicUs())
      request = { take, timeBase, blocker: null, problem: null }
      updateRecorder()
    },

    /** `stopUs` is session time. Has no effect unless `takeId` is the requested take. */
    stopTakeRecording ({ takeId, stopUs }) {
      if (request?.take.id !== takeId) return
      stopClip(request.timeBase.convertToLocalUs(stopUs))
      request = null
      setActive(null)
    }
  }
}
