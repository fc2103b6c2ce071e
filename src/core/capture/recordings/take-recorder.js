// Keeps a clip rolling for as long as a take is requested. Whatever ends a clip, a new one starts as soon as the
// camera, storage and battery allow.

import { selectCamera, selectIsStorageLow } from '#core/capture/camera/camera-slice.js'
import { selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { BUILT_IN_MICROPHONE_ID } from '#core/foundation/services/camera-settings.js'

import { selectNextBlocker } from './recording-policy.js'
import { recordingsSlice, selectActiveRecording } from './recordings-slice.js'

const RESTART_DELAY_MS = 500

export function createTakeRecorder ({ store, clock, notices, deviceStatus, startClip }) {
  const disposer = createDisposer()
  let request = null
  /**
   * `idle`: the camera is free. `open`: `clip` is recording the requested take. `closing`: `clip` was stopped and still
   * holds the camera. `backoff`: `clip` failed, and the next one waits for RESTART_DELAY_MS.
   */
  let phase = 'idle'
  let clip = null

  function showNoticeOnce (code) {
    if (request.noticeCodes.has(code)) return
    request.noticeCodes.add(code)
    notices.showNotice(code)
  }

  async function runClip (clipRequest) {
    const { take, timeBase } = clipRequest
    phase = 'open'
    clip = startClip({ take, timeBase, onFirstFrame: updateRecorder })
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

  function describeState (camera) {
    if (request.blocker) return { state: 'stopped', problem: request.blocker }
    if (phase === 'open' && clip.getState() === 'recording') return { state: 'recording', problem: null }
    const problem = camera.problem ?? request.problem
    return { state: problem ? 'interrupted' : 'starting', problem }
  }

  function detectMicrophoneLoss ({ settings, preferences }) {
    const hasExternalMic = settings.micId !== BUILT_IN_MICROPHONE_ID
    request.hadExternalMic ||= hasExternalMic
    return request.hadExternalMic && !hasExternalMic && preferences.micId !== BUILT_IN_MICROPHONE_ID
  }

  function updateRecorder () {
    if (!request) return
    const state = store.getState()
    const camera = selectCamera(state)
    request.blocker = selectNextBlocker(state, request.blocker)
    if (request.blocker) stopClip(clock.getMonotonicUs())
    else if (phase === 'idle' && camera.status === 'ready' && !camera.problem) runClip(request)

    const isMicrophoneLost = detectMicrophoneLoss(camera)
    if (isMicrophoneLost) showNoticeOnce('recordings/microphone-lost')
    if (request.blocker) showNoticeOnce(request.blocker.code)
    else if (selectIsStorageLow(state)) showNoticeOnce('recordings/storage-low')
    setActive({ takeId: request.take.id, ...describeState(camera), isMicrophoneLost })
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
      request = { take, timeBase, blocker: null, problem: null, hadExternalMic: false, noticeCodes: new Set() }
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
