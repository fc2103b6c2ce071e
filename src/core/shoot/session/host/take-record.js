// Writes a journal's state into its Take record. The journal is the authority while the take rolls, so the switches
// and markers are copied only once it has stopped.

import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { isTakeRolling, listSwitches } from '#core/shoot/journal/take-state.js'
import { selectTakeState } from '#core/shoot/session/session-selectors.js'

/** Idempotent. */
export function createTakeRecord (takes, { header, cameras }) {
  const { id, sessionId, number, createdAt, hostRole, fps, orientation, startTC, initialSlot } = header
  return takes.createTake({
    id, sessionId, number, createdAt, hostRole, fps, orientation, startTC, initialSlot, cameras
  })
}

export const closeTakeRecord = (takes, { header, cameras, lastSwitch, markers, stopUs }) =>
  takes.writers.journal.closeTake(header.id, {
    cameras, markers, switches: listSwitches(lastSwitch), durationUs: stopUs === null ? null : stopUs - header.startUs
  })

export const updateTakeRecord = (takes, take) => isTakeRolling(take)
  ? takes.writers.journal.updateCameras(take.header.id, take.cameras)
  : closeTakeRecord(takes, take)

/** Returns the events that complete a journal whose last writes failed, from the take's stopped record. */
export const listRecordEvents = ({ switches, markers, frameCount }, { startUs, fps }) => [
  ...switches.map((entry) => ({ type: 'switch', ...entry })),
  ...markers.map(({ id, atMs, source }) => ({ type: 'marker', marker: { id, atMs, source } })),
  { type: 'stop', stopUs: startUs + convertFrameToUs(frameCount, fps) }
]

/** Keeps the current take's record up to date. Returns the function that stops it. */
export function maintainTakeRecord ({ store, takes }) {
  function handleTakeChange (take, previousTake) {
    if (!take) return
    if (take.header !== previousTake?.header) createTakeRecord(takes, take)
    if (selectTakeById(store.getState(), take.header.id)?.isStopUnknown) takes.writers.journal.reopenTake(take.header.id)
    if (take.cameras !== previousTake?.cameras || !isTakeRolling(take)) updateTakeRecord(takes, take)
  }

  handleTakeChange(selectTakeState(store.getState()))
  const unsubscribe = subscribeToSelector(store, selectTakeState, handleTakeChange)
  return () => {
    unsubscribe()
    // The session ends inside a subscriber, so its last stop has not been reported yet.
    const take = selectTakeState(store.getState())
    if (take) updateTakeRecord(takes, take)
  }
}
