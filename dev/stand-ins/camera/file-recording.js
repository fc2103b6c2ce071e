// One recording on the page's side: stores the sensor's bytes, and settles the start and the stop as the `camera`
// contract requires.

import { proxy } from 'comlink'

import { AppError } from '#core/foundation/common/app-error.js'
import { STORAGE_END_REASONS } from '#core/foundation/services/camera.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'

const END_REASONS = { ...STORAGE_END_REASONS, 'camera/unavailable': 'interrupted' }

/** A proxy at the recording's own rate would be an identical encode, so it receives the same bytes. */
function listFiles ({ path, fps, proxyPath, proxyFps }) {
  if (!proxyPath) return [{ fps, paths: [path] }]
  if (proxyFps === fps) return [{ fps, paths: [path, proxyPath] }]
  return [{ fps, paths: [path] }, { fps: proxyFps, paths: [proxyPath] }]
}

/** `onFinish` is called once nothing writes to the files any more, before any promise settles or event is emitted. */
export function startFileRecording ({ sensor, mediaStore, options, emitEvent, onFinish }) {
  const { path, proxyPath, startAtUs, isLandscape } = options
  const startResolvers = Promise.withResolvers()
  let stopResolvers = null
  let hasStarted = false
  let isProxyActive = Boolean(proxyPath)
  let lastProxyWrite = null
  // After a failed write, later fragments would leave a hole in the file.
  let isFileWritable = true
  let firstError = null

  function abortRecording (error) {
    firstError ??= error.code in END_REASONS
      ? error
      : new AppError('camera/recording-failed', error.message, { cause: error })
    sensor.requestStop(0)
  }

  async function assertWritable () {
    if (await mediaStore.freeBytes(getPathVolume(path)) === 0) {
      throw new AppError('storage/full', `path ${path} has 0 free bytes`)
    }
  }

  function handleFileError (error) {
    isFileWritable = isProxyActive = false
    abortRecording(error)
  }

  function handleProxyError () {
    isProxyActive = false
    emitEvent({ type: 'liveProxyFailed' })
  }

  const sink = {
    handleStart (recordingStart) {
      hasStarted = !firstError
      if (hasStarted) startResolvers.resolve(recordingStart)
    },
    async appendBytes (paths, bytes) {
      if (isFileWritable && paths.includes(path)) await mediaStore.append(path, bytes).catch(handleFileError)
      if (!isProxyActive || !paths.includes(proxyPath)) return
      lastProxyWrite = mediaStore.append(proxyPath, bytes).catch(handleProxyError)
      await lastProxyWrite
    }
  }

  async function runRecording () {
    assertWritable().catch(handleFileError)
    const result = await sensor.runRecording({ startAtUs, isLandscape, files: listFiles(options) }, proxy(sink))
      .catch(abortRecording)
    const error = firstError ??
      (hasStarted ? null : new AppError('camera/not-recording', 'stopped before the first frame'))
    onFinish()
    if (!error) return stopResolvers.resolve({ ...result, isProxyComplete: isProxyActive })
    startResolvers.reject(error)
    stopResolvers?.reject(error)
    if (hasStarted && !stopResolvers) emitEvent({ type: 'recordingEnded', reason: END_REASONS[error.code] ?? 'failed' })
  }

  const finishPromise = runRecording()

  return {
    isLandscape,
    startPromise: startResolvers.promise,
    requestStop (stopAtUs) {
      stopResolvers ??= Promise.withResolvers()
      sensor.requestStop(stopAtUs)
      return stopResolvers.promise
    },
    stopLiveProxy () {
      isProxyActive = false
      return lastProxyWrite
    },
    interruptRecording () {
      abortRecording(new AppError('camera/unavailable', `the recording of ${path} was interrupted`))
      return finishPromise
    }
  }
}
