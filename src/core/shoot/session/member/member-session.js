// Builds the session of a camera or Remote that has a host. It acts on its own copy of the journal and its own estimate
// of session time, so it carries on unchanged while the host is out of reach.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { readCameraStatus } from '#core/shoot/session/camera-status.js'
import { createLocalTake } from '#core/shoot/session/local-take.js'
import { createCheckpointWriter, subscribeToTakeExpiry } from '#core/shoot/session/session-checkpoint.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'

import { createMemberActions } from './member-actions.js'
import { startMemberReplica } from './member-replica.js'
import { createMemberTake } from './member-take.js'
import { createMemberTime } from './member-time.js'

const { updateSession } = sessionSlice.actions

/** `checkpoint` is that of an earlier run, or null. */
export function startMemberSession ({
  store, clock, crypto, logger, system, getOrientation, recordStore, hub, clockSync, notices, recordings, journalCopies,
  role, hostDeviceId, checkpoint
}) {
  const disposer = createDisposer()
  const sessionDisposer = createDisposer()
  const hasCamera = role === 'camera'
  /** `{ sessionId, time, memberTake }`. Null until a session is known, and replaced when the host begins another. */
  let current = null

  const getTime = () => current && !current.memberTake.isSyncing() ? current.time : null
  const applyJournal = () => current?.memberTake.applyJournal()
  // A Remote records nothing, so it may keep showing a take that is perhaps over.
  const expireTake = () => hasCamera ? current?.memberTake.expireTake() : applyJournal()

  function openSession (session, anchor) {
    sessionDisposer.dispose()
    const onSynced = () => memberTake.finishSyncing()
    const time = createMemberTime({ clock, hub, clockSync, session, anchor, onSynced })
    const checkpointWriter = createCheckpointWriter({ store, clock, logger, recordStore, role, session, time })
    const memberTake = createMemberTake({
      store,
      time,
      checkpointWriter,
      localTake: createLocalTake({ store, clock, notices, recordings, time, hasCamera }),
      getLatestTake: () => journalCopies.listCopies(({ sessionId }) => sessionId === session.id)[0]?.getTake() ?? null
    })
    current = { sessionId: session.id, time, memberTake }
    sessionDisposer.add(time.dispose, checkpointWriter.dispose, memberTake.dispose)
    if (anchor) memberTake.finishSyncing()
    else expireTake()
  }

  const handleState = (shared) => store.batchUpdates(() => {
    if (shared.session.id !== current?.sessionId) openSession(shared.session, null)
    store.dispatch(updateSession({ shared }))
    current.memberTake.confirmTake(shared.cameras.map(({ takeId }) => takeId))
  })

  const getCameraStatus = () => hasCamera
    ? readCameraStatus(store.getState(), { orientation: getOrientation(), isSynced: getTime()?.isSynced() ?? false })
    : null

  if (checkpoint) {
    store.dispatch(updateSession({ locallyStoppedTakeId: checkpoint.locallyStoppedTakeId }))
    openSession(checkpoint.session, checkpoint.anchor)
  }
  disposer.add(
    sessionDisposer.dispose,
    subscribeToTakeExpiry({ store, clock, system }, expireTake),
    startMemberReplica({
      store, clock, hub, journalCopies, hostDeviceId, getCameraStatus, onState: handleState, onCopiesChange: applyJournal
    })
  )

  const actions = createMemberActions({
    store,
    crypto,
    hub,
    hostDeviceId,
    getTime,
    getSessionId: () => current.sessionId,
    stopLocalRecording: () => current?.memberTake.stopLocalRecording(),
    restartLocalRecording: () => current.memberTake.restartLocalRecording()
  })
  return { actions, getTime, dispose: disposer.dispose }
}
