// The session on a camera or Remote that has a host. It acts on its own copy of the journal and its own estimate of
// session time, so it carries on unchanged while the host is out of reach.

import { createDisposer } from '#core/common/disposer.js'
import { getLimitUs, isTakeRolling } from '#core/journal/take-state.js'
import { readCameraStatus } from '#core/session/camera-status.js'
import { followTakeRecording } from '#core/session/local-recording.js'
import { maintainCheckpoint } from '#core/session/session-checkpoint.js'
import { sessionSlice } from '#core/session/session-slice.js'
import { watchTakeLimit } from '#core/session/take-limit.js'

import { createMemberActions } from './member-actions.js'
import { startMemberReplica } from './member-replica.js'
import { createMemberTime } from './member-time.js'

const { updateSession } = sessionSlice.actions

/** `checkpoint` is that of an earlier run, or null. */
export function startMemberSession ({ checkpoint, ...dependencies }) {
  const { store, services, journalCopies, role } = dependencies
  const disposer = createDisposer()
  const sessionDisposer = createDisposer()
  let session = null
  // Null until session time is known.
  let time = null

  function publishTake () {
    const take = journalCopies.listCopies(({ sessionId }) => sessionId === session?.id)[0]?.getTake() ?? null
    const isPastLimit = isTakeRolling(take) && time !== null && time.getNowUs() >= getLimitUs(take.header)
    store.dispatch(updateSession({ take: isPastLimit ? { ...take, stopUs: getLimitUs(take.header) } : take }))
  }

  function followTakes (knownTime) {
    if (time) return
    time = knownTime
    const context = { ...dependencies, session, time }
    sessionDisposer.add(maintainCheckpoint(context), watchTakeLimit({ ...context, onLimit: publishTake }))
    if (role === 'camera') sessionDisposer.add(followTakeRecording(context))
  }

  function openSession (nextSession, anchor) {
    sessionDisposer.dispose()
    session = nextSession
    time = null
    const memberTime = createMemberTime({ ...dependencies, session, anchor, onSynced: () => followTakes(memberTime) })
    sessionDisposer.add(memberTime.dispose)
    publishTake()
    if (anchor) followTakes(memberTime)
  }

  function handleState (shared) {
    if (shared.session.id !== session?.id) openSession(shared.session, null)
    store.dispatch(updateSession({ shared }))
  }

  const getCameraStatus = () =>
    role === 'camera' ? readCameraStatus({ store, services, isSynced: time?.isSynced() ?? false }) : null

  if (checkpoint) {
    store.dispatch(updateSession({ locallyStoppedTakeId: checkpoint.locallyStoppedTakeId }))
    openSession(checkpoint.session, checkpoint.anchor)
  }
  disposer.add(
    sessionDisposer.dispose,
    startMemberReplica({ ...dependencies, getCameraStatus, onState: handleState, onCopiesChange: publishTake })
  )

  const getTime = () => time
  const actions = createMemberActions({ ...dependencies, getSession: () => session, getTime })
  return { ...actions, getTime, dispose: disposer.dispose }
}
