// Versioned JSON records. A record that cannot be read is kept and reported, never overwritten: its text is copied
// to an `unreadable/` key before anything replaces it.

import { AppError } from '#core/foundation/common/app-error.js'
import { findSchemaViolation } from '#core/foundation/common/schema.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

/** @typedef {{ version: number, schema: object }} RecordFormat */

export const encodeRecord = (format, data) => JSON.stringify({ formatVersion: format.version, data })

/** Throws `storage/unreadable-record` for invalid JSON, another format version or a schema violation. */
export function decodeRecord (format, text) {
  try {
    const { formatVersion, data } = JSON.parse(text)
    if (formatVersion !== format.version) throw new Error(`formatVersion ${formatVersion} is not ${format.version}`)
    const violation = findSchemaViolation(format.schema, data)
    if (violation) throw new Error(violation)
    return data
  } catch (error) {
    throw new AppError('storage/unreadable-record', `record is unreadable: ${error.message}`, { cause: error })
  }
}

export function createRecordStore ({ keyValueStore, clock, onUnreadableRecord }) {
  const queue = createSerialQueue()
  const unreadableKeys = new Set()

  async function readRecord (key, format) {
    try {
      const text = await keyValueStore.getItem(key)
      return text === null ? null : decodeRecord(format, text)
    } catch (error) {
      unreadableKeys.add(key)
      onUnreadableRecord(new AppError('storage/unreadable-record', `key ${key}: ${error.message}`, { cause: error }))
      return null
    }
  }

  async function preserveUnreadableRecord (key) {
    if (!unreadableKeys.has(key)) return
    const text = await keyValueStore.getItem(key)
    if (text !== null) await keyValueStore.setItem(`unreadable/${key}/${clock.getWallTimeMs()}`, text)
    unreadableKeys.delete(key)
  }

  return {
    /** Resolves to the record's data, or null if it is absent or unreadable. */
    loadRecord: (key, format) => queue.enqueueTask(() => readRecord(key, format)),

    /** Resolves to the data of every readable record whose key starts with `prefix`. */
    loadRecords: (prefix, format) => queue.enqueueTask(async () => {
      const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix))
      const records = await Promise.all(keys.map((key) => readRecord(key, format)))
      return records.filter((record) => record !== null)
    }),

    saveRecord: (key, format, data) => queue.enqueueTask(async () => {
      await preserveUnreadableRecord(key)
      await keyValueStore.setItem(key, encodeRecord(format, data))
    }),

    /** Resolves once every earlier call has finished. */
    flushRecords: () => queue.enqueueTask(() => {}),

    removeRecord: (key) => queue.enqueueTask(async () => {
      await preserveUnreadableRecord(key)
      await keyValueStore.removeItem(key)
    })
  }
}
