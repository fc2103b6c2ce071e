// Keeps a rebooted host's session time, and the journal of its current take, on the best clock evidence so far.

import { selectClockEvidence } from '#core/device/clock-evidence/clock-evidence-slice.js'
import { listImprovedBoots, mergeBoot } from '#core/device/clock-evidence/host-clock.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { listClockCorrections } from '#core/shoot/journal/take-clock.js'
import { getLastEventUs, isTakeRolling } from '#core/shoot/journal/take-state.js'
import { selectRollingTake } from '#core/shoot/session/session-selectors.js'

/** Returns the function that stops it. */
export function startClockCorrection ({ store, clock, hostDeviceId, time, getTake, updateTake, clearUndo }) {
  const disposer = createDisposer()

  // Whatever the wall clock says, the present is later than the journal's last event.
  function addCurrentBoot (take) {
    const bootId = clock.getBootId()
    if (take.boots.some((boot) => boot.bootId === bootId)) return
    const originUs = Math.min(time.convertToLocalUs(take.header.startUs), clock.getMonotonicUs() - getLastEventUs(take))
    // A take of format version 1 names no boot, so this one defines its origin.
    updateTake([{ type: 'clock', boot: { bootId, originUs, errorUs: take.boots.length === 0 ? 0 : null } }])
  }

  function correctClocks () {
    const evidence = selectClockEvidence(store.getState())
    if (isTakeRolling(getTake())) addCurrentBoot(getTake())
    const events = getTake() ? listClockCorrections(evidence, getTake()) : []
    if (events.length > 0) {
      // An undo names its switch by frame, which the correction may change.
      clearUndo()
      updateTake(events)
    }

    if (isTakeRolling(getTake())) {
      const { header, boots } = getTake()
      time.setBoots(boots.map((boot) => ({ ...boot, originUs: boot.originUs - header.startUs })))
    } else {
      const boots = time.listBoots()
      time.setBoots(listImprovedBoots(evidence, { deviceId: hostDeviceId, boots }).reduce(mergeBoot, boots))
    }
  }

  for (const selector of [selectClockEvidence, selectRollingTake]) {
    disposer.add(subscribeToSelector(store, selector, correctClocks))
  }
  return disposer.dispose
}
