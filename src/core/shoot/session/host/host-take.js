// Every transition of the host's take. Each is one function that lists all its effects. The camera comes first, and no
// store subscriber runs between two steps.
//
//   idle → rolling   startTake, resumeTake
//   rolling → idle   stopTake, expireTake

import { selectRecordingBlocker } from '#core/capture/recordings/recording-policy.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { getIsoDate } from '#core/foundation/services/clock.js'
import { computeStopUs, isTakeRolling } from '#core/shoot/journal/take-state.js'
import { findStartRefusal } from '#core/shoot/session/session-problems.js'
import { selectSharedState } from '#core/shoot/session/session-selectors.js'

import { createTakeHeader, listCameraEvents } from './take-events.js'

const START_DELAY_US = 500_000
const IDLE_STATE = { status: 'idle' }

export function createHostTake ({
  store, clock, crypto, time, localTake, hostJournal, hostState, checkpointWriter, takeRecords, switcher
}) {
  const { getTake } = hostJournal
  const { runSteps } = localTake
  let state = IDLE_STATE

  const publishTake = () => localTake.publishTake(getTake())

  function assertCanStart (shared) {
    const localBlocker = shared.session.role === 'deck' ? null : selectRecordingBlocker(store.getState())
    const refusal = localBlocker ?? findStartRefusal(shared)
    if (refusal) throw new AppError(refusal.code, `take number ${shared.nextTakeNumber} is refused`, refusal)
  }

  function startTake () {
    if (state.status === 'rolling') return
    runSteps([hostState.refreshState])
    const shared = selectSharedState(store.getState())
    assertCanStart(shared)

    // Session time must not be corrected under a new take.
    runSteps([time.finishRecovery])
    const startUs = time.getNowUs() + START_DELAY_US
    const boot = { bootId: clock.getBootId(), originUs: time.convertToLocalUs(startUs) }
    const header = createTakeHeader({ shared, id: createUuid(crypto), createdAt: getIsoDate(clock), startUs, boot })

    // If this throws, there is no take: nothing has been sent, shown or stored yet.
    localTake.startRecording({ header, cameras: header.cameras })
    state = { status: 'rolling', header }
    runSteps([
      () => hostJournal.startJournal(header),
      publishTake,
      // Records are written in order. The checkpoint is enough to restore the Take, and the clip's record comes last.
      checkpointWriter.saveCheckpoint,
      () => takeRecords.openRecord(getTake()),
      () => localTake.startLimitTimer(header, stopTake)
    ])
  }

  function stopTake () {
    if (state.status !== 'rolling') return
    const { header } = state
    // The journal already has a stop event if it came from a member's copy.
    const stopUs = getTake().stopUs ?? computeStopUs(header, time.getNowUs())
    state = IDLE_STATE
    runSteps([
      () => localTake.stopRecording(stopUs),
      () => isTakeRolling(getTake()) && hostJournal.appendEvent({ type: 'stop', stopUs }),
      publishTake,
      checkpointWriter.saveCheckpoint,
      () => takeRecords.updateRecord(getTake()),
      switcher.clearUndo,
      localTake.cancelLimitTimer,
      () => localTake.showLimitNotice(header, stopUs)
    ])
  }

  function resumeTake (journal) {
    const take = journal.getTake()
    const { header } = take
    const isLatest = state.status === 'idle' && header.startUs > (getTake()?.header.startUs ?? -Infinity)
    if (header.sessionId !== selectSharedState(store.getState())?.session.id || !isLatest) return false
    if (isTakeRolling(take)) state = { status: 'rolling', header }
    runSteps([
      () => isTakeRolling(take) && localTake.startRecording(take),
      () => hostJournal.setJournal(journal),
      publishTake,
      checkpointWriter.saveCheckpoint,
      () => takeRecords.openRecord(take),
      () => takeRecords.updateRecord(take),
      // Cameras may have connected since the journal's last event.
      updateCameras,
      () => isTakeRolling(take) && localTake.startLimitTimer(header, stopTake)
    ])
    return true
  }

  function expireTake () {
    if (state.status !== 'rolling') return
    state = IDLE_STATE
    runSteps([
      localTake.stopRecording,
      () => hostJournal.setJournal(null),
      publishTake,
      checkpointWriter.saveCheckpoint,
      switcher.clearUndo,
      localTake.cancelLimitTimer
    ])
  }

  function updateTake (events = []) {
    runSteps([() => events.forEach(hostJournal.appendEvent), publishTake, () => takeRecords.updateRecord(getTake())])
  }

  function updateCameras () {
    if (state.status !== 'rolling') return
    const events = listCameraEvents(getTake().cameras, hostState.listCameraMembers())
    if (events.length > 0) updateTake(events)
  }

  return {
    /** Idempotent. Throws an AppError if the take is refused. */
    startTake: () => store.batchUpdates(startTake),
    /** Idempotent. */
    stopTake,
    /** Makes a stored journal the current one. Returns false if the host has moved on since that take. */
    resumeTake,
    /** Makes a rolling take a past one, without a stop event, so that a camera that still records can resume it. */
    expireTake,
    /** Appends events that neither start nor stop the take. */
    updateTake,
    /** Journals the cameras that have joined, been renamed or been lost during the rolling take. */
    updateCameras,

    /** Called after a member's copy has added events to the journal. */
    applyMergedEvents () {
      if (state.status === 'rolling' && !isTakeRolling(getTake())) stopTake()
      else updateTake()
    }
  }
}
