// Runs a recognised command. It is judged by when it was spoken, not by when it was recognised: a slow phone's "action"
// cannot start a second take after the Cut, and its "cut" or "mark" cannot reach the next take.

import { isTakeRolling } from '#core/shoot/journal/take-state.js'
import {
  selectIsCountingDown, selectIsLocallyStopped, selectSharedState, selectTakeState
} from '#core/shoot/session/session-selectors.js'

/** A spoken Roll, Cut or photo that is older than this does nothing. */
export const MAX_COMMAND_AGE_US = 5_000_000

const isWithinTake = (take, sessionUs) =>
  take !== null && sessionUs >= take.header.startUs && sessionUs < (take.stopUs ?? Infinity)

function canStartAt (state, spokenAtUs) {
  const take = selectTakeState(state)
  if (isTakeRolling(take)) return selectIsLocallyStopped(state) && isWithinTake(take, spokenAtUs)
  return take === null || spokenAtUs >= take.stopUs
}

function canStopAt (state, spokenAtUs) {
  const take = selectTakeState(state)
  if (selectIsCountingDown(state)) return canStartAt(state, spokenAtUs)
  return isTakeRolling(take) && isWithinTake(take, spokenAtUs)
}

/** Returns `runCommand({ command, spokenAtLocalUs })`. */
export function createCommandRunner ({ store, clock, notices, session, groupPhoto }) {
  return function runCommand ({ command, spokenAtLocalUs }) {
    const state = store.getState()
    const take = selectTakeState(state)
    const spokenAtUs = session.convertToSessionUs(spokenAtLocalUs)
    if (spokenAtUs === null || (command === 'photo' && !selectSharedState(state))) {
      return notices.showNotice('session/not-synced')
    }

    function runUnlessExpired (action) {
      if (clock.getMonotonicUs() - spokenAtLocalUs > MAX_COMMAND_AGE_US) notices.showNotice('voice/expired')
      else action()
    }

    const isInTake = isWithinTake(take, spokenAtUs)
    if (command === 'start' && canStartAt(state, spokenAtUs)) runUnlessExpired(session.startTake)
    if (command === 'stop' && canStopAt(state, spokenAtUs)) runUnlessExpired(session.stopTake)
    if (command === 'photo') {
      // If another device heard it first, this only reports the outcome.
      if (groupPhoto.isHandled(spokenAtUs)) groupPhoto.requestPhoto(spokenAtUs)
      else runUnlessExpired(() => groupPhoto.requestPhoto(spokenAtUs))
    }
    if (command === 'marker' && isInTake) session.addMarker({ source: 'voice', atLocalUs: spokenAtLocalUs })
  }
}
