// Records one clip. Its record is written as the camera starts and at checkpoints, so that a killed app still knows
// the file and its position in the take.

import { selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'

import { subscribeAudioGaps } from './audio-gaps.js'
import { subscribeBluetoothUse } from './bluetooth-microphone.js'
import { buildClipTiming } from './clip-timing.js'
import { INITIAL_FRAME_HEALTH, startFrameMonitor } from './frame-monitor.js'
import { selectCanStartLiveProxy, selectHasLiveProxyResources } from './recording-policy.js'
import { buildRecording, getProxyPath } from './recording.js'
import { selectAllRecordings } from './recordings-slice.js'
import { startWriteMeter } from './write-meter.js'

const CHECKPOINT_INTERVAL_MS = 10_000
const FIRST_FRAME_TIMEOUT_MS = 15_000
// The limit of `recentDropCount` for the full-quality file. Above it the live proxy is stopped, to free the encoder and
// the GPU.
const MAX_LIVE_PROXY_DROP_COUNT = 5
// The maximum time by which a start or a stop is scheduled ahead. A later instant can only come from a wrong clock
// estimate, so it is clamped.
const MAX_SCHEDULE_AHEAD_US = 2e6

/**
 * Changes nothing in the store before it returns. The result's `ended` resolves as soon as the camera is free for the
 * next clip, to the problem that ended this one or to null. Its `getState` gives, in this order:
 * - `configuring`: the camera is changing to the take's rate. A stop now ends the clip without a file.
 * - `starting`: the record exists, and the first frame is awaited.
 * - `recording`: frames are being written.
 * - `stopping`: the camera is closing the file.
 * - `ended`
 *
 * `onChange` is called at the first frame, and whenever `getHealth` (see frame-monitor.js) has a new result.
 */
export function startClip ({
  store, cameraService, clock, crypto, logger, mediaStore, library, applyTakeFps, finalizeClip, take, timeBase, onChange
}) {
  const disposer = createDisposer()
  let state = 'configuring'
  let recording = null
  let hasLiveProxy = false
  let health = INITIAL_FRAME_HEALTH
  let resolveEnd
  const cameraEnd = new Promise((resolve) => { resolveEnd = resolve })

  const limitInstantUs = (instantUs) => Math.round(Math.min(instantUs, clock.getMonotonicUs() + MAX_SCHEDULE_AHEAD_US))
  const isPathUsed = (path) => selectAllRecordings(store.getState()).some((other) => other.path === path)
  const buildTiming = (firstFrameUs) => buildClipTiming({ clock, timeBase, take, firstFrameUs })

  function stopClip (stopAtUs) {
    if (state === 'configuring') state = 'ended'
    if (state === 'stopping' || state === 'ended') return
    state = 'stopping'
    cameraService.stopRecording({ stopAtUs: limitInstantUs(stopAtUs) })
      .then((result) => resolveEnd({ result }), (error) => resolveEnd({ error }))
  }

  /** A clip that is stopping closes its live proxy when it is finalized. */
  async function stopLiveProxy () {
    if (!hasLiveProxy || state === 'stopping') return
    hasLiveProxy = false
    await cameraService.stopLiveProxy()
    await library.closeLiveProxy(recording.id)
  }

  function handleEvent ({ type, reason }) {
    if (type === 'liveProxyFailed') stopLiveProxy()
    if (type !== 'recordingEnded') return
    resolveEnd({ error: new AppError('camera/recording-failed', `reason is ${reason}`, { params: { reason } }) })
  }

  function handleHealthChange (nextHealth) {
    health = nextHealth
    if (health.recentDropCount > MAX_LIVE_PROXY_DROP_COUNT) stopLiveProxy()
    onChange()
  }

  async function runCamera () {
    hasLiveProxy = take.hostDeviceId !== null && selectCanStartLiveProxy(store.getState())
    const nowUs = clock.getMonotonicUs()
    const startAtUs = Math.max(nowUs, limitInstantUs(timeBase.convertToLocalUs(take.startUs)))
    const settings = selectCameraSettings(store.getState())
    // The names of one camera's clips in one take differ in only 20 random bits.
    do {
      recording = buildRecording({ clock, crypto, take, settings, hasLiveProxy })
    } while (isPathUsed(recording.path))
    const cancelStartTimeout = clock.scheduleTimeout(() => stopClip(nowUs), FIRST_FRAME_TIMEOUT_MS)
    disposer.add(cancelStartTimeout, cameraService.onEvent(handleEvent))
    const proxyPath = recording.proxy && getProxyPath(recording.proxy.id)
    // A Lead's switcher is used without looking at it.
    const needsHaptics = selectRole(store.getState()) === 'lead'
    const start =
      cameraService.startRecording({ path: recording.path, proxyPath, proxyFps: take.fps, startAtUs, needsHaptics })
    library.addRecording({ ...recording, ...buildTiming(startAtUs) })
    if (hasLiveProxy) disposer.add(subscribeToSelector(store, selectHasLiveProxyResources, stopLiveProxy))

    const { firstFrameUs, width, height, fps } = await start
    cancelStartTimeout()
    if (state === 'starting') state = 'recording'
    const timing = buildTiming(firstFrameUs)
    function saveCheckpoint () {
      const checkpointUs = clock.getMonotonicUs()
      const durationMs = Math.max(0, checkpointUs - firstFrameUs) / 1000
      library.updateRecording(recording.id, { width, height, durationMs, ...timing })
    }
    disposer.add(saveCheckpoint, scheduleInterval(clock, saveCheckpoint, CHECKPOINT_INTERVAL_MS))
    const saveAudioGaps = (audioGaps) => library.updateRecording(recording.id, { audioGaps })
    const saveBluetoothUse = () => library.updateRecording(recording.id, { hasBluetoothMic: true })
    disposer.add(
      startWriteMeter({ store, clock, mediaStore, settings, path: recording.path, proxyPath }),
      startFrameMonitor({ cameraService, clock, onChange: handleHealthChange }),
      subscribeAudioGaps({ store, cameraService, clock, firstFrameUs, onChange: saveAudioGaps }),
      subscribeBluetoothUse({ cameraService, logger, micId: settings.micId, onUse: saveBluetoothUse })
    )
    saveCheckpoint()
    onChange()
    logger.info('clip started', { width, height, fps, startDelayUs: firstFrameUs - startAtUs, hasLiveProxy })
    return cameraEnd
  }

  async function recordClip () {
    await applyTakeFps(take.hostDeviceId === null ? null : take.fps)
    if (state === 'ended') return null
    state = 'starting'
    const { result, error } = await runCamera().catch((startError) => ({ error: startError }))
    state = 'ended'
    disposer.dispose()
    finalizeClip({ recording, result })
    if (error) logger.warn(`the clip at path ${recording.path} ended early`, error)
    else logger.info('clip ended', result)
    return error ? serializeError(error, 'camera/recording-failed') : null
  }

  return { stopClip, getState: () => state, getHealth: () => health, ended: Promise.resolve().then(recordClip) }
}
