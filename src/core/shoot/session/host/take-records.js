// The only writer of the part of a Take record that comes from its journal. The journal is the authority while the
// take rolls, so the switches and markers are copied only once it has stopped.

import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { getHostClock } from '#core/shoot/journal/take-clock.js'
import { isTakeRolling, listSwitches } from '#core/shoot/journal/take-state.js'

/** Each function takes a TakeState, and is idempotent. */
export function createTakeRecords ({ store, createTake, takeWriter }) {
  function createRecord ({ header, cameras, boots }) {
    const { id, sessionId, number, createdAt, hostRole, fps, orientation, startTC, initialSlot } = header
    const hostClock = getHostClock({ header, boots })
    return createTake({
      id, sessionId, number, createdAt, hostRole, fps, orientation, startTC, initialSlot, cameras, hostClock
    })
  }

  const closeRecord = ({ header, cameras, lastSwitch, markers, stopUs, boots }) => takeWriter.closeTake(header.id, {
    cameras,
    markers,
    switches: listSwitches(lastSwitch),
    durationUs: stopUs === null ? null : stopUs - header.startUs,
    limitMs: header.limitMs,
    hostClock: getHostClock({ header, boots })
  })

  return {
    hasRecord: ({ header }) => selectTakeById(store.getState(), header.id) !== undefined,
    createRecord,
    /** A take that is still rolling is closed with an unknown stop. */
    closeRecord,

    /** Creates the record, or reopens one that was closed with an unknown stop. */
    openRecord: (take) => selectTakeById(store.getState(), take.header.id)?.isStopUnknown
      ? takeWriter.reopenTake(take.header.id)
      : createRecord(take),

    updateRecord: (take) =>
      isTakeRolling(take) ? takeWriter.updateCameras(take.header.id, take.cameras) : closeRecord(take)
  }
}

/** A solo take has no record. Its number is a preference, and each of its Recordings holds its markers. */
export function createSoloTakeRecords ({ store, library, updatePreferences }) {
  const saveNumber = ({ header }) => updatePreferences({ soloTakeCount: header.number })

  function saveMarkers (take) {
    const recordings = selectAllRecordings(store.getState()).filter((other) => other.take?.id === take.header.id)
    for (const { id, markers = [] } of recordings) {
      // After a restart, `take` has only the markers since then.
      const newMarkers = take.markers.filter((marker) => markers.every((other) => other.id !== marker.id))
      if (newMarkers.length > 0) library.updateRecording(id, { markers: [...markers, ...newMarkers] })
    }
  }

  return {
    hasRecord: () => true,
    createRecord: saveNumber,
    openRecord: saveNumber,
    updateRecord: saveMarkers,
    closeRecord: saveMarkers
  }
}

/** Returns the events that complete a journal whose last writes failed, from the take's stopped record. */
export const listRecordEvents = ({ switches, markers, frameCount }, { startUs, fps }) => [
  ...switches.map((entry) => ({ type: 'switch', ...entry })),
  ...markers.map(({ id, atMs, source }) => ({ type: 'marker', marker: { id, atMs, source } })),
  { type: 'stop', stopUs: startUs + convertFrameToUs(frameCount, fps) }
]
