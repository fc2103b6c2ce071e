// Problems with another device that are known only from what it sends. Each ends once it has stopped recurring.

import { membershipSlice } from './membership-slice.js'

// How long a problem stays set after its last report. It exceeds the intervals at which a persistent violation (30 s)
// or version mismatch (60 s) is reported.
const PROBLEM_TIMEOUT_MS = 70_000

export function createPeerProblems ({ store, clock }) {
  const cancelFunctionsByKey = new Map()
  const setProblem = (key, problem) => store.dispatch(membershipSlice.actions.setPeerProblem({ key, problem }))

  return {
    /** `key` is the device id where it is known. */
    reportProblem (key, problem) {
      cancelFunctionsByKey.get(key)?.()
      cancelFunctionsByKey.set(key, clock.scheduleTimeout(() => setProblem(key, null), PROBLEM_TIMEOUT_MS))
      setProblem(key, problem)
    },
    dispose: () => cancelFunctionsByKey.forEach((cancelTimeout) => cancelTimeout())
  }
}
