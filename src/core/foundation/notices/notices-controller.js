// Reports events and failures to the user. A repeated notice replaces its earlier copy.

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { logError, serializeError } from '#core/foundation/common/app-error.js'

import { noticesSlice, selectNotices } from './notices-slice.js'

const { addNotice, removeNotice } = noticesSlice.actions

const getNoticeId = ({ code, params }) => JSON.stringify([code, params])

export function createNoticesController ({ store, logger }) {
  /** `{ noticeId }` for each failure that is being retried. Several can share one notice. */
  const holds = new Set()
  const dismissNotice = (noticeId) => { store.dispatch(removeNotice(noticeId)) }
  const dismissMatchingNotices = (isMatch) =>
    selectNotices(store.getState()).filter(isMatch).forEach(({ id }) => dismissNotice(id))

  function createReporter (fields) {
    function showNotice (code, params = {}) {
      store.dispatch(addNotice({ id: getNoticeId({ code, params }), code, params, ...fields }))
    }

    return {
      showNotice,
      /** Logs `error` and shows it. Anything but an AppError is a defect and shows `app/unexpected`. */
      reportError (error) {
        const { code, params } = serializeError(error)
        logError(logger, code, error)
        showNotice(code, params)
      }
    }
  }

  return {
    ...createReporter(),
    dismissNotice,
    withdrawNotices: (code) => dismissMatchingNotices((notice) => notice.code === code),
    /** For an important event that comes unprompted, when the user may be in front of the camera. */
    showLongNotice: createReporter({ isLong: true }).showNotice,

    /** Ends the notices of the previous attempt at `action`. Returns `{ showNotice, reportError }` for this one. */
    startAttempt (action) {
      dismissMatchingNotices((notice) => notice.action === action)
      return createReporter({ action })
    },

    /** Shows the failure of something that is being retried, until `signal` aborts. */
    holdError (error, signal) {
      createReporter({ isHeld: true }).reportError(error)
      const hold = { noticeId: getNoticeId(serializeError(error)) }
      holds.add(hold)
      subscribeAbort(signal, () => {
        holds.delete(hold)
        if (![...holds].some(({ noticeId }) => noticeId === hold.noticeId)) dismissNotice(hold.noticeId)
      })
    }
  }
}
