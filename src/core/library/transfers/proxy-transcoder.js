// On a camera: makes each proxy that was not written during its take, or the remainder of a partial one, oldest first.
// Every attempt has a new proxy id, so the bytes of two encodes never mix. A Roll aborts the attempt until its Cut.

import { estimateProxyBytes } from '#core/capture/camera/data-rates.js'
import { getRemainderStartFrame, getRemainderStartMs } from '#core/capture/recordings/partial-proxy.js'
import { assertSpareBytes } from '#core/capture/recordings/recording-space.js'
import { buildProxy, getProxyPath, isProxyComplete } from '#core/capture/recordings/recording.js'
import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectStoragePolicy } from '#core/foundation/storage/storage-policy-slice.js'

import { selectEncoderBlocker, selectSourceBlocker, selectUnsentRecordings } from './outgoing-clips.js'
import { transfersSlice } from './transfers-slice.js'

const ESTIMATE_INTERVAL_MS = 1000
// The minimum relative change for a size estimate to be published. Each published estimate causes a write on the host.
const MIN_ESTIMATE_CHANGE = 0.05

export function createProxyTranscoder ({ store, clock, crypto, logger, mediaStore, transcoder, library }) {
  const disposer = createDisposer()
  // From the last attempt, so that one that outgrew the free space is not repeated until it fits.
  const estimatedBytesById = new Map()
  const setTranscode = (key, fields) =>
    store.dispatch(transfersSlice.actions.setTranscode({ key, value: fields && { recordingId: key, ...fields } }))

  function listJobs () {
    const state = store.getState()
    if (selectEncoderBlocker(state)) return []
    return selectUnsentRecordings(state)
      .filter((recording) => recording.status === 'complete' && !isProxyComplete(recording.proxy))
      .filter((recording) => !selectSourceBlocker(state, recording))
      .map((recording) => ({ recording, startFrame: getRemainderStartFrame(recording) }))
      .map((job) => ({ ...job, key: `${job.recording.id} ${job.startFrame}`, queueId: 'transcoder' }))
  }

  /** Extrapolates the final size from the bytes so far, for the host's progress bar. */
  function startEstimating (recordingId, proxyPath) {
    let fraction = 0
    let publishedBytes = 0

    async function publishEstimate () {
      const estimatedBytes = Math.round(await mediaStore.getSizeBytes(proxyPath) / fraction)
      if (!Number.isSafeInteger(estimatedBytes)) return
      estimatedBytesById.set(recordingId, estimatedBytes)
      if (Math.abs(estimatedBytes - publishedBytes) <= publishedBytes * MIN_ESTIMATE_CHANGE) return
      publishedBytes = estimatedBytes
      setTranscode(recordingId, { estimatedBytes })
    }
    const logFailure = (error) => logger.warn(`the size of path ${proxyPath} is unavailable`, error)
    const cancelInterval = scheduleInterval(clock, () => publishEstimate().catch(logFailure), ESTIMATE_INTERVAL_MS)

    return {
      onProgress (nextFraction) { fraction = nextFraction },
      stopEstimating () {
        cancelInterval()
        fraction = 0
        setTranscode(recordingId, null)
      }
    }
  }

  async function runJob ({ recording, startFrame }, signal) {
    const { id, path, colour, take: { fps } } = recording
    const durationMs = recording.durationMs - getRemainderStartMs(recording)
    await assertSpareBytes({ store, mediaStore }, estimatedBytesById.get(id) ?? estimateProxyBytes(durationMs))
    const proxy = buildProxy(crypto)
    const proxyPath = getProxyPath(proxy.id)
    const { onProgress, stopEstimating } = startEstimating(id, proxyPath)
    try {
      await library.updateRecording(id, { proxy })
      await transcoder.createProxy({ sourcePath: path, proxyPath, fps, colour, startFrame, signal, onProgress })
      const completeProxy = await library.finalizeProxy(proxy)
      // A recording from format version 1, or one that was rebuilt, has no fingerprint yet.
      const fileFields = recording.fingerprint ? {} : await library.measureVideo(recording)
      const current = library.getRecording(id)
      if (!current?.isProxyNeeded || current.proxy?.id !== proxy.id) {
        throw new AppError('transcoder/cancelled', `recording ${id} does not need proxy ${proxy.id}`)
      }
      await library.updateRecording(id, { ...fileFields, proxy: completeProxy })
      estimatedBytesById.delete(id)
    } catch (error) {
      await library.updateRecording(id, { proxy: null })
      await library.removeProxyFile(proxyPath)
      throw error
    } finally {
      stopEstimating()
    }
  }

  const onFailure = ({ recording }, error) => setTranscode(recording.id, { problem: serializeError(error) })
  const scheduler = createJobScheduler({ clock, logger, listJobs, runJob, onFailure })
  disposer.add(
    scheduler.dispose,
    ...[selectUnsentRecordings, selectEncoderBlocker, selectIsDriveMounted, selectStoragePolicy]
      .map((selector) => subscribeToSelector(store, selector, scheduler.requestUpdate))
  )
  scheduler.requestUpdate()
  return { dispose: disposer.dispose }
}
