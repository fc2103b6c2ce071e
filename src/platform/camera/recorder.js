// One recording at a time. Its end is reported exactly once: by a rejected start, by the stop, or by `recordingEnded`.

import { PROXY_ENCODING } from '#core/capture/camera/data-rates.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { CODEC_FOURCCS, findVideoFormat } from '#core/foundation/services/camera-settings.js'
import { STORAGE_END_REASONS } from '#core/foundation/services/camera.js'
import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'
import { diagnoseWriteFailure } from '#platform/storage/write-failure.js'
import { getNativeLut } from '#platform/transcoder/native-lut.js'

const FIRST_FRAME_TIMEOUT_MS = 5000

function buildNativeOptions ({ path, proxyPath, proxyFps, startAtUs, needsHaptics }, { source, settings }, lut) {
  const format = { codec: CODEC_FOURCCS[settings.codec], frameDurationUs: 1e6 / settings.fps }
  const options = { path, startAtUs, ...format, needsHaptics: Boolean(needsHaptics) }
  if (!proxyPath || !findVideoFormat(source.lens, settings).supportsLiveProxy) return options
  const { numerator, denominator } = getFrameRate(proxyFps)
  return { ...options, proxy: { path: proxyPath, numerator, denominator, ...PROXY_ENCODING, ...lut && { lut } } }
}

export function createRecorder ({ captureModule, mediaStore, clock, crypto, logger, emitEvent, onEnd }) {
  let active = null

  const getProxyLut = ({ source, settings }) =>
    findVideoFormat(source.lens, settings).supportsLiveProxy ? getNativeLut(crypto, settings.colour) : null

  /** Ends the recording now. `code` is the error of its start, if it has no frame yet. */
  function abortRecording (code) {
    active.abortCode ??= code
    captureModule.scheduleStop(clock.getMonotonicUs()).catch((error) => logger.error('scheduleStop failed', error))
  }

  /** Resolves with `{ result }` or `{ error }` once the files are closed. */
  async function runRecording (recording, options, onStart) {
    const delayMs = Math.max(0, options.startAtUs - clock.getMonotonicUs()) / 1000 + FIRST_FRAME_TIMEOUT_MS
    const cancelTimeout = clock.scheduleTimeout(() => abortRecording('camera/recording-failed'), delayMs)
    const unsubscribe = captureModule.addEventListener('captureFirstFrame', (start) => {
      cancelTimeout()
      recording.isStarted = true
      recording.lastFrameUs = start.firstFrameUs
      onStart(start)
    })
    try {
      const result = await captureModule.recordVideo(options)
      if (result) await mediaStore.flush(options.path)
      const code = recording.abortCode ?? (recording.isStopRequested ? 'camera/not-recording' : 'camera/unavailable')
      return result ? { result } : { error: new AppError(code, `path ${options.path} received no frame`) }
    } catch (error) {
      const fallbackCode = 'camera/recording-failed'
      return { error: await diagnoseWriteFailure({ mediaStore, path: options.path, error, fallbackCode }) }
    } finally {
      cancelTimeout()
      unsubscribe()
      if (recording.dropReport) logger.info('recording ended with dropped frames', recording.dropReport)
      active = null
      onEnd()
    }
  }

  function reportEnd ({ abortCode }, error) {
    if (error) logger.warn('the recording failed', error)
    // Without a fault, only an interruption makes the module close the files by itself.
    const fallbackReason = (abortCode ? abortCode === 'camera/unavailable' : !error) ? 'interrupted' : 'failed'
    emitEvent({ type: 'recordingEnded', reason: STORAGE_END_REASONS[error?.code] ?? fallbackReason })
  }

  captureModule.addEventListener('captureProxyFailed', ({ message }) => {
    logger.warn(`the live proxy failed: ${message}`)
    emitEvent({ type: 'liveProxyFailed' })
  })

  // A recording that fails or is killed has no result to log. The count is cumulative and the log is bounded, so it
  // gets only the first report and the last.
  captureModule.addEventListener('captureFramesDropped', (dropReport) => {
    if (!active?.dropReport) logger.info('frames dropped', dropReport)
    if (active) active.dropReport = dropReport
  })

  captureModule.addEventListener('captureProgress', ({ lastFrameUs }) => {
    if (active) active.lastFrameUs = lastFrameUs
  })

  return {
    isActive: () => active !== null,
    /** Builds the live proxy's colour table now, so that Roll does not wait for it. */
    prepareRecording (setup) { getProxyLut(setup) },

    getRecordingProgress: () => active?.isStarted
      ? { lastFrameUs: active.lastFrameUs, droppedFrameCount: active.dropReport?.droppedFrameCount ?? 0 }
      : null,

    startRecording: (options, setup) => new Promise((resolve, reject) => {
      if (active) throw new AppError('camera/busy', `path ${options.path} cannot start during another recording`)
      const nativeOptions = buildNativeOptions(options, setup, getProxyLut(setup))
      const recording = { isStarted: false, isStopRequested: false, abortCode: null, dropReport: null }
      active = recording
      const handleStart = (start) => resolve({ ...start, fps: setup.settings.fps })
      recording.outcome = runRecording(recording, nativeOptions, handleStart)
      recording.outcome.then(({ error }) => {
        if (!recording.isStarted) reject(error)
        else if (!recording.isStopRequested) reportEnd(recording, error)
      })
    }),

    async stopRecording ({ stopAtUs }) {
      if (!active) throw new AppError('camera/not-recording', `no recording is active at stopAtUs ${stopAtUs}`)
      active.isStopRequested = true
      const [{ result, error }] = await Promise.all([active.outcome, captureModule.scheduleStop(stopAtUs)])
      if (error) throw error
      return result
    },

    async interruptRecording () {
      if (!active) return
      abortRecording('camera/unavailable')
      await active.outcome
    }
  }
}
