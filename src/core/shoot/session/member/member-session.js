// Builds the session of a camera or Remote that has a host. It acts on its own copy of the journal and its own estimate
// of session time, so it continues unchanged while the host is unreachable.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { membershipSlice, selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { applyTakeSummary } from '#core/shoot/journal/take-summary.js'
import { createAbsenceMonitor } from '#core/shoot/session/absence-monitor.js'
import { readCameraStatus } from '#core/shoot/session/camera-status.js'
import { createLocalTake } from '#core/shoot/session/local-take.js'
import { createCheckpointWriter, findLongAbsenceStartUs } from '#core/shoot/session/session-checkpoint.js'
import { selectCameras, selectTakeSummary } from '#core/shoot/session/session-selectors.js'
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

  function handleLongAbsence (sinceUs) {
    // A Remote records nothing, so it may keep showing a take that is perhaps over.
    if (!hasCamera) return
    current.memberTake.interruptTake(sinceUs)
    // After a sleep the connection is dead, but would take seconds to time out. A new one brings the host's state.
    hub.disconnectPeer(hostDeviceId)
  }

  function getLatestTake () {
    const [journal] = journalCopies.listCopies(({ sessionId }) => sessionId === current.sessionId)
    return journal ? applyTakeSummary(journal, selectTakeSummary(store.getState())) : null
  }

  function openSession (session, anchor) {
    sessionDisposer.dispose()
    const onSynced = () => memberTake.finishSyncing()
    const time = createMemberTime({ clock, hub, clockSync, session, anchor, onSynced })
    const { getAbsentSinceUs, dispose: disposeAbsenceMonitor } =
      createAbsenceMonitor({ store, clock, system, time, onLongAbsence: handleLongAbsence })
    const checkpointWriter =
      createCheckpointWriter({ store, clock, logger, recordStore, role, session, time, getAbsentSinceUs })
    const memberTake = createMemberTake({
      store,
      clock,
      time,
      checkpointWriter,
      hasCamera,
      getLatestTake,
      localTake: createLocalTake({ store, clock, notices, recordings, time, hasCamera })
    })
    current = { sessionId: session.id, time, memberTake }
    sessionDisposer.add(time.dispose, disposeAbsenceMonitor, checkpointWriter.dispose, memberTake.dispose)
    if (!anchor && hasCamera) memberTake.awaitConfirmation()
  }

  // Between takes the host can move this camera to another slot.
  function updateLocalSlot () {
    const localSlot = selectCameras(store.getState()).find(({ isLocal }) => isLocal)?.slot
    if (!localSlot || localSlot === selectLocalSlot(store.getState())) return
    store.dispatch(membershipSlice.actions.updateMembership({ localSlot }))
  }

  const handleState = (shared) => store.batchUpdates(() => {
    if (shared.session.id !== current?.sessionId) openSession(shared.session, null)
    store.dispatch(updateSession({ shared }))
    updateLocalSlot()
    current.memberTake.applyHostState(shared)
  })

  const getCameraStatus = () => hasCamera
    ? readCameraStatus(store.getState(), { orientation: getOrientation(), isSynced: getTime()?.isSynced() ?? false })
    : null

  if (checkpoint) {
    openSession(checkpoint.session, checkpoint.anchor)
    const absentSinceUs = findLongAbsenceStartUs(checkpoint, current.time)
    if (absentSinceUs !== null) handleLongAbsence(absentSinceUs)
    current.memberTake.finishSyncing()
  }
  disposer.add(
    sessionDisposer.dispose,
    startMemberReplica({
      store,
      clock,
      hub,
      journalCopies,
      hostDeviceId,
      getCameraStatus,
      onState: handleState,
      onCopiesChange: applyJournal
    })
  )

  const actions = createMemberActions({
    store,
    crypto,
    hub,
    notices,
    hostDeviceId,
    getTime,
    getSessionId: () => current.sessionId,
    stopLocalRecording: () => current?.memberTake.stopLocalRecording(),
    resumeTake: () => current?.memberTake.resumeTake(),
    restartLocalRecording: () => current.memberTake.restartLocalRecording()
  })
  return { actions, getTime, dispose: disposer.dispose }
}
