// Aligns clips by their audio. A Bluetooth microphone delivers its audio late, by an amount that the phone is not told.
// That delay is measured against another camera's microphone, and moves only the clip's audio.
// The result is short by 3 ms for each metre between the speaker and that reference microphone.

import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { createTimeSlicer } from '#core/foundation/common/time-slicer.js'
import { listPlacedClips } from '#core/library/takes/placed-clips.js'
import { isTakeEditable, listProxyPaths } from '#core/library/takes/take.js'
import { selectAllTakes, selectTakeById, selectTakeEntities } from '#core/library/takes/takes-slice.js'

import { measureClipLag, SEARCH_MS, searchClipLag } from './clip-lag.js'
import { listDelayReferences, listSyncReferences, listUnmeasuredClips } from './reference-clips.js'

// The minimum lag that counts as Bluetooth delay. A shorter one can be the travel time of sound between the
// microphones.
const MIN_DELAY_MS = 15
const MIN_MOVE_MS = 1

/**
 * @param {object} options.takeWriter The writer of a take's `audioDelay` part.
 * @param {(path: string) => boolean} options.canReadInBackground A take with any other file waits for `correctTake`.
 */
export function createAudioAlignmentController ({
  store, clock, logger, transcoder, notices, takeWriter, loadLevels, moveClip, canReadInBackground
}) {
  const disposer = createDisposer()
  const queue = createSerialQueue()
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)

  /** Resolves to the lag against the first of `references` that gives one, or to null. */
  async function findLagMs (measureLag, { clip, references, signal }) {
    const yieldThread = createTimeSlicer({ clock, signal })
    for (const reference of references) {
      const levels = await loadLevels([clip, reference], { requiredClips: [clip] })
      if (!levels.getClipLevels(reference)) continue
      const lagMs = await measureLag({ transcoder, levels, clip, reference, yieldThread })
      if (lagMs !== null) return lagMs
    }
    return null
  }

  const measureDelays = (takeId, signal) => queue.enqueueTask(async () => {
    const take = getTake(takeId)
    for (const clip of listUnmeasuredClips(take)) {
      const references = listDelayReferences(take, clip)
      const lagMs = await findLagMs(measureClipLag, { clip, references, signal })
      const delayMs = lagMs === null || lagMs > SEARCH_MS ? null : lagMs < MIN_DELAY_MS ? 0 : lagMs
      await takeWriter.setMeasuredDelay(takeId, { clip, delayMs, referenceCount: references.length })
    }
  })

  const listJobs = () => (selectIsRecording(store.getState()) ? [] : selectAllTakes(store.getState()))
    .filter((take) => isTakeEditable(take) && listUnmeasuredClips(take).length > 0)
    .filter(({ clips }) => listProxyPaths(clips).every(canReadInBackground))
    .map(({ id }) => ({ key: id, queueId: 'audio delay' }))

  return {
    dispose: disposer.dispose,
    /** As `correctTake`, but rejects as the transcoder does. */
    measureDelays,

    initialize () {
      const runJob = ({ key }, signal) => measureDelays(key, signal)
      const scheduler = createJobScheduler({ clock, logger, listJobs, runJob })
      disposer.add(scheduler.dispose, ...[selectTakeEntities, selectIsRecording]
        .map((selector) => subscribeToSelector(store, selector, scheduler.requestUpdate)))
      scheduler.requestUpdate()
    },

    /** Resolves once the take's Bluetooth delays are corrected, or could not be measured. It never rejects. */
    async correctTake (takeId, { signal } = {}) {
      if (listUnmeasuredClips(getTake(takeId)).length === 0) return
      await measureDelays(takeId, signal)
        .catch((error) => signal?.aborted || logger.warn(`the audio delays of take ${takeId} are unknown`, error))
    },

    /** Keeps, undoes or restores a correction, and records that the user has seen it. */
    reviewCorrection: (takeId, clip, { isApplied }) => takeWriter.reviewDelay(takeId, { clip, isApplied }),

    /** "Sync by sound": moves a whole clip so that its audio matches another camera's. It never rejects. */
    async syncClip (takeId, clipId, { signal } = {}) {
      const attempt = notices.startAttempt('sync-clip')
      try {
        const clips = listPlacedClips(getTake(takeId))
        const clip = clips.find(({ id }) => id === clipId)
        const params = { slot: clip.slot }
        const lagMs = await findLagMs(searchClipLag, { clip, references: listSyncReferences(clips, clip), signal })
        if (lagMs === null) throw new AppError('editor/no-audio-match', `clip ${clipId} matches no other`, { params })
        const offsetMs = clip.offsetMs - lagMs
        await moveClip(takeId, clipId, offsetMs)
        // The Editor reports a move that it refuses.
        if (getTake(takeId).clipOffsets?.[clipId] !== offsetMs) return
        attempt.showNotice('editor/clip-synced', { ...params, movedMs: Math.abs(lagMs) < MIN_MOVE_MS ? 0 : -lagMs })
      } catch (error) {
        if (!signal?.aborted) attempt.reportError(error)
      }
    }
  }
}
