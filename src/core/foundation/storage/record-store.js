// Versioned JSON records. A record that cannot be read is kept and reported, never overwritten: its text is copied
// to an `unreadable/` key before anything replaces it.

import { AppError } from '#core/foundation/common/app-error.js'
import { splitIntoBatches } from '#core/foundation/common/batches.js'
import { defineLiteral, findSchemaViolation, replaceInvalidParts } from '#core/foundation/common/schema.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

import { findRecordViolation } from './record-validation.js'

const READ_BATCH_LENGTH = 100

/**
 * @typedef {object} RecordFormat
 * @property {number} version
 * @property {object} schema Of the data at `version`.
 * @property {Record<number, (data: unknown) => unknown>} [migrations] Each converts the data of the version that is its
 *   key to the next version.
 */

/** A record whose key alone carries the information: that something was deleted. */
export const TOMBSTONE_FORMAT = { version: 1, schema: defineLiteral(true) }

/** Throws a TypeError for data that `decodeRecord` would refuse, so that it never replaces a readable record. */
export function encodeRecord (format, data) {
  const violation = findRecordViolation(format.schema, data)
  if (violation) throw new TypeError(`record of formatVersion ${format.version} is invalid: ${violation}`)
  return JSON.stringify({ formatVersion: format.version, data })
}

/** Returns the record's data at the current version, not yet validated. */
function migrateRecord ({ version, migrations = {} }, { formatVersion, data }) {
  if (formatVersion === version) return data
  if (!Object.hasOwn(migrations, formatVersion)) {
    throw new RangeError(`formatVersion ${formatVersion} has no migration to ${version}`)
  }
  const nextRecord = { formatVersion: formatVersion + 1, data: migrations[formatVersion](data) }
  return migrateRecord({ version, migrations }, nextRecord)
}

/** Returns `{ data, error }`. `data` is undefined if the text is not JSON or its version is unknown. */
function parseRecord (format, text) {
  try {
    const data = migrateRecord(format, JSON.parse(text))
    const violation = findSchemaViolation(format.schema, data)
    return { data, error: violation && new TypeError(violation) }
  } catch (error) {
    return { error }
  }
}

const parseItem = (format, text) => text === null ? { data: null } : parseRecord(format, text)

/** Throws `storage/unreadable-record` for invalid JSON, an unknown format version or a schema violation. */
export function decodeRecord (format, text) {
  const { data, error } = parseRecord(format, text)
  if (error) throw new AppError('storage/unreadable-record', `record is unreadable: ${error.message}`, { cause: error })
  return data
}

export function createRecordStore ({ keyValueStore, clock, onUnreadableRecord }) {
  const queue = createSerialQueue()
  const unreadableKeys = new Set()

  /** `result` is that of `parseRecord`, or the `{ error }` of a failed read. */
  function resolveRecord ({ key, format, fallbackValue = null, result: { data, error } }) {
    if (!error) return data
    unreadableKeys.add(key)
    onUnreadableRecord(new AppError('storage/unreadable-record', `key ${key}: ${error.message}`, { cause: error }))
    return fallbackValue && replaceInvalidParts(format.schema, data, fallbackValue)
  }

  async function readRecord (key, format, fallbackValue) {
    const result = await keyValueStore.getItem(key).then((text) => parseItem(format, text), (error) => ({ error }))
    return resolveRecord({ key, format, fallbackValue, result })
  }

  /** After a failure each key is read alone, so that an unreadable value hides no other. */
  const readRecords = (keys, format) => keyValueStore.getItems(keys).then(
    (texts) => keys.map((key, index) => resolveRecord({ key, format, result: parseItem(format, texts[index]) })),
    () => Promise.all(keys.map((key) => readRecord(key, format)))
  )

  async function preserveUnreadableRecord (key) {
    if (!unreadableKeys.has(key)) return
    const text = await keyValueStore.getItem(key)
    if (text !== null) await keyValueStore.setItem(`unreadable/${key}/${clock.getWallTimeMs()}`, text)
    unreadableKeys.delete(key)
  }

  return {
    /**
     * Resolves to the record's data, or null if it is absent. For an unreadable record it resolves to null, or, given
     * a `fallbackValue`, to the record's valid parts with the rest taken from that value.
     */
    loadRecord: (key, format, fallbackValue) => queue.enqueueTask(() => readRecord(key, format, fallbackValue)),

    /** Resolves to the data of every readable record whose key starts with `prefix`. */
    loadRecords: (prefix, format) => queue.enqueueTask(async () => {
      const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix))
      const batches = splitIntoBatches(keys, READ_BATCH_LENGTH)
      const records = await Promise.all(batches.map((batch) => readRecords(batch, format)))
      return records.flat().filter((record) => record !== null)
    }),

    saveRecord: (key, format, data) => queue.enqueueTask(async () => {
      const text = encodeRecord(format, data)
      await preserveUnreadableRecord(key)
      await keyValueStore.setItem(key, text)
    }),

    /** Resolves once every earlier call has finished. */
    flushRecords: () => queue.enqueueTask(() => {}),

    removeRecord: (key) => queue.enqueueTask(async () => {
      await preserveUnreadableRecord(key)
      await keyValueStore.removeItem(key)
    })
  }
}
