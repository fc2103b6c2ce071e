// Writes a journal's state into its Take record. The journal is the authority while the take rolls, so the switches
// and markers are copied only once it has stopped.

import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { convertFrameToUs, convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'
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

function mergeCameras (recordCameras, cameras) {
  const camerasById = new Map(recordCameras.map((camera) => [camera.deviceId, camera]))
  for (const camera of cameras) camerasById.set(camera.deviceId, { ...camerasById.get(camera.deviceId), ...camera })
  return [...camerasById.values()].sort((left, right) => left.slot - right.slot)
}

/** Keeps what others have added to a camera or marker, such as its label. */
export function closeTakeRecord (takes, { header, cameras, lastSwitch, markers, stopUs }) {
  return takes.updateTake(header.id, (record) => ({
    isStopped: true,
    isStopUnknown: stopUs === null,
    cameras: mergeCameras(record.cameras, cameras),
    switches: listSwitches(lastSwitch),
    markers: markers.map((marker) => record.markers.find(({ id }) => id === marker.id) ?? marker),
    ...stopUs !== null && {
      durationMs: Math.round((stopUs - header.startUs) / 1000),
      frameCount: convertUsToFrame(stopUs - header.startUs, header.fps)
    }
  }))
}

export const updateTakeRecord = (takes, take) => isTakeRolling(take)
  ? takes.updateTake(take.header.id, (record) => ({ cameras: mergeCameras(record.cameras, take.cameras) }))
  : closeTakeRecord(takes, take)

/** Any camera may add clips to a take that resumes. */
const reopenTakeRecord = (takes, { header }) => takes.updateTake(header.id, ({ cameras }) => ({
  isStopped: false,
  isStopUnknown: false,
  cameras: cameras.map((camera) => ({ ...camera, isClipListFinal: false, isSkipped: false }))
}))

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
    if (selectTakeById(store.getState(), take.header.id)?.isStopUnknown) reopenTakeRecord(takes, take)
    if (take.cameras !== previousTake?.cameras || !isTakeRolling(take)) updateTakeRecord(takes, take)
  }

  handleTakeChange(selectTakeState(store.getState()))
  return subscribeToSelector(store, selectTakeState, handleTakeChange)
}
