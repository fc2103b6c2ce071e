// Records one clip. Its record is written as the camera starts and at checkpoints, so that a killed app still knows
// the file and its position in the take.

import { selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval, waitForDelay } from '#core/foundation/common/timers.js'

import { createClipTiming } from './clip-timing.js'
import { selectCanStartLiveProxy, selectHasLiveProxyResources } from './recording-policy.js'
import { buildRecording, getProxyPath } from './recording.js'

const CHECKPOINT_INTERVAL_MS = 10_000
const FIRST_FRAME_TIMEOUT_MS = 15_000
// An instant further ahead comes from a wrong clock estimate, and must not postpone the start or the stop.
const MAX_SCHEDULE_AHEAD_US = 2e6
const SYNC_POLL_INTERVAL_MS = 250
const MAX_SYNC_POLL_COUNT = 12

/**
 * Changes no state before it returns. The result's `ended` resolves as soon as the camera is free for the next clip,
 * to the problem that ended this one or to null.
 */
export function startClip ({
  store, services, notices, camera, library, recovery, onRecordingComplete, take, timeBase, onFirstFrame
}) {
  const { camera: cameraService, clock, crypto, logger, mediaStore } = services
  const disposer = createDisposer()
  let recording = null
  let timing = null
  let isStopping = false
  let resolveEnd
  const cameraEnd = new Promise((resolve) => { resolveEnd = resolve })

  const limitInstantUs = (instantUs) => Math.round(Math.min(instantUs, clock.getMonotonicUs() + MAX_SCHEDULE_AHEAD_US))
  const createTiming = (firstFrameUs) => createClipTiming({ timeBase, takeStartUs: take.startUs, firstFrameUs })

  function stopClip (stopAtUs) {
    if (isStopping) return
    isStopping = true
    if (!recording) return
    cameraService.stopRecording({ stopAtUs: limitInstantUs(stopAtUs) })
      .then((result) => resolveEnd({ result }), (error) => resolveEnd({ error }))
  }

  function abandonLiveProxy () {
    if (!library.getRecording(recording.id).proxy) return
    cameraService.stopLiveProxy()
    library.discardProxy(recording.id)
  }

  function handleEvent ({ type, reason }) {
    if (type === 'liveProxyFailed') abandonLiveProxy()
    if (type === 'recordingEnded') resolveEnd({ error: new AppError('camera/recording-failed', `reason is ${reason}`) })
  }

  async function runCamera () {
    const hasLiveProxy = take.hostDeviceId !== null && selectCanStartLiveProxy(store.getState())
    const nowUs = clock.getMonotonicUs()
    const startAtUs = Math.max(nowUs, limitInstantUs(timeBase.convertToLocalUs(take.startUs)))
    recording = buildRecording({ clock, crypto, take, settings: selectCameraSettings(store.getState()), hasLiveProxy })
    const cancelStartTimeout = clock.scheduleTimeout(() => stopClip(nowUs), FIRST_FRAME_TIMEOUT_MS)
    disposer.add(cancelStartTimeout, cameraService.onEvent(handleEvent))
    const proxyPath = recording.proxy && getProxyPath(recording.proxy.id)
    const start = cameraService.startRecording({ path: recording.path, proxyPath, proxyFps: take.fps, startAtUs })
    library.addRecording({ ...recording, ...createTiming(startAtUs).measureTiming(nowUs) })
    if (hasLiveProxy) disposer.add(subscribeToSelector(store, selectHasLiveProxyResources, abandonLiveProxy))

    const { firstFrameUs, width, height, fps } = await start
    cancelStartTimeout()
    timing = createTiming(firstFrameUs)
    function saveCheckpoint () {
      const checkpointUs = clock.getMonotonicUs()
      const durationMs = Math.max(0, checkpointUs - firstFrameUs) / 1000
      library.updateRecording(recording.id, { width, height, durationMs, ...timing.measureTiming(checkpointUs) })
    }
    disposer.add(saveCheckpoint, scheduleInterval(clock, saveCheckpoint, CHECKPOINT_INTERVAL_MS))
    saveCheckpoint()
    onFirstFrame()
    logger.info('clip started', { width, height, fps, startDelayUs: firstFrameUs - startAtUs, hasLiveProxy })
    return cameraEnd
  }

  /** A camera that recorded out of range learns of the stop just before its clock is synced again. */
  async function waitForAnchor () {
    for (let pollCount = 0; !timing.isAnchored() && pollCount < MAX_SYNC_POLL_COUNT; pollCount++) {
      await waitForDelay(clock, SYNC_POLL_INTERVAL_MS)
      if (timeBase.isSynced()) await library.updateRecording(recording.id, timing.measureTiming(clock.getMonotonicUs()))
    }
  }

  async function completeRecording ({ durationUs, isProxyComplete }) {
    await waitForAnchor()
    const liveProxy = isProxyComplete && library.getRecording(recording.id).proxy
    await library.updateRecording(recording.id, {
      status: 'complete',
      durationMs: durationUs / 1000,
      sizeBytes: await mediaStore.getSizeBytes(recording.path) ?? 0,
      proxy: liveProxy ? await library.finalizeProxy(liveProxy) : null
    })
    onRecordingComplete(recording.id)
  }

  async function finalizeRecording (result) {
    if (result) {
      await completeRecording(result).catch((error) => logger.warn(`path ${recording.path} needs recovery`, error))
    }
    if (library.getRecording(recording.id)?.status === 'recording') {
      await library.updateRecording(recording.id, { status: 'unrecovered', proxy: null })
      await recovery.recoverRecordings()
    }
    const isLiveProxyKept = library.getRecording(recording.id)?.proxy?.id === recording.proxy?.id
    if (recording.proxy && !isLiveProxyKept) await library.removeProxyFile(getProxyPath(recording.proxy.id))
  }

  async function recordClip () {
    await camera.applyTakeFps(take.hostDeviceId === null ? null : take.fps)
    if (isStopping) return null
    const { result, error } = await runCamera().catch((startError) => ({ error: startError }))
    isStopping = true
    disposer.dispose()
    finalizeRecording(result).catch(notices.reportError)
    if (error) logger.warn(`the clip at path ${recording.path} ended early`, error)
    else logger.info('clip ended', result)
    return error ? serializeError(error, 'camera/recording-failed') : null
  }

  return { stopClip, hasFirstFrame: () => timing !== null, ended: Promise.resolve().then(recordClip) }
}
