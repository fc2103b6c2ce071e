// Builds the part of the session that every member mirrors: the frame rate, the opening angle and the cameras.

import { selectCamera, selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'
import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { selectTier } from '#core/device/entitlement/entitlement-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createKeyedTimeouts } from '#core/foundation/common/keyed-timeouts.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { MAX_TAKE_FPS } from '#core/foundation/timecode/frame-rate.js'
import { isConnected, selectMembers } from '#core/peers/membership/membership-slice.js'
import { isExpectedToRecord } from '#core/shoot/session/camera-reasons.js'
import {
  convertBytesToMB, IDLE_RECORDING_STATUS, readCameraStatus, UNKNOWN_CAMERA_STATUS
} from '#core/shoot/session/camera-status.js'
import {
  selectInterruptedTake, selectRollingTake, selectSessionPreferences, selectSharedState
} from '#core/shoot/session/session-selectors.js'
import { createStatePublisher } from '#core/shoot/session/state-replication.js'

// The interval at which the state is rebuilt, for inputs without a change event, such as missed heartbeats.
const POLL_INTERVAL_MS = 500
// How long a camera may stay `starting` before it is `unconfirmed`: the start delay of 500 ms, a first frame up to 900
// ms late, and one lost report.
const CONFIRMATION_TIMEOUT_MS = 2000
// The state is rebuilt when one of these changes. A switch changes none, so it causes no rebuild.
const INPUT_SELECTORS = [
  selectMembers, selectTier, selectSessionPreferences, selectRollingTake, selectDeviceStatus, selectCamera,
  selectActiveRecording, selectInterruptedTake
]

/** A take opens on the chosen camera, or else on the first, but never on one that cannot record while another can. */
function findOpeningSlot (cameras, chosenSlot) {
  const connectedCameras = cameras.filter(isConnected)
  const readyCameras = connectedCameras.filter((camera) => isExpectedToRecord(camera) && !camera.isSilent)
  const slots = (readyCameras.length > 0 ? readyCameras : connectedCameras).map(({ slot }) => slot)
  return slots.includes(chosenSlot) ? chosenSlot : slots[0] ?? null
}

export function createHostState ({ store, clock, hub, getOrientation, getNextTakeNumber, session }) {
  const disposer = createDisposer()
  const publisher = createStatePublisher({ store, hub })
  const startTimeouts = createKeyedTimeouts({ clock, timeoutMs: CONFIRMATION_TIMEOUT_MS, onTimeout: refreshState })
  const statusesByDeviceId = new Map()
  const isSolo = session.role === 'camera'
  let chosenSlot = null
  let countdownEndUs = null

  function listCameraMembers () {
    const state = store.getState()
    if (!isSolo) return selectMembers(state).filter(({ slot }) => slot !== null)
    return [{ deviceId: session.leadDeviceId, slot: 1, name: selectLocalDevice(state).name, connection: 'connected' }]
  }

  function describeCamera ({ deviceId, slot, name, connection }) {
    const status = deviceId === session.leadDeviceId
      ? readCameraStatus(store.getState(), { orientation: getOrientation(), isSynced: true })
      : statusesByDeviceId.get(deviceId) ?? UNKNOWN_CAMERA_STATUS
    const isSilent = hub.getPeerStats(deviceId)?.isResponsive === false
    const camera = { deviceId, slot, name, connection, isSilent, ...status }
    const takeId = selectRollingTake(store.getState())?.id ?? null
    if (status.takeId === takeId) return camera
    const isAwaited = takeId !== null && connection === 'connected'
    return { ...camera, ...IDLE_RECORDING_STATUS, ...isAwaited && { takeId, recordingState: 'starting' } }
  }

  function markUnconfirmedCameras (cameras) {
    startTimeouts.setKeys(cameras
      .filter((camera) => isConnected(camera) && camera.recordingState === 'starting')
      .map(({ deviceId }) => deviceId))
    return cameras.map((camera) =>
      startTimeouts.hasExpired(camera.deviceId) ? { ...camera, recordingState: 'unconfirmed' } : camera)
  }

  function buildState (state) {
    const { fps, soloTakeCount } = selectSessionPreferences(state)
    const cameras = markUnconfirmedCameras(listCameraMembers().map(describeCamera))
    return {
      session,
      tier: selectTier(state),
      // A solo camera uses its own setting; at high speed its timecode runs at the highest take rate.
      fps: isSolo ? Math.min(selectCameraSettings(state).fps, MAX_TAKE_FPS) : fps,
      openingSlot: findOpeningSlot(cameras, chosenSlot),
      nextTakeNumber: isSolo ? soloTakeCount + 1 : getNextTakeNumber(),
      countdownEndUs,
      interruptedTakeId: selectInterruptedTake(state)?.id ?? null,
      storageFreeMB: isSolo ? null : convertBytesToMB(selectDeviceStatus(state).freeBytes.internal),
      cameras
    }
  }

  function refreshState () {
    publisher.publishState(buildState(store.getState()))
  }

  function handleReport ({ peer, body: { cameraStatus } }) {
    if (!cameraStatus) return
    statusesByDeviceId.set(peer.deviceId, cameraStatus)
    refreshState()
  }

  refreshState()
  disposer.add(
    publisher.dispose,
    startTimeouts.dispose,
    hub.onMessage('session/report', handleReport),
    scheduleInterval(clock, refreshState, POLL_INTERVAL_MS),
    ...INPUT_SELECTORS.map((selector) => subscribeToSelector(store, selector, refreshState))
  )

  return {
    listCameraMembers,
    refreshState,
    dispose: disposer.dispose,

    setCountdownEndUs (endUs) {
      if (endUs === countdownEndUs) return
      countdownEndUs = endUs
      refreshState()
    },

    /** Returns true if the opening angle changed. */
    chooseOpeningSlot (slot) {
      const { openingSlot, cameras } = selectSharedState(store.getState())
      if (findOpeningSlot(cameras, slot) !== slot) return false
      chosenSlot = slot
      refreshState()
      return slot !== openingSlot
    }
  }
}
