// Decides whether a camera continues a take after a long absence. Its host's state decides if the host can be reached.
// Otherwise the camera records again after an absence under MAX_ABSENCE_US, and asks its user after a longer one.

import { MAX_ABSENCE_US } from '#core/shoot/session/absence-monitor.js'
import { selectInterruption } from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'

// How long a camera waits for its host before it resumes alone. It covers discovery and the handshake, and nothing is
// recorded meanwhile.
const HOST_SEARCH_TIMEOUT_MS = 4000

/** @param {() => void} options.resumeTake Called if the host stays out of reach. */
export function createMemberResumption ({ store, clock, time, resumeTake }) {
  let cancelHostSearch = null

  function setInterruption (interruption) {
    cancelHostSearch?.()
    store.dispatch(sessionSlice.actions.updateSession({ interruption }))
  }

  return {
    beginInterruption (take, sinceUs) {
      const isAsked = time.getNowUs() - sinceUs >= MAX_ABSENCE_US
      setInterruption({ take, sinceUs, isAsked })
      if (!isAsked) cancelHostSearch = clock.scheduleTimeout(resumeTake, HOST_SEARCH_TIMEOUT_MS)
    },

    /** Called when the host does not know either whether the take continues. */
    showPrompt () {
      const interruption = selectInterruption(store.getState())
      if (interruption?.isAsked === false) setInterruption({ ...interruption, isAsked: true })
    },

    clearInterruption () {
      if (selectInterruption(store.getState())) setInterruption(null)
    }
  }
}
