// Ends each notice after a few seconds in the foreground, or sooner if a change of state makes it untrue.

import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { selectTier } from '#core/device/entitlement/entitlement-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createKeyedTimeouts } from '#core/foundation/common/keyed-timeouts.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectNotices } from '#core/foundation/notices/notices-slice.js'
import { selectHasHostLeft } from '#core/peers/membership/membership-slice.js'
import { selectHasHostContact } from '#core/shoot/session/camera-state.js'
import { selectIsRolling, selectSessionState } from '#core/shoot/session/session-selectors.js'
import { selectIsStartRefused } from '#core/shoot/session/start-refusal.js'

export const NOTICE_DURATION_MS = 8000
const LONG_NOTICE_DURATION_MS = 30_000

/** `[selector, codes]`: the notices end when the selected value changes to a truthy one. */
const END_CONDITIONS = [
  [(state) => !selectIsStartRefused(state), [
    'recordings/storage-full', 'recordings/drive-missing', 'recordings/battery-empty', 'session/no-cameras',
    'session/lead-locked', 'session/camera-limit', 'session/host-storage-full', 'session/camera-storage-full',
    'session/camera-not-ready'
  ]],
  [selectIsDriveMounted, ['storage/drive-missing']],
  [selectIsRolling, [
    'session/limit-reached', 'session/take-closed', 'session/take-ended-early', 'session/not-rolling'
  ]],
  [selectSessionState, ['session/not-confirmed', 'session/fps-locked', 'camera/busy']],
  [(state) => !selectHasHostLeft(state), ['membership/shoot-ended']],
  [selectHasHostContact, ['session/not-synced']],
  [(state) => selectTier(state) !== 'free', ['session/limit-reached', 'membership/lead-locked', 'seat-loan/expired']],
  [(state) => state.pairing.phase === 'paired', ['pairing/not-paired', 'pairing/removed']]
]

const getDurationMs = ({ isLong }) => isLong ? LONG_NOTICE_DURATION_MS : NOTICE_DURATION_MS

export function createNoticeExpiryController ({ store, clock, system, notices }) {
  const disposer = createDisposer()
  const getNotices = () => selectNotices(store.getState())
  const dismissNotice = ({ id }) => notices.dismissNotice(id)

  // A repeated notice is a new object, so its timeout starts again.
  function startTimeouts (timeoutMs) {
    const timeouts = createKeyedTimeouts({ clock, timeoutMs, onTimeout: dismissNotice })
    const updateTimeouts = () => timeouts.setKeys(getNotices()
      .filter((notice) => system.isInForeground() && !notice.isHeld && getDurationMs(notice) === timeoutMs))
    updateTimeouts()
    disposer.add(
      timeouts.dispose,
      system.onForegroundChange(updateTimeouts),
      subscribeToSelector(store, selectNotices, updateTimeouts)
    )
  }

  return {
    dispose: disposer.dispose,
    initialize () {
      for (const timeoutMs of [NOTICE_DURATION_MS, LONG_NOTICE_DURATION_MS]) startTimeouts(timeoutMs)
      for (const [selector, codes] of END_CONDITIONS) {
        disposer.add(subscribeToSelector(store, selector, (value) => {
          if (value) getNotices().filter(({ code }) => codes.includes(code)).forEach(dismissNotice)
        }))
      }
    }
  }
}
