// One take's events as a grow-only log. Each run of the host appends to a segment of its own, so a host that lost the
// end of its journal never reuses an index, and any two copies merge in any order to the same state.

import { AppError } from '#core/foundation/common/app-error.js'
import { encodeUtf8 } from '#core/foundation/common/bytes.js'

import { MAX_BATCH_BYTES, MAX_BATCH_EVENTS, MAX_SEGMENTS } from './journal-schemas.js'
import { reduceTakeEvents } from './take-state.js'

const getEventCount = (versionVector, segmentId) =>
  versionVector.find((entry) => entry.segmentId === segmentId)?.eventCount ?? 0

/** Returns the events from `startIndex` that fit in one batch, and always the first. */
function sliceBatchEvents (events, startIndex, maxEventCount) {
  let byteCount = 0
  return events.slice(startIndex, startIndex + maxEventCount).filter((event, index) => {
    byteCount += encodeUtf8(JSON.stringify(event)).length
    return index === 0 || byteCount <= MAX_BATCH_BYTES
  })
}

/** @param {(batch: object) => void} options.onBatch Called with the events that were new to this journal. */
export function createJournal ({ takeId, clock, onBatch }) {
  // In ascending order of id.
  const segments = []
  let ownSegmentId = null
  let take = null

  const findSegment = (segmentId) => segments.find(({ id }) => id === segmentId)
  const getSegmentLength = (segmentId) => findSegment(segmentId)?.events.length ?? 0

  /** Checks what depends on the journal: one start event, a stop after it, and room for the host's own segment. */
  function assertValidEvents (segmentId, events) {
    const header = take?.header ?? (events[0].type === 'start' ? events[0].take : null)
    const isValidEvent = ({ type, stopUs }) => type !== 'start' && (type !== 'stop' || stopUs > header.startUs)
    const isValid = header?.id === takeId && !Number.isNaN(Date.parse(header.createdAt)) &&
      events.slice(take ? 0 : 1).every(isValidEvent) &&
      (segments.length < MAX_SEGMENTS - 1 || segmentId === ownSegmentId || findSegment(segmentId))
    if (!isValid) throw new AppError('session/invalid-journal', `segmentId ${segmentId} does not fit takeId ${takeId}`)
  }

  function insertSegment (id) {
    const segment = { id, events: [] }
    segments.push(segment)
    segments.sort((left, right) => left.id - right.id)
    return segment
  }

  function findNewEvents ({ segmentId, startIndex, events }) {
    const eventCount = getSegmentLength(segmentId)
    const hasGap = startIndex > eventCount || (!take && segmentId !== 0)
    const newEvents = hasGap ? [] : events.slice(eventCount - startIndex)
    if (newEvents.length > 0) assertValidEvents(segmentId, newEvents)
    return newEvents
  }

  function mergeBatch (batch) {
    const newEvents = findNewEvents(batch)
    if (newEvents.length === 0) return false

    const { segmentId } = batch
    const eventCount = getSegmentLength(segmentId)
    const segment = findSegment(segmentId) ?? insertSegment(segmentId)
    segment.events.push(...newEvents)
    // A clock event can move earlier events.
    take = segment === segments.at(-1) && newEvents.every(({ type }) => type !== 'clock')
      ? reduceTakeEvents(take, newEvents)
      : reduceTakeEvents(null, segments.flatMap((other) => other.events))
    onBatch({ segmentId, startIndex: eventCount, events: newEvents })
    return true
  }

  return {
    takeId,
    /** Returns the TakeState, or null while the journal is empty. */
    getTake: () => take,
    getVersion: () => ({
      takeId,
      versionVector: segments.map(({ id, events }) => ({ segmentId: id, eventCount: events.length }))
    }),
    isBehind: (versionVector) =>
      versionVector.some(({ segmentId, eventCount }) => eventCount > getSegmentLength(segmentId)),

    /**
     * Returns true if the batch added events. A repeated batch, or one that follows a gap, adds none. Throws
     * `session/invalid-journal` without changing anything.
     */
    mergeBatch,
    /** Throws if `mergeBatch` would. */
    assertValidBatch (batch) { findNewEvents(batch) },

    /** Host only. Returns the batch. */
    appendEvent (event) {
      // The id includes the wall time, so it differs from that of a segment which the host lost and a camera holds.
      ownSegmentId ??= take ? Math.max(segments.at(-1).id + 1, Math.floor(clock.getWallTimeMs())) : 0
      const batch = { segmentId: ownSegmentId, startIndex: getSegmentLength(ownSegmentId), events: [event] }
      mergeBatch(batch)
      return batch
    },

    /** Returns the body of the next `session/events` message for a copy at `versionVector`, or null. */
    findMissingEvents (versionVector, maxEventCount = MAX_BATCH_EVENTS) {
      const [segment, ...laterSegments] =
        segments.filter(({ id, events }) => events.length > getEventCount(versionVector, id))
      if (!segment) return null
      const startIndex = getEventCount(versionVector, segment.id)
      const batchEvents = sliceBatchEvents(segment.events, startIndex, maxEventCount)
      return {
        takeId,
        batch: { segmentId: segment.id, startIndex, events: batchEvents },
        hasMore: startIndex + batchEvents.length < segment.events.length || laterSegments.length > 0
      }
    }
  }
}
