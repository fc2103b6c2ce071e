// Builds the session of a Lead or a Deck, or of a solo camera, which is a host with no members and no Take records.

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { isHostRole } from '#core/foundation/common/roles.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { getLastEventUs } from '#core/shoot/journal/take-state.js'
import { createAbsenceMonitor } from '#core/shoot/session/absence-monitor.js'
import { getFaultReason } from '#core/shoot/session/camera-reasons.js'
import { createLocalTake } from '#core/shoot/session/local-take.js'
import { createCheckpointWriter, findLongAbsenceStartUs } from '#core/shoot/session/session-checkpoint.js'
import { SESSION_COMMAND_TYPES } from '#core/shoot/session/session-message-types.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'
import { createTimecodeOrigin } from '#core/shoot/session/session-timecode.js'
import { createSwitcher } from '#core/shoot/switcher/switcher.js'

import { startClockCorrection } from './clock-correction.js'
import { createHostActions } from './host-actions.js'
import { createHostCountdown } from './host-countdown.js'
import { createHostJournal } from './host-journal.js'
import { createHostState } from './host-state.js'
import { createHostTake } from './host-take.js'
import { createHostTime } from './host-time.js'
import { startTakeCameras } from './take-cameras.js'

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
  getNextTakeNumber, reserveSlots, authenticator, journalStore, takeRecords, pastTakes, role, hostDeviceId, checkpoint,
  journal
}) {
  const disposer = createDisposer()
  const session = checkpoint?.session ??
    createSession({ id: createUuid(crypto), hostDeviceId, role, wallTimeMs: clock.getWallTimeMs() })
  const time = createHostTime({ clock, clockSync, session, anchor: checkpoint?.anchor ?? null })
  const { checkAbsence, getAbsentSinceUs, dispose: disposeAbsenceMonitor } =
    createAbsenceMonitor({ store, clock, system, time, onLongAbsence: (sinceUs) => hostTake.interruptTake(sinceUs) })
  const checkpointWriter =
    createCheckpointWriter({ store, clock, logger, recordStore, role, session, time, getAbsentSinceUs })
  const localTake = createLocalTake({ store, clock, notices, recordings, time, hasCamera: role !== 'deck' })
  const hostJournal = createHostJournal({
    store,
    hub,
    notices,
    authenticator,
    journalStore,
    pastTakes,
    hostDeviceId,
    onMerge: () => hostTake.applyMergedEvents(),
    restoreTake (pastJournal) {
      const take = pastJournal.getTake()
      return hostTake.restoreTake(pastJournal, take.header.startUs + getLastEventUs(take))
    }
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
    store,
    clock,
    crypto,
    notices,
    time,
    localTake,
    hostJournal,
    hostState,
    checkpointWriter,
    takeRecords,
    switcher,
    checkAbsence
  })
  const countdown = createHostCountdown({ store, clock, notices, time, hostTake, hostState })
  const actions = createHostActions({
    store, clock, crypto, sessionId: session.id, time, hostTake, hostJournal, hostState, switcher, countdown
  })

  // A report that names the interruption was sent after it began, and not queued while this phone slept.
  function handleReport ({ body: { cameraStatus, interruptedTakeId } }) {
    const takeId = hostJournal.getTake()?.header.id
    const isRecorded = cameraStatus?.recordingState === 'recording' && cameraStatus.takeId === takeId
    if (isRecorded && interruptedTakeId === takeId) hostTake.resumeTake()
  }

  // The camera's problem ends with its cause, such as a loose drive cable, so a notice reports the end of the take.
  function stopSoloTake ({ code }) {
    const { number } = hostTake.getTake().header
    notices.showLongNotice('session/take-ended-early', { number, reason: getFaultReason({ problemCode: code }) })
    hostTake.stopTake()
  }

  function handleSoloRecordingChange (activeRecording) {
    if (activeRecording?.state === 'stopped') stopSoloTake(activeRecording.problem)
    // A new Recording gets the markers so far.
    else if (activeRecording?.state === 'recording') hostTake.updateTake()
  }

  // Released in reverse order, so the take stops first.
  disposer.add(time.dispose, disposeAbsenceMonitor, hostJournal.dispose, hostState.dispose)
  disposer.add(checkpointWriter.dispose, countdown.dispose, hostTake.stopTake)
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
      hub.onMessage('session/report', handleReport),
      startTakeCameras({
        store, hub, reserveSlots, updateCameras: hostTake.updateCameras, hasLatestEvent: hostJournal.hasLatestEvent
      })
    )
  } else {
    disposer.add(subscribeToSelector(store, selectActiveRecording, handleSoloRecordingChange))
  }

  const isRestored = journal !== null && hostTake.restoreTake(journal, findLongAbsenceStartUs(checkpoint, time))
  if (!isRestored) checkpointWriter.saveCheckpoint()

  return { actions, getTime: () => time, dispose: disposer.dispose }
}
