// Reports events and failures to the user. A repeated notice replaces its earlier copy.

import { logError, serializeError } from '#core/foundation/common/app-error.js'

import { noticesSlice } from './notices-slice.js'

const { addNotice, removeNotice } = noticesSlice.actions

export function createNoticesController ({ store, logger }) {
  function showNotice (code, params = {}) {
    store.dispatch(addNotice({ id: JSON.stringify([code, params]), code, params }))
  }

  return {
    showNotice,
    dismissNotice: (noticeId) => { store.dispatch(removeNotice(noticeId)) },

    /** Logs `error` and shows it. Anything but an AppError is a defect and shows `app/unexpected`. */
    reportError (error) {
      const { code, params } = serializeError(error)
      logError(logger, code, error)
      showNotice(code, params)
    }
  }
}
