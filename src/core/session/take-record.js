// Writes a journal's state into its Take record. The journal is the authority while the take rolls, so the switches
// and markers are copied only once it has stopped.

import { subscribeToSelector } from '#core/common/store-subscription.js'
import { isTakeRolling, listSwitches } from '#core/journal/take-state.js'
import { convertUsToFrame } from '#core/timecode/frame-rate.js'

import { selectTakeState } from './session-selectors.js'

/** Idempotent. */
export function createTakeRecord (takes, { header, cameras }) {
  const { id, sessionId, number, createdAt, hostRole, fps, orientation, startTC, initialSlot } = header
  return takes.createTake({ id, sessionId, number, createdAt, hostRole, fps, orientation, startTC, initialSlot, cameras })
}

/** Keeps what others have added to a camera or marker, such as its label. */
export function updateTakeRecord (takes, { header, cameras, lastSwitch, markers, stopUs }) {
  return takes.updateTake(header.id, (record) => ({
    cameras: cameras.map((camera) =>
      ({ ...record.cameras.find(({ deviceId }) => deviceId === camera.deviceId), ...camera })),
    ...stopUs !== null && {
      isStopped: true,
      durationMs: Math.round((stopUs - header.startUs) / 1000),
      frameCount: convertUsToFrame(stopUs - header.startUs, header.fps),
      switches: listSwitches(lastSwitch),
      markers: markers.map((marker) => record.markers.find(({ id }) => id === marker.id) ?? marker)
    }
  }))
}

/** Keeps the current take's record up to date. Returns the function that stops it. */
export function maintainTakeRecord ({ store, takes }) {
  function handleTakeChange (take, previousTake) {
    if (!take) return
    if (take.header !== previousTake?.header) createTakeRecord(takes, take)
    if (take.cameras !== previousTake?.cameras || !isTakeRolling(take)) updateTakeRecord(takes, take)
  }

  handleTakeChange(selectTakeState(store.getState()))
  return subscribeToSelector(store, selectTakeState, handleTakeChange)
}
