// The only writer of Take records. A change is in the store when its call returns; the returned promise resolves to
// whether it is also in storage, and never rejects.

import { mapValues } from '#core/foundation/common/objects.js'
import { COUNT_SCHEMA } from '#core/foundation/common/schema.js'

import { createTakeDeletion } from './take-deletion.js'
import { TAKE_FORMAT } from './take-format.js'
import { TAKE_OPERATIONS_BY_PART } from './take-parts.js'
import { applyTakeChanges, buildTake, listClipFilePaths } from './take.js'
import { selectClipEntries, selectTakeById, selectTakesOldestFirst, takesSlice } from './takes-slice.js'

const HIGHEST_NUMBER_KEY = 'highest-take-number'
const HIGHEST_NUMBER_FORMAT = { version: 1, schema: COUNT_SCHEMA }

export const TAKE_COLLECTION =
  { keyPrefix: 'take/', format: TAKE_FORMAT, selectById: selectTakeById, actions: takesSlice.actions }

/** `collection` is the persisted collection of TAKE_COLLECTION. */
export function createTakesController ({ store, logger, mediaStore, recordStore, collection, notices }) {
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)
  let highestNumber = 0

  /** An unknown `takeId` changes nothing. */
  const bindOperation = (operation) => (takeId, argument) => {
    const take = getTake(takeId)
    return take ? collection.saveEntity(applyTakeChanges(take, operation(take, argument))) : Promise.resolve(false)
  }
  const writers = mapValues(TAKE_OPERATIONS_BY_PART, (operations) => mapValues(operations, bindOperation))

  /** The number outlasts its take's record, whether the user deletes that or it is lost. */
  function reserveNumber (number) {
    highestNumber = Math.max(highestNumber, number)
    return recordStore.saveRecord(HIGHEST_NUMBER_KEY, HIGHEST_NUMBER_FORMAT, highestNumber)
  }

  async function createTake (fields) {
    if (getTake(fields.id)) return collection.flushEntity(fields.id)
    const isStored = await collection.saveEntity(buildTake(fields))
    if (isStored) reserveNumber(fields.number).catch(notices.reportError)
    return isStored
  }

  const replaceClip = ({ take, clip }) => Promise.all([
    writers.collection.removeClip(take.id, { clip }),
    writers.collection.requestResend(take.id, { deviceId: clip.deviceId, sourceTakeId: clip.sourceTakeId ?? take.id })
  ])

  return {
    async initialize () {
      await collection.loadEntities()
      highestNumber = await recordStore.loadRecord(HIGHEST_NUMBER_KEY, HIGHEST_NUMBER_FORMAT) ?? 0
    },
    dispose: collection.dispose,
    flushTake: collection.flushEntity,

    /** For each part in take-parts.js, its operations as `(takeId, argument)`. Each writer goes to one controller. */
    writers,
    ...writers.label,

    createTake,
    ...createTakeDeletion({ store, logger, mediaStore, recordStore, collection, notices, reserveNumber }),

    /** A deleted take's number is never used again, because the cameras' files still carry it. */
    getNextTakeNumber: () =>
      Math.max(highestNumber, selectTakesOldestFirst(store.getState()).at(-1)?.number ?? 0) + 1,

    /** The take stops waiting for `slot`. Its proxies are still collected, and join the take when they arrive. */
    continueWithoutCamera: ({ takeId, slot }) => writers.collection.skipCamera(takeId, slot),

    /** Removes a damaged proxy. Each take that used it continues without it, and its camera is asked for a new one. */
    discardClip: (takeId, clip) => Promise.all(listClipFilePaths([clip]).map((path) => mediaStore.remove(path))).then(
      () => Promise.all(store.batchUpdates(() => selectClipEntries(store.getState(), clip).map(replaceClip))),
      notices.reportError
    ),

    /** Says which takes a temporary file was rendered from: `{ takeIds, file }`, or null once there is no such file. */
    setRender: (render) => { store.dispatch(takesSlice.actions.setRender(render)) }
  }
}
