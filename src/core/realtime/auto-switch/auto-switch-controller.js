// Auto: switches to whoever is speaking, through the same session action as a tap. A switch is dated when the speech
// began, so the edit does not show the time that detection took.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { LEVEL_INTERVAL_MS } from '#core/realtime/audio-levels/audio-levels-controller.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { selectIsRolling, selectOnAirSlot } from '#core/shoot/session/session-selectors.js'
import { selectSwitcherSettings } from '#core/shoot/switcher/switcher-settings-slice.js'

import { autoSwitchSlice, selectAutoHoldEndUs } from './auto-switch-slice.js'
import { createLevelBuffer } from './level-buffer.js'
import { createSpeakerDetector } from './speaker-detector.js'

/** How long a tap or an Undo suspends Auto. */
export const MANUAL_OVERRIDE_MS = 10_000

const listRecordingSlots = (state) =>
  selectCameraStates(state).filter((camera) => camera.state === 'recording').map(({ slot }) => slot)

/** Null with under three cameras: `wideSlot` is kept from earlier shoots, and would leave only one speaker's slot. */
const selectWideSlot = (state) => selectCameraStates(state).length > 2 ? selectSwitcherSettings(state).wideSlot : null

/** Never a camera that does not record. If the one on air has stopped, the wide camera or any other replaces it. */
function chooseSlot (state, { speakerSlot, wideSlot }) {
  const recordingSlots = listRecordingSlots(state)
  if (recordingSlots.includes(speakerSlot)) return speakerSlot
  const onAirCamera = selectCameraStates(state).find(({ slot }) => slot === selectOnAirSlot(state))
  if (onAirCamera?.state !== 'stopped') return null
  return recordingSlots.includes(wideSlot) ? wideSlot : recordingSlots[0]
}

export function createAutoSwitchController ({ store, clock, audioLevels, session }) {
  const disposer = createDisposer()

  function startSwitching () {
    const detector = createSpeakerDetector()
    const levelBuffer = createLevelBuffer()
    let recordingSinceUsBySlot = {}
    let requestedSlot = null
    let earliestSwitchUs = -Infinity

    function setHoldEndUs (holdEndUs) {
      if (holdEndUs === selectAutoHoldEndUs(store.getState())) return
      store.dispatch(autoSwitchSlice.actions.setHoldEndUs(holdEndUs))
    }

    function handleTick () {
      const state = store.getState()
      const nowUs = clock.getMonotonicUs()
      const { minShotMs } = selectSwitcherSettings(state)
      const wideSlot = selectWideSlot(state)
      recordingSinceUsBySlot = Object.fromEntries(listRecordingSlots(state)
        .map((slot) => [slot, recordingSinceUsBySlot[slot] ?? nowUs]))
      // The wide camera's microphone picks up every speaker, so its level is excluded.
      const { slots, onsetSampleCount } = levelBuffer.readSamples()
        .map((levels) => detector.addSample(levels.filter(({ slot }) => slot !== wideSlot))).at(-1)
      const slot = chooseSlot(state, { speakerSlot: slots.length > 1 ? wideSlot : slots[0], wideSlot })

      if (!selectIsRolling(state) || nowUs >= earliestSwitchUs) setHoldEndUs(null)
      if (!selectIsRolling(state)) earliestSwitchUs = nowUs + minShotMs * 1000
      if (session.getElapsedUs() === 0) earliestSwitchUs = Math.max(earliestSwitchUs, nowUs + minShotMs * 1000)
      if (!slot || slot === selectOnAirSlot(state) || nowUs < earliestSwitchUs) return

      const speechAgeUs = slots.length > 0 ? onsetSampleCount * LEVEL_INTERVAL_MS * 1000 : 0
      const atLocalUs = Math.max(earliestSwitchUs, recordingSinceUsBySlot[slot], nowUs - speechAgeUs)
      requestedSlot = slot
      if (session.switchAngle({ slot, atLocalUs })) earliestSwitchUs = atLocalUs + minShotMs * 1000
      requestedSlot = null
    }

    function handleOnAirChange (slot) {
      if (slot === requestedSlot || !selectIsRolling(store.getState())) return
      earliestSwitchUs = clock.getMonotonicUs() + MANUAL_OVERRIDE_MS * 1000
      setHoldEndUs(earliestSwitchUs)
    }

    disposer.add(
      audioLevels.onLevel(levelBuffer.addLevel),
      scheduleInterval(clock, handleTick, LEVEL_INTERVAL_MS),
      subscribeToSelector(store, selectOnAirSlot, handleOnAirChange),
      subscribeToSelector(store, selectRole, () => setEnabled(false))
    )
  }

  function setEnabled (isEnabled) {
    disposer.dispose()
    store.dispatch(autoSwitchSlice.actions.setAutoEnabled(isEnabled))
    if (isEnabled) startSwitching()
  }

  return { setEnabled, dispose: disposer.dispose }
}
