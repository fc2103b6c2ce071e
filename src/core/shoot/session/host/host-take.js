// Every transition of the host's take. Each is one function that lists all its effects. The camera comes first, and no
// store subscriber runs between two steps.
//
//   idle → rolling          startTake, restoreTake
//   idle → interrupted      restoreTake
//   rolling → idle          stopTake
//   rolling → interrupted   interruptTake
//   interrupted → rolling   resumeTake
//   interrupted → idle      declineResume

import { selectRecordingBlocker } from '#core/capture/recordings/recording-policy.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { getIsoDate } from '#core/foundation/services/clock.js'
import { computeStopUs, isTakeRolling } from '#core/shoot/journal/take-state.js'
import {
  selectLocallyStoppedTakeId, selectRecordingDeviceIds, selectSharedState
} from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'
import { findStartRefusal } from '#core/shoot/session/start-refusal.js'

import { createTakeHeader, listCameraEvents } from './take-events.js'

export const START_DELAY_US = 500_000
const IDLE_STATE = { status: 'idle' }

export function createHostTake ({
  store, clock, crypto, notices, time, localTake, hostJournal, hostState, checkpointWriter, takeRecords, switcher,
  checkAbsence
}) {
  const { getTake } = hostJournal
  const { runSteps } = localTake
  let state = IDLE_STATE

  const getVisibleTake = () => state.status === 'interrupted' ? null : getTake()
  const updateRecord = () =>
    state.status === 'interrupted' ? takeRecords.closeRecord(getTake()) : takeRecords.updateRecord(getTake())

  function publishTake () {
    const { status, sinceUs } = state
    const interruption = status === 'interrupted' ? { take: getTake(), sinceUs, isAsked: true } : null
    store.dispatch(sessionSlice.actions.updateSession({ take: getVisibleTake(), interruption }))
  }

  function assertCanStart (shared) {
    const localBlocker = shared.session.role === 'deck' ? null : selectRecordingBlocker(store.getState())
    const refusal = localBlocker ?? findStartRefusal(shared)
    if (refusal) throw new AppError(refusal.code, `take number ${shared.nextTakeNumber} is refused`, refusal)
  }

  function prepareTake () {
    runSteps([hostState.refreshState])
    const shared = selectSharedState(store.getState())
    assertCanStart(shared)

    declineResume()
    // Session time must not be corrected under a new take.
    runSteps([time.finishRecovery])
    return shared
  }

  function startTake () {
    if (state.status === 'rolling') return
    const shared = prepareTake()
    const startUs = time.getNowUs() + START_DELAY_US
    const boot = { bootId: clock.getBootId(), originUs: time.convertToLocalUs(startUs) }
    const recordingDeviceIds = selectRecordingDeviceIds(store.getState())
    const header = createTakeHeader({
      shared, recordingDeviceIds, id: createUuid(crypto), createdAt: getIsoDate(clock), startUs, boot
    })

    // If this throws, there is no take: nothing has been sent, shown or stored yet.
    localTake.startRecording({ header, cameras: header.cameras })
    state = { status: 'rolling', header }
    runSteps([
      () => hostJournal.startJournal(header),
      publishTake,
      // Records are written in order. The checkpoint is enough to restore the Take, and the clip's record comes last.
      checkpointWriter.saveCheckpoint,
      () => takeRecords.openRecord(getTake()),
      updateCameras,
      startLimitTimer
    ])
  }

  function stopTake () {
    if (state.status !== 'rolling') return declineResume()
    const { header } = state
    // The journal already has a stop event if it came from a member's copy.
    const stopUs = getTake().stopUs ?? computeStopUs(header, time.getNowUs())
    state = IDLE_STATE
    runSteps([
      () => localTake.stopRecording(stopUs),
      () => isTakeRolling(getTake()) && hostJournal.appendEvent({ type: 'stop', stopUs }),
      publishTake,
      checkpointWriter.saveCheckpoint,
      updateRecord,
      switcher.clearUndo,
      localTake.cancelLimitTimer,
      () => localTake.showLimitNotice(header, stopUs)
    ])
  }

  function handleLimit () {
    checkAbsence()
    const { status, header } = state
    // An interruption restarts the limit timer, which has then ended the take already.
    if (status === 'idle') return
    if (status === 'interrupted') notices.showLongNotice('session/take-closed', { number: header.number })
    stopTake()
  }

  function startLimitTimer () {
    localTake.cancelLimitTimer()
    localTake.startLimitTimer(state.header, handleLimit)
  }

  function continueTake () {
    state = { status: 'rolling', header: getTake().header }
    runSteps([
      () => localTake.startRecording(getTake()),
      publishTake,
      checkpointWriter.saveCheckpoint,
      () => takeRecords.openRecord(getTake()),
      updateRecord,
      // Cameras may have connected since the journal's last event.
      updateCameras,
      startLimitTimer
    ])
  }

  function interruptTake (sinceUs) {
    state = { status: 'interrupted', header: getTake().header, sinceUs }
    runSteps([
      localTake.stopRecording,
      publishTake,
      checkpointWriter.saveCheckpoint,
      () => takeRecords.createRecord(getTake()),
      updateRecord,
      switcher.clearUndo,
      startLimitTimer
    ])
  }

  function resumeTake () {
    if (state.status !== 'interrupted') return
    // The user may have deleted the take meanwhile.
    if (takeRecords.hasRecord(getTake())) continueTake()
    else declineResume()
  }

  function declineResume () {
    if (state.status !== 'interrupted') return
    const { header } = state
    state = IDLE_STATE
    runSteps([
      // It becomes a past take, whose copies are released, unless a member's copy has supplied its stop event.
      () => isTakeRolling(getTake()) && hostJournal.setJournal(null),
      () => store.dispatch(sessionSlice.actions.updateSession({ locallyStoppedTakeId: header.id })),
      publishTake,
      checkpointWriter.saveCheckpoint,
      localTake.cancelLimitTimer
    ])
  }

  function canRestoreTake ({ id, sessionId, number, startUs }) {
    const shared = selectSharedState(store.getState())
    return state.status === 'idle' && sessionId === shared?.session.id && number >= shared.nextTakeNumber - 1 &&
      startUs > (getTake()?.header.startUs ?? -Infinity) && id !== selectLocallyStoppedTakeId(store.getState())
  }

  function restoreTake (journal, absentSinceUs) {
    const take = journal.getTake()
    if (!canRestoreTake(take.header)) return false
    hostJournal.setJournal(journal)
    if (!isTakeRolling(take)) runSteps([publishTake, () => takeRecords.createRecord(take), updateRecord])
    else if (absentSinceUs === null) continueTake()
    else interruptTake(absentSinceUs)
    return true
  }

  function updateTake (events = []) {
    runSteps([() => events.forEach(hostJournal.appendEvent), publishTake, updateRecord])
  }

  function updateCameras () {
    if (state.status !== 'rolling') return
    const events = listCameraEvents(getTake().cameras, hostState.listCameraMembers())
    if (events.length > 0) updateTake(events)
  }

  return {
    /** Throws an AppError if a take would be refused. Otherwise ends an interrupted take, and fixes session time. */
    prepareTake,
    /** Idempotent. Throws an AppError if the take is refused. */
    startTake: () => store.batchUpdates(startTake),
    /** Idempotent. It declines to resume an interrupted take. */
    stopTake,
    /** Returns the TakeState of the rolling or last take, or null. */
    getTake: getVisibleTake,
    /**
     * Makes a stored journal the current one. Its take continues if `absentSinceUs` is null, and is otherwise
     * interrupted. Returns false if the host has moved on since that take.
     */
    restoreTake,
    /** Requires a rolling take. Its record is closed with an unknown stop until it resumes. */
    interruptTake,
    resumeTake,
    /** The interrupted take gets no stop event, so it ends with its footage. */
    declineResume,
    /** Appends events that neither start nor stop the take. */
    updateTake,
    /** Journals the cameras that have joined, been renamed or been lost during the rolling take. */
    updateCameras,

    /** Called after a member's copy has added events to the journal. */
    applyMergedEvents () {
      runSteps([() => isTakeRolling(getTake()) || stopTake(), updateTake])
    }
  }
}
