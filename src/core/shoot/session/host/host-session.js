// Builds the session of a Lead or a Deck, or of a solo camera, which is a host with no members and no Take records.

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { isHostRole } from '#core/foundation/common/roles.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { selectMembers } from '#core/peers/membership/membership-slice.js'
import { createLocalTake } from '#core/shoot/session/local-take.js'
import { createCheckpointWriter, subscribeToTakeExpiry } from '#core/shoot/session/session-checkpoint.js'
import { SESSION_COMMAND_TYPES } from '#core/shoot/session/session-message-types.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'
import { createTimecodeOrigin } from '#core/shoot/session/session-timecode.js'
import { createSwitcher } from '#core/shoot/switcher/switcher.js'

import { startClockCorrection } from './clock-correction.js'
import { createHostActions } from './host-actions.js'
import { createHostJournal } from './host-journal.js'
import { createHostState } from './host-state.js'
import { createHostTake } from './host-take.js'
import { createHostTime } from './host-time.js'

const createSession = ({ id, hostDeviceId, role, wallTimeMs }) => ({
  id,
  leadDeviceId: hostDeviceId,
  role,
  timecodeOrigin: createTimecodeOrigin(wallTimeMs),
  createdAt: new Date(wallTimeMs).toISOString()
})

/** `checkpoint` and `journal` are those of an earlier run, or null. */
export function startHostSession ({
  store, clock, crypto, logger, system, getOrientation, recordStore, hub, clockSync, notices, recordings,
  getNextTakeNumber, journalStore, takeRecords, pastTakes, role, hostDeviceId, checkpoint, journal
}) {
  const disposer = createDisposer()
  const session = checkpoint?.session ??
    createSession({ id: createUuid(crypto), hostDeviceId, role, wallTimeMs: clock.getWallTimeMs() })
  const time = createHostTime({ clock, clockSync, session, anchor: checkpoint?.anchor ?? null })
  const checkpointWriter = createCheckpointWriter({ store, clock, logger, recordStore, role, session, time })
  const localTake = createLocalTake({ store, clock, notices, recordings, time, hasCamera: role !== 'deck' })
  const hostJournal = createHostJournal({
    hub,
    journalStore,
    pastTakes,
    hostDeviceId,
    onMerge: () => hostTake.applyMergedEvents(),
    resumeTake: (pastJournal) => hostTake.resumeTake(pastJournal)
  })
  const hostState = createHostState({ store, clock, hub, getOrientation, getNextTakeNumber, session })
  const switcher = createSwitcher({
    clock,
    getTake: hostJournal.getTake,
    // A switch writes no record, so that its cost does not grow with the take.
    appendEvent (event) {
      hostJournal.appendEvent(event)
      localTake.publishTake(hostJournal.getTake())
    },
    onUndoChange: (canUndoSwitch) => store.dispatch(sessionSlice.actions.updateSession({ canUndoSwitch }))
  })
  const hostTake = createHostTake({
    store, clock, crypto, time, localTake, hostJournal, hostState, checkpointWriter, takeRecords, switcher
  })
  const actions = createHostActions({
    store, clock, crypto, sessionId: session.id, time, hostTake, hostJournal, hostState, switcher
  })

  function handleMembersChange (members, previousMembers) {
    if (!selectIsRolling(store.getState())) return
    hostTake.updateCameras()
    for (const { deviceId, slot, name } of previousMembers) {
      const hasLeft = members.every((member) => member.deviceId !== deviceId)
      if (hasLeft && slot !== null) notices.showNotice('session/camera-left', { slot, name })
    }
  }

  function handleSoloRecordingChange (activeRecording) {
    if (activeRecording?.state === 'stopped') hostTake.stopTake()
  }

  // Released in reverse order, so the take stops first.
  disposer.add(time.dispose, hostJournal.dispose, hostState.dispose, checkpointWriter.dispose, hostTake.stopTake)
  disposer.add(startClockCorrection({
    store,
    clock,
    hostDeviceId,
    time,
    getTake: hostJournal.getTake,
    updateTake: hostTake.updateTake,
    clearUndo: switcher.clearUndo
  }))
  if (isHostRole(role)) {
    disposer.add(
      ...SESSION_COMMAND_TYPES.map((type) => hub.onCommand(type, ({ body }) => actions.applyCommand({ type, body }))),
      subscribeToSelector(store, selectMembers, handleMembersChange)
    )
  } else {
    disposer.add(subscribeToSelector(store, selectActiveRecording, handleSoloRecordingChange))
  }
  disposer.add(subscribeToTakeExpiry({ store, clock, system }, () => {
    hostTake.expireTake()
    pastTakes.closeOpenTakes()
  }))

  const isResumed = journal !== null && hostTake.resumeTake(journal)
  if (!isResumed) checkpointWriter.saveCheckpoint()

  return { actions, getTime: () => time, dispose: disposer.dispose }
}
