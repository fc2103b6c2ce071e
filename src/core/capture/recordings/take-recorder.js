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

export function createTakeRecorder ({ store, services: { clock }, notices, deviceStatus, startClip }) {
  const disposer = createDisposer()
  let request = null
  // The clip that holds the camera. It is also `request.clip` until it is told to stop.
  let openClip = null

  function showNoticeOnce (code) {
    if (request.noticeCodes.has(code)) return
    request.noticeCodes.add(code)
    notices.showNotice(code)
  }

  async function runClip (clipRequest) {
    const { take, timeBase } = clipRequest
    openClip = clipRequest.clip = startClip({ take, timeBase, onFirstFrame: updateRecorder })
    clipRequest.problem = await openClip.ended
    clipRequest.clip = null
    if (clipRequest.problem && clipRequest === request) {
      await deviceStatus.refreshFreeBytes()
      updateRecorder()
      await waitForDelay(clock, RESTART_DELAY_MS)
    }
    openClip = null
    updateRecorder()
  }

  function stopClip (stopAtUs) {
    request.clip?.stopClip(stopAtUs)
    request.clip = null
  }

  function describeState (camera) {
    if (request.blocker) return { state: 'stopped', problem: request.blocker }
    if (request.clip?.hasFirstFrame()) return { state: 'recording', problem: null }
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
    else if (!openClip && camera.status === 'ready' && !camera.problem) runClip(request)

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
      if (request) stopClip(clock.getMonotonicUs())
      request = {
        take, timeBase, clip: null, blocker: null, problem: null, hadExternalMic: false, noticeCodes: new Set()
      }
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
