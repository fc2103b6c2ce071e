// A member's estimate of session time. It estimates the host's local time, which never steps within a boot, and takes
// the session's origin from the latest pong.

import { createClockEstimator } from './clock-estimator.js'

export function createClientTimeBase (clock) {
  let estimator = createClockEstimator()
  let bootId = null
  let hostBootId = null
  let sessionOriginUs = 0

  return {
    addSample (sample) {
      if (bootId !== clock.getBootId() || hostBootId !== sample.hostBootId) estimator = createClockEstimator()
      bootId = clock.getBootId()
      hostBootId = sample.hostBootId
      sessionOriginUs = sample.sessionOriginUs
      estimator.addSample(sample)
    },

    convertToHostUs: (localUs) => estimator.convertToHostUs(localUs) - sessionOriginUs,
    convertToLocalUs: (sessionUs) => estimator.convertToLocalUs(sessionUs + sessionOriginUs),
    getSkewPpm: () => estimator.getSkewPpm(),
    isSettled: () => estimator.isSettled(),
    getErrorBoundUs: (localUs) => bootId === clock.getBootId() ? estimator.getErrorBoundUs(localUs) : null
  }
}
