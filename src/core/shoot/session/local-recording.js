// Makes this camera record exactly while the take that it knows is rolling and lists it. It follows state rather than
// events, so a missed Roll, a missed Cut, a restart and a repeated message all need no handling of their own.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getLimitUs } from '#core/shoot/journal/take-state.js'

import { selectIsLocallyStopped, selectRollingTake, selectTakeState } from './session-selectors.js'

const selectLocalCamera = (state) =>
  selectTakeState(state)?.cameras.find(({ deviceId }) => deviceId === selectLocalDevice(state).id)

/** The header of the take that this device should be recording, or null. */
export const selectRecordedTake = (state) =>
  selectLocalCamera(state) && !selectIsLocallyStopped(state) ? selectRollingTake(state) : null

/** `time` must already be known. Returns the function that stops any recording and stops following. */
export function followTakeRecording ({ store, recordings, time }) {
  let activeTake = null

  function startRecording (header) {
    const { id, number, createdAt, hostRole, fps, startUs, startTC, limitMs } = header
    const { slot } = selectLocalCamera(store.getState())
    const hostDeviceId = hostRole === 'camera' ? null : header.hostDeviceId
    activeTake = header
    recordings.startTakeRecording({
      take: { id, number, createdAt, hostDeviceId, slot, fps, startUs, startTC, limitMs },
      timeBase: time
    })
  }

  function stopRecording () {
    if (!activeTake) return
    const takeId = activeTake.id
    const take = selectTakeState(store.getState())
    const recordedStopUs = take?.header.id === takeId ? take.stopUs : null
    activeTake = null
    recordings.stopTakeRecording({ takeId, stopUs: recordedStopUs ?? time.getNowUs() })
  }

  function applyTake (header) {
    stopRecording()
    if (header && time.getNowUs() < getLimitUs(header)) startRecording(header)
  }

  const unsubscribe = subscribeToSelector(store, selectRecordedTake, applyTake)
  applyTake(selectRecordedTake(store.getState()))

  return () => {
    unsubscribe()
    stopRecording()
  }
}
