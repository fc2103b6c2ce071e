// The session on a camera or Remote that has a host. It acts on its own copy of the journal and its own estimate of
// session time, so it carries on unchanged while the host is out of reach.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { getLimitUs, isTakeRolling } from '#core/shoot/journal/take-state.js'
import { readCameraStatus } from '#core/shoot/session/camera-status.js'
import { followTakeRecording } from '#core/shoot/session/local-recording.js'
import { maintainCheckpoint } from '#core/shoot/session/session-checkpoint.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'
import { watchTakeExpiry } from '#core/shoot/session/take-expiry.js'
import { watchTakeLimit } from '#core/shoot/session/take-limit.js'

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
  // A rolling take that this camera was away from. It may be over, so it is ignored until the host's state names it.
  let expiredTakeId = null

  const findLatestTake = () =>
    journalCopies.listCopies(({ sessionId }) => sessionId === session?.id)[0]?.getTake() ?? null

  function publishTake () {
    const latestTake = findLatestTake()
    const take = isTakeRolling(latestTake) && latestTake.header.id === expiredTakeId ? null : latestTake
    const isPastLimit = isTakeRolling(take) && time !== null && time.getNowUs() >= getLimitUs(take.header)
    store.dispatch(updateSession({ take: isPastLimit ? { ...take, stopUs: getLimitUs(take.header) } : take }))
  }

  function expireTake () {
    if (role === 'camera') expiredTakeId = findLatestTake()?.header.id ?? null
    publishTake()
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
    if (!anchor) return expireTake()
    publishTake()
    followTakes(memberTime)
  }

  function handleState (shared) {
    if (shared.session.id !== session?.id) openSession(shared.session, null)
    store.dispatch(updateSession({ shared }))
    if (expiredTakeId && shared.cameras.some(({ takeId }) => takeId === expiredTakeId)) {
      expiredTakeId = null
      publishTake()
    }
  }

  const getCameraStatus = () =>
    role === 'camera' ? readCameraStatus({ store, services, isSynced: time?.isSynced() ?? false }) : null

  if (checkpoint) {
    store.dispatch(updateSession({ locallyStoppedTakeId: checkpoint.locallyStoppedTakeId }))
    openSession(checkpoint.session, checkpoint.anchor)
  }
  disposer.add(
    sessionDisposer.dispose,
    watchTakeExpiry({ ...dependencies, onExpiry: expireTake }),
    startMemberReplica({ ...dependencies, getCameraStatus, onState: handleState, onCopiesChange: publishTake })
  )

  const getTime = () => time
  const actions = createMemberActions({ ...dependencies, getSession: () => session, getTime })
  return { ...actions, getTime, dispose: disposer.dispose }
}
