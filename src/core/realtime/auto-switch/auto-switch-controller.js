// Auto: switches to whoever is speaking, through the same session action as a tap. A switch is dated when the speech
// began, so the edit does not show the time that detection took.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { LEVEL_INTERVAL_MS, MAX_LEVEL_AGE_MS } from '#core/realtime/audio-levels/audio-levels-controller.js'
import { isCameraUsable, selectCameraStates } from '#core/shoot/session/camera-state.js'
import { selectIsRolling, selectOnAirSlot } from '#core/shoot/session/session-selectors.js'
import { selectSwitcherSettings } from '#core/shoot/switcher/switcher-settings-slice.js'

import { autoSwitchSlice } from './auto-switch-slice.js'
import { createSpeakerDetector } from './speaker-detector.js'

/** How long a tap or an Undo suspends Auto. */
export const MANUAL_OVERRIDE_MS = 10_000
const MAX_LEVEL_AGE_US = MAX_LEVEL_AGE_MS * 1000

/** Never a camera that does not record. If the one on air has stopped, the wide camera or any other replaces it. */
function chooseSlot (state, { speakerSlot, wideSlot }) {
  const cameras = selectCameraStates(state)
  const usableSlots = cameras.filter(isCameraUsable).map(({ slot }) => slot)
  if (usableSlots.includes(speakerSlot)) return speakerSlot
  const hasOnAirStopped = cameras.find(({ slot }) => slot === selectOnAirSlot(state))?.state === 'stopped'
  if (!hasOnAirStopped) return null
  return usableSlots.includes(wideSlot) ? wideSlot : usableSlots[0]
}

export function createAutoSwitchController ({ store, clock, audioLevels, session }) {
  const disposer = createDisposer()

  function startSwitching () {
    const detector = createSpeakerDetector()
    const levelsBySlot = new Map()
    let requestedSlot = null
    let earliestSwitchUs = -Infinity

    function handleSample () {
      const state = store.getState()
      const nowUs = clock.getMonotonicUs()
      const { wideSlot, minShotMs } = selectSwitcherSettings(state)
      // The wide camera hears everyone, so it is no speaker's microphone.
      const { slots, onsetSampleCount } = detector.addSample([...levelsBySlot.values()]
        .filter(({ slot, receivedAtUs }) => slot !== wideSlot && nowUs - receivedAtUs <= MAX_LEVEL_AGE_US))
      const slot = chooseSlot(state, { speakerSlot: slots.length > 1 ? wideSlot : slots[0], wideSlot })

      if (!selectIsRolling(state) || session.getElapsedUs() === 0) earliestSwitchUs = nowUs + minShotMs * 1000
      if (!slot || slot === selectOnAirSlot(state) || nowUs < earliestSwitchUs) return

      const speechAgeUs = slots.length > 0 ? onsetSampleCount * LEVEL_INTERVAL_MS * 1000 : 0
      const atLocalUs = Math.max(earliestSwitchUs, nowUs - speechAgeUs)
      requestedSlot = slot
      if (session.switchAngle({ slot, atLocalUs })) earliestSwitchUs = atLocalUs + minShotMs * 1000
      requestedSlot = null
    }

    disposer.add(
      audioLevels.onLevel((level) => levelsBySlot.set(level.slot, { ...level, receivedAtUs: clock.getMonotonicUs() })),
      scheduleInterval(clock, handleSample, LEVEL_INTERVAL_MS),
      subscribeToSelector(store, selectOnAirSlot, (slot) => {
        if (slot !== requestedSlot) earliestSwitchUs = clock.getMonotonicUs() + MANUAL_OVERRIDE_MS * 1000
      }),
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
