// Runs one request of each name at a time, and keeps its progress and outcome in the store.

import { AppError, logError, serializeError } from '#core/foundation/common/app-error.js'
import { applyTimeout } from '#core/foundation/common/timers.js'

import { entitlementSlice, selectRequest } from './entitlement-slice.js'

const REQUEST_TIMEOUT_MS = 10_000

export function createRequestRunner ({ store, clock, logger }) {
  const latestAttempts = new Map()
  const isBusy = (name) => selectRequest(store.getState(), name).isBusy
  const setRequest = (request) => { store.dispatch(entitlementSlice.actions.setRequest(request)) }

  function convertError (error) {
    const outcome = serializeError(error)
    logError(logger, outcome.code, error)
    return outcome
  }

  return {
    /**
     * `task` resolves to the outcome, if there is one to show. With `timeoutCode` the request fails with that code
     * after 10 s; the task still runs on, and its outcome replaces the timeout. Never rejects.
     */
    async runRequest ({ name, timeoutCode }, task) {
      if (isBusy(name)) return
      setRequest({ name, isBusy: true })
      const attempt = task().catch(convertError).then((outcome = null) => {
        if (latestAttempts.get(name) === attempt) setRequest({ name, outcome })
      })
      latestAttempts.set(name, attempt)
      if (!timeoutCode) return attempt

      const createError = () => new AppError(timeoutCode, `request ${name} exceeded ${REQUEST_TIMEOUT_MS} ms`)
      await applyTimeout(attempt, { clock, timeoutMs: REQUEST_TIMEOUT_MS, createError })
        .catch((error) => setRequest({ name, outcome: convertError(error) }))
    },

    clearOutcome (name) {
      if (selectRequest(store.getState(), name).outcome) setRequest({ name })
    }
  }
}
