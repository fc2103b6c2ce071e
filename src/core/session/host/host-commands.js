// Applies members' commands on the host. Each names its session and take and carries a deadline, so a late or repeated
// one changes nothing. A command is confirmed only after its event has been flushed.

import { AppError } from '#core/common/app-error.js'
import { createDisposer } from '#core/common/disposer.js'
import { isTakeRolling } from '#core/journal/take-state.js'

/** Returns the function that stops accepting commands. */
export function acceptMemberCommands ({ hub, session, time, hostJournal, actions }) {
  const disposer = createDisposer()

  function assertCurrent (name, actual, expected) {
    if (actual !== expected) throw new AppError('session/command-expired', `${name} ${actual} is not ${expected}`)
  }

  const assertCurrentTake = (takeId) => assertCurrent('takeId', takeId, hostJournal.getTake()?.header.id ?? null)

  function acceptCommand (type, applyCommand) {
    disposer.add(hub.onCommand(type, async ({ body }) => {
      assertCurrent('sessionId', body.sessionId, session.id)
      const nowUs = time.getNowUs()
      if (nowUs > body.deadlineUs) {
        throw new AppError('session/command-expired', `${type} at ${nowUs} is past deadlineUs ${body.deadlineUs}`)
      }
      applyCommand(body)
      await hostJournal.flushEvents()
    }))
  }

  acceptCommand('session/start', ({ previousTakeId }) => {
    if (isTakeRolling(hostJournal.getTake())) return
    assertCurrentTake(previousTakeId)
    actions.startTake()
  })
  acceptCommand('session/stop', ({ takeId }) => {
    assertCurrentTake(takeId)
    actions.stopTake()
  })
  acceptCommand('session/marker', (body) => {
    assertCurrentTake(body.takeId)
    actions.insertMarker(body)
  })

  return disposer.dispose
}
