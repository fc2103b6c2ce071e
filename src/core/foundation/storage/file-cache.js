// Holds values that are derived from media files, in memory only. The least recently used go first, and those of a file
// go as soon as it is locked.

import { AppError } from '#core/foundation/common/app-error.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

/** @param {(state: object) => Set<string>} options.selectLockedPaths */
export function createFileCache ({ store, selectLockedPaths, maxBytes, getSizeBytes }) {
  /** From the least to the most recently used. */
  const entriesByKey = new Map()
  let totalBytes = 0

  function removeEntries (isMatch) {
    for (const [key, entry] of entriesByKey) {
      if (!isMatch(entry)) continue
      entriesByKey.delete(key)
      totalBytes -= entry.sizeBytes
      entry.abortController.abort()
    }
  }

  function findEntry (key) {
    const entry = entriesByKey.get(key)
    if (entriesByKey.delete(key)) entriesByKey.set(key, entry)
    return entry
  }

  async function fillEntry (entry, createValue) {
    const { signal } = entry.abortController
    try {
      const value = await createValue(signal)
      if (signal.aborted) throw new AppError('transcoder/cancelled', `path ${entry.path} was locked while it was read`)
      Object.assign(entry, { value, sizeBytes: getSizeBytes(value) })
      totalBytes += entry.sizeBytes
      removeEntries((other) => totalBytes > maxBytes && other !== entry && other.value !== null)
      return value
    } catch (error) {
      removeEntries((other) => other === entry)
      throw error
    }
  }

  const unsubscribe =
    subscribeToSelector(store, selectLockedPaths, (paths) => removeEntries(({ path }) => paths.has(path)))

  return {
    /** Returns null unless the value is ready. */
    findValue: (key) => findEntry(key)?.value ?? null,

    /** Concurrent calls share one `createValue(signal)`. A rejection is not kept. */
    loadValue ({ key, path, createValue }) {
      if (entriesByKey.has(key)) return findEntry(key).promise
      const entry = { path, value: null, sizeBytes: 0, abortController: new AbortController() }
      entriesByKey.set(key, entry)
      entry.promise = fillEntry(entry, createValue)
      return entry.promise
    },

    dispose () {
      unsubscribe()
      removeEntries(() => true)
    }
  }
}
