// What follows a protocol violation. The input is never applied, and both devices learn of it. The first few close the
// connection, because a new one resets the state that may have caused them. After that, closing has proved useless and
// would become a reconnect loop, so the input counts as lost and everything else keeps working.

import { defineObject, defineString } from '#core/foundation/common/schema.js'
import { createViolationError } from './frame-codec.js'
import { encodeMessage } from './message-validation.js'

const MAX_VIOLATION_CLOSE_COUNT = 3
const REPORT_INTERVAL_US = 30_000_000
const MAX_DETAIL_LENGTH = 200

export const VIOLATION_REPORT_TYPE = 'link/violation-report'
export const VIOLATION_MESSAGE_TYPES = {
  [VIOLATION_REPORT_TYPE]: { channel: 'control', schema: defineObject({ detail: defineString(MAX_DETAIL_LENGTH) }) }
}

/** Calls `onViolation({ peer, isLocalFault })`. `isLocalFault` means that the peer refused this device's input. */
export function createViolationHandler ({ clock, logger, onViolation }) {
  const historiesByDeviceId = new Map()

  /** Returns `{ isReported, shouldClose }`. A persistent violation is reported once in each REPORT_INTERVAL_US. */
  function recordViolation ({ peer, error, isLocalFault }) {
    const nowUs = clock.getMonotonicUs()
    const history = historiesByDeviceId.get(peer.deviceId) ?? { violationCount: 0, reportedAtUs: nowUs }
    historiesByDeviceId.set(peer.deviceId, history)
    const shouldClose = ++history.violationCount <= MAX_VIOLATION_CLOSE_COUNT
    const isReported = shouldClose || nowUs - history.reportedAtUs >= REPORT_INTERVAL_US
    if (isReported) {
      history.reportedAtUs = nowUs
      logger.warn(`protocol violation ${isLocalFault ? 'reported by' : 'from'} a ${peer.role}`, error)
      onViolation({ peer, isLocalFault })
    }
    return { isReported, shouldClose }
  }

  return {
    handleViolation (connection, error) {
      const { isReported, shouldClose } = recordViolation({ peer: connection.peer, error, isLocalFault: false })
      const report = { type: VIOLATION_REPORT_TYPE, body: { detail: error.message.slice(0, MAX_DETAIL_LENGTH) } }
      if (isReported) connection.scheduler.sendMessage(encodeMessage(VIOLATION_MESSAGE_TYPES, report))
      if (shouldClose) connection.close()
    },

    handleReport ({ peer, body: { detail } }) {
      recordViolation({ peer, error: createViolationError(detail), isLocalFault: true })
    },

    clearHistory: (deviceId) => historiesByDeviceId.delete(deviceId)
  }
}
