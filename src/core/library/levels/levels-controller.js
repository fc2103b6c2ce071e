// Loads the levels of playable clips. A proxy normally holds its own. One that does not is measured by the transcoder
// when it is first needed, and the result is kept in a file beside it.

import { readMp4Levels } from '#core/foundation/mp4/levels-box.js'
import { createFileCache } from '#core/foundation/storage/file-cache.js'
import { getLevelsPath } from '#core/library/takes/take.js'
import { selectClipEntries } from '#core/library/takes/takes-slice.js'

import { convertMsToSamples } from './clip-audio.js'
import { buildClipLevels, joinLevelBytes } from './clip-levels.js'
import { createTakeLevels } from './take-levels.js'

// The size limit of the cache, which is the levels of about 28 hours of audio.
const MAX_CACHE_BYTES = 8e6

/** `takeWriter` is the writer of a take's `levels` part. */
export function createLevelsController ({ store, logger, mediaStore, transcoder, takeWriter, selectLockedPaths }) {
  const cache =
    createFileCache({ store, selectLockedPaths, maxBytes: MAX_CACHE_BYTES, getSizeBytes: ({ bytes }) => bytes.length })

  const setLevelsFile = (clip, sizeBytes) => Promise.all(store.batchUpdates(() =>
    selectClipEntries(store.getState(), clip).filter((entry) => entry.clip.proxyPath === clip.proxyPath)
      .map(({ take }) => takeWriter.setLevelsFile(take.id, { clip, sizeBytes }))))

  // The records come first, so the file is never stored without the protection that its take has.
  async function saveLevelsFile (clip, bytes) {
    const storedFlags = await setLevelsFile(clip, bytes.length)
    try {
      if (storedFlags.length > 0 && storedFlags.every(Boolean)) return await mediaStore.put(getLevelsPath(clip), bytes)
    } catch (error) {
      logger.warn(`the levels of clip ${clip.id} were not stored`, error)
    }
    await setLevelsFile(clip, 0)
  }

  async function readLevelBytes (clip, signal) {
    const { proxyPath, partialProxy, durationMs } = clip
    const hasLevelsFile = selectClipEntries(store.getState(), clip).some((entry) => entry.clip.levelsFileBytes)
    if (hasLevelsFile && await mediaStore.getSizeBytes(getLevelsPath(clip))) return mediaStore.get(getLevelsPath(clip))
    let wasMeasured = false

    async function readFile (path, fileMs) {
      const bytes = await readMp4Levels({ mediaStore, path })
      wasMeasured ||= !bytes
      const sampleCount = convertMsToSamples(fileMs)
      return bytes ?? transcoder.measureLevels({ path, sampleCount, signal })
    }

    const startMs = partialProxy?.remainderStartMs ?? 0
    let bytes = await readFile(proxyPath, durationMs - startMs)
    if (partialProxy) bytes = joinLevelBytes(await readFile(partialProxy.proxyPath, startMs), bytes, startMs)
    if (wasMeasured && bytes.length > 0) await saveLevelsFile(clip, bytes)
    return bytes
  }

  const loadClipLevels = (clip) => cache.loadValue({
    key: clip.proxyPath,
    path: clip.proxyPath,
    createValue: async (signal) => buildClipLevels(await readLevelBytes(clip, signal), clip)
  })

  return {
    dispose: cache.dispose,

    /**
     * Resolves to the levels (take-levels.js) of one take's playable `clips`, without those that cannot be read. It
     * rejects as the transcoder does if that is all of them, or one of `requiredClips`.
     */
    async loadLevels (clips, { requiredClips = [] } = {}) {
      const results = await Promise.allSettled(clips.map(loadClipLevels))
      const measuredClips = clips.filter((_, index) => results[index].value)
      const failure = results.find(({ value }, index) =>
        !value && (measuredClips.length === 0 || requiredClips.includes(clips[index])))
      if (failure) throw failure.reason
      return createTakeLevels(measuredClips, results.flatMap(({ value }) => value ?? []))
    }
  }
}
