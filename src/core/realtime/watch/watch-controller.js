// Answers the watch. Its Roll, Stop and Mark are the link's own commands, held to the link's schemas and passed on
// unchanged, so the host enforces their deadline. Every reply has the result of `readStatus` and an `errorCode`, which
// is null unless the request was refused.

import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { defineLiteral, defineObject, defineVariant, findSchemaViolation } from '#core/foundation/common/schema.js'
import { selectHasHostLeft, selectHost, selectRole } from '#core/peers/membership/membership-slice.js'
import {
  isCameraUsable, selectCameraStates, selectHasHostContact, selectShootState
} from '#core/shoot/session/camera-state.js'
import { COMMAND_TIMEOUT_MS, SESSION_MESSAGE_TYPES } from '#core/shoot/session/session-message-types.js'
import {
  selectCountdownEndUs, selectCurrentTake, selectIsCountingDown, selectRollingTake, selectSharedState
} from '#core/shoot/session/session-selectors.js'

const STATUS_TYPE = 'watch/status'
const COMMAND_TYPES = ['session/start', 'session/cancel-countdown', 'session/stop', 'session/marker']
const MAX_REQUEST_LENGTH = 1024

const defineRequest = (type, body) => defineObject({ type: defineLiteral(type), body })

const REQUEST_SCHEMA = defineVariant('type', [
  defineRequest(STATUS_TYPE, defineObject({})),
  ...COMMAND_TYPES.map((type) => defineRequest(type, SESSION_MESSAGE_TYPES[type].schema))
])

function parseRequest (requestJson) {
  try {
    if (!(requestJson.length <= MAX_REQUEST_LENGTH)) throw new RangeError(`its length is ${requestJson.length}`)
    const request = JSON.parse(requestJson)
    const violation = findSchemaViolation(REQUEST_SCHEMA, request)
    if (violation) throw new TypeError(violation)
    return request
  } catch (cause) {
    throw new AppError('watch/invalid-request', `requestJson is invalid: ${cause.message}`, { cause })
  }
}

export function createWatchController ({ store, clock, watchService, notices, session }) {
  const disposer = createDisposer()

  function readStatus () {
    const state = store.getState()
    const role = selectRole(state)
    const host = selectHost(state)
    if (role === null || (role === 'remote' && !host) || selectHasHostLeft(state)) return { availability: 'noShoot' }
    if (host?.connection === 'connecting') return { availability: 'connecting' }
    if (!selectHasHostContact(state)) return { availability: 'hostLost' }
    const sessionId = selectSharedState(state)?.session.id
    const sessionUs = session.convertToSessionUs(clock.getMonotonicUs())
    if (!sessionId || sessionUs === null) return { availability: 'connecting' }
    return {
      availability: 'ready',
      shoot: {
        sessionId,
        sessionUs,
        takeId: selectCurrentTake(state)?.id ?? null,
        rollingSinceUs: selectRollingTake(state)?.startUs ?? null,
        countdownEndUs: selectIsCountingDown(state) ? selectCountdownEndUs(state) : null,
        state: selectShootState(state),
        cameraCount: selectCameraStates(state).filter(isCameraUsable).length,
        expectedCameraCount: selectCameraStates(state).length
      }
    }
  }

  async function runCommand (command) {
    const { shoot } = readStatus()
    const remainingUs = shoot ? command.body.deadlineUs - shoot.sessionUs : null
    // A more distant deadline would let the command fire after it was reported as not confirmed.
    if (remainingUs === null || remainingUs < 0 || remainingUs > COMMAND_TIMEOUT_MS * 1000) {
      throw new AppError('session/command-expired', `${command.type} has remainingUs ${remainingUs}`)
    }
    await session.applyCommand(command)
  }

  async function handleRequest (requestJson) {
    let errorCode = null
    try {
      const request = parseRequest(requestJson)
      if (request.type !== STATUS_TYPE) await runCommand(request)
    } catch (error) {
      notices.reportError(error)
      errorCode = serializeError(error).code
    }
    return JSON.stringify({ ...readStatus(), errorCode })
  }

  return { initialize: () => disposer.add(watchService.onRequest(handleRequest)), dispose: disposer.dispose }
}
