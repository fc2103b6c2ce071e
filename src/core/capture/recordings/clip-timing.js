// A Recording's raw times, and its camera's own placement of it in the take for which it was started. The host places
// it again with the evidence of every phone.

import { improvePlacement } from '#core/device/clock-evidence/place-clip.js'
import { subscribeToPlacementInputs } from '#core/device/clock-evidence/placement-subscription.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'

import { selectAllRecordings } from './recordings-slice.js'

/** Returns the timing fields of a Recording, with the placement that live session time gives. */
export function buildClipTiming ({ clock, timeBase, take: { sessionId, startUs, hostClock }, firstFrameUs }) {
  const sessionUs = Math.round(timeBase.convertToSessionUs(firstFrameUs))
  return {
    rawTimes: { sessionId, bootId: clock.getBootId(), firstFrameUs: Math.round(firstFrameUs), sessionUs },
    ...hostClock && { hostClock },
    offsetMs: (sessionUs - startUs) / 1000,
    skewPpm: timeBase.getSkewPpm()
  }
}

export function createRecordingPlacementController ({ store, library }) {
  const disposer = createDisposer()

  function placeRecording (recording, evidence) {
    if (recording.status !== 'complete') return
    const clip = { ...recording, deviceId: selectLocalDeviceId(store.getState()) }
    const placement = improvePlacement({ evidence, take: { hostClock: recording.hostClock }, clip })
    if (placement) library.updateRecording(recording.id, placement)
  }

  return {
    initialize () { disposer.add(subscribeToPlacementInputs(store, selectAllRecordings, placeRecording)) },
    dispose: disposer.dispose
  }
}
