// One recording of the fake camera: a fragment each second, to the full file and to the live proxy.

import { AppError } from '#core/foundation/common/app-error.js'
import { scheduleInterval, waitForDelay } from '#core/foundation/common/timers.js'
import { STORAGE_END_REASONS } from '#core/foundation/services/camera.js'
import { convertFrameToUs, convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'
import { createProgressReader } from '#dev/stand-ins/camera/encoder-faults.js'

import { createFakeMediaWriter } from './fake-media-file.js'
import { getProxyMetadata } from './fake-transcoder.js'

export const FULL_BYTES_PER_SECOND = 3000
// As in the phone adapter's recorder.js, and in RecordingTimeline.
const FIRST_FRAME_TIMEOUT_MS = 5000
const MAX_STALLED_FRAGMENT_COUNT = 3

export function startFakeRecording ({
  clock, mediaStore, path, proxyPath, proxyFps, format, firstFrameUs, proxyBytesPerSecond, onProxyComplete, emitEvent,
  getEncoderFault
}) {
  const metadata = { ...format, firstFrameTrueUs: clock.convertLocalToTrueUs(firstFrameUs) }
  const writer = createFakeMediaWriter({ mediaStore, path, metadata, bytesPerSecond: FULL_BYTES_PER_SECOND })
  let proxyWriter = proxyPath && createFakeMediaWriter({
    mediaStore, path: proxyPath, metadata: getProxyMetadata(metadata, proxyFps), bytesPerSecond: proxyBytesPerSecond
  })
  let phase = 'starting'
  let isStopping = false
  let droppedFrameCount = 0
  let stalledFragmentCount = 0
  let endError, cancelTimer, rejectStart

  const getDelayMs = (instantUs) => (instantUs - clock.getMonotonicUs()) / 1000
  const countFrames = (fps) => convertUsToFrame(Math.max(0, clock.getMonotonicUs() - firstFrameUs), fps) + 1

  const isStalled = () => getEncoderFault() === 'stalled'
  const readProgress = createProgressReader({ clock, firstFrameUs, fps: format.fps, getEncoderFault })

  const started = new Promise((resolve, reject) => {
    rejectStart = reject
    cancelTimer = clock.scheduleTimeout(() => {
      if (isStalled()) {
        cancelTimer = clock.scheduleTimeout(() => abortRecording('failed'), FIRST_FRAME_TIMEOUT_MS)
        return
      }
      phase = 'recording'
      const handleFault = (error) => abortRecording(STORAGE_END_REASONS[error.code] ?? 'failed')
      cancelTimer = scheduleInterval(clock, () => writeFragments().catch(handleFault), 1000)
      resolve({ firstFrameUs, ...format })
    }, getDelayMs(firstFrameUs))
  })

  function failLiveProxy () {
    proxyWriter = null
    emitEvent({ type: 'liveProxyFailed' })
  }

  async function writeFragments () {
    stalledFragmentCount = isStalled() ? stalledFragmentCount + 1 : 0
    if (stalledFragmentCount > MAX_STALLED_FRAGMENT_COUNT) {
      throw new AppError('camera/recording-failed', 'no frame followed')
    }
    if (isStalled()) return
    await writer.appendFrames(countFrames(format.fps))
    await proxyWriter?.appendFrames(countFrames(proxyFps)).catch(failLiveProxy)
  }

  function endRecording (error) {
    cancelTimer()
    phase = 'ended'
    endError = error
    rejectStart(error)
  }

  function abortRecording (reason) {
    const isReported = phase === 'recording' && !isStopping
    endRecording(new AppError('camera/recording-failed', `path ${path} ended with reason ${reason}`))
    if (isReported) emitEvent({ type: 'recordingEnded', reason })
  }

  return {
    started,
    abortRecording,
    failLiveProxy,
    isActive: () => phase !== 'ended',
    isEncodingFrames: () => phase === 'recording' && !isStalled(),
    getProgress () {
      if (phase !== 'recording') return null
      const progress = readProgress()
      return { ...progress, droppedFrameCount: progress.droppedFrameCount + droppedFrameCount }
    },
    hasLiveProxy: () => Boolean(proxyWriter),
    dropFrames (frameCount) { droppedFrameCount += frameCount },
    stopLiveProxy () { proxyWriter = null },

    async stopRecording (stopAtUs) {
      isStopping = true
      await waitForDelay(clock, getDelayMs(stopAtUs))
      if (phase === 'starting') endRecording(new AppError('camera/not-recording', `path ${path} has no frame`))
      if (phase === 'ended') throw endError
      endRecording()
      const durationUs = convertFrameToUs(countFrames(format.fps), format.fps)
      await writeFragments()
      if (proxyWriter) await onProxyComplete?.(proxyPath)
      return { durationUs, droppedFrameCount, isProxyComplete: Boolean(proxyWriter) }
    }
  }
}
