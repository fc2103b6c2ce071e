// Applies the commands of members and watches on the host. Each names its session and take and carries a deadline, so a
// late or repeated one changes nothing. A command is confirmed only after its event has been flushed.

import { AppError } from '#core/foundation/common/app-error.js'
import { isTakeRolling } from '#core/shoot/journal/take-state.js'

/** Returns `applyCommand({ type, body })`. */
export function createCommandHandler ({ session, time, hostJournal, actions }) {
  function assertCurrent (name, actual, expected) {
    if (actual !== expected) throw new AppError('session/command-expired', `${name} ${actual} is not ${expected}`)
  }

  const assertCurrentTake = (takeId) => assertCurrent('takeId', takeId, hostJournal.getTake()?.header.id ?? null)

  const handlersByType = {
    'session/start' ({ previousTakeId }) {
      if (isTakeRolling(hostJournal.getTake())) return
      assertCurrentTake(previousTakeId)
      actions.startTake()
    },
    'session/stop' ({ takeId }) {
      assertCurrentTake(takeId)
      actions.stopTake()
    },
    'session/marker' (body) {
      assertCurrentTake(body.takeId)
      actions.insertMarker(body)
    }
  }

  return async function applyCommand ({ type, body }) {
    assertCurrent('sessionId', body.sessionId, session.id)
    const nowUs = time.getNowUs()
    if (nowUs > body.deadlineUs) {
      throw new AppError('session/command-expired', `${type} at ${nowUs} is past deadlineUs ${body.deadlineUs}`)
    }
    handlersByType[type](body)
    await hostJournal.flushEvents()
  }
}
