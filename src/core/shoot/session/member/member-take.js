// Every transition of a member's take, within one session. It compares its status with its copy of the journal rather
// than reacting to single events, so a missed Roll, a missed Cut, a restart and a repeated message are all one case.
//
//   syncing → idle ⇄ rolling

import { getLimitUs, isTakeRolling } from '#core/shoot/journal/take-state.js'
import {
  selectHostInterruptedTakeId, selectInterruptedTake, selectLocallyStoppedTakeId, selectRollingTake
} from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'

import { createMemberResumption } from './member-resumption.js'

/** Session time is unknown, so a take is shown but cannot be recorded. */
const SYNCING_STATE = { status: 'syncing' }
const IDLE_STATE = { status: 'idle' }

/** @param {() => object | null} options.getLatestTake The TakeState of this session's latest journal copy. */
export function createMemberTake ({ store, clock, time, localTake, checkpointWriter, hasCamera, getLatestTake }) {
  const { runSteps } = localTake
  const resumption = createMemberResumption({ store, clock, time, resumeTake })
  let state = SYNCING_STATE
  // A rolling take that this camera was away from. It may be over, so it is ignored until it is confirmed.
  let unconfirmedTakeId = null

  const getInterruptedTakeId = () => selectInterruptedTake(store.getState())?.id
  const setLocallyStoppedTakeId = (locallyStoppedTakeId) =>
    store.dispatch(sessionSlice.actions.updateSession({ locallyStoppedTakeId }))

  function isUnconfirmed (takeId) {
    // While the host is unsure of its take, only a camera that records it knows that it is rolling.
    const isRecorded = hasCamera && takeId !== selectLocallyStoppedTakeId(store.getState())
    return takeId === unconfirmedTakeId || (takeId === selectHostInterruptedTakeId(store.getState()) && !isRecorded)
  }

  function findLatestTake () {
    const take = getLatestTake()
    if (!isTakeRolling(take)) return take
    const limitUs = getLimitUs(take.header)
    return state.status !== 'syncing' && time.getNowUs() >= limitUs ? { ...take, stopUs: limitUs } : take
  }

  function startTake (take) {
    state = { status: 'rolling', header: take.header }
    runSteps([
      () => localTake.startRecording(take),
      () => localTake.publishTake(take),
      checkpointWriter.saveCheckpoint,
      () => localTake.startLimitTimer(take.header, applyJournal)
    ])
  }

  /** `take` is the stopped TakeState, or null if the rolling take ended without a stop event. */
  function stopTake (take) {
    state = IDLE_STATE
    runSteps([
      () => localTake.stopRecording(take?.stopUs),
      () => localTake.publishTake(take),
      checkpointWriter.saveCheckpoint,
      localTake.cancelLimitTimer,
      () => take && localTake.showLimitNotice(take.header, take.stopUs)
    ])
  }

  function updateTake (take) {
    runSteps([
      // A camera that joins during a take is listed by a later event.
      () => state.status === 'rolling' && localTake.startRecording(take),
      () => localTake.publishTake(take)
    ])
  }

  const applyJournal = () => store.batchUpdates(() => {
    const latestTake = findLatestTake()
    const isIgnored = isTakeRolling(latestTake) && isUnconfirmed(latestTake.header.id)
    const take = isIgnored ? null : latestTake
    if (state.status === 'rolling' && take?.header.id !== state.header.id) stopTake(null)

    if (state.status === 'idle' && isTakeRolling(take)) startTake(take)
    else if (state.status === 'rolling' && !isTakeRolling(take)) stopTake(take)
    else updateTake(take)

    if (getInterruptedTakeId() && !isIgnored) runSteps([resumption.clearInterruption, checkpointWriter.saveCheckpoint])
  })

  function resumeTake () {
    if (!getInterruptedTakeId()) return
    unconfirmedTakeId = null
    applyJournal()
  }

  return {
    /** Called after the journal copies have changed. */
    applyJournal,
    isSyncing: () => state.status === 'syncing',

    /** Called when session time is known. Only the first call has an effect. */
    finishSyncing () {
      if (state.status !== 'syncing') return
      state = IDLE_STATE
      runSteps([applyJournal, checkpointWriter.saveCheckpoint])
    },

    /** Ignores a copy that is left from an earlier stay in this session, until the host confirms its take. */
    awaitConfirmation () {
      unconfirmedTakeId = getLatestTake()?.header.id ?? null
    },

    /** Stops recording a take that this camera has been away from since session time `sinceUs`. */
    interruptTake (sinceUs) {
      const take = findLatestTake()
      if (!isTakeRolling(take) || take.header.id === selectLocallyStoppedTakeId(store.getState())) return
      unconfirmedTakeId = take.header.id
      runSteps([() => resumption.beginInterruption(take, sinceUs), applyJournal])
    },
    resumeTake,

    /** Called with the host's shared state, once it is in the store. */
    applyHostState ({ cameras, interruptedTakeId }) {
      if (cameras.some(({ takeId }) => takeId === unconfirmedTakeId)) unconfirmedTakeId = null
      if (interruptedTakeId === getInterruptedTakeId()) resumption.showPrompt()
      applyJournal()
    },

    /** The take rolls on without this camera. */
    stopLocalRecording () {
      const takeId = selectRollingTake(store.getState())?.id ?? getInterruptedTakeId()
      if (!takeId) return
      runSteps([
        localTake.stopRecording,
        resumption.clearInterruption,
        () => setLocallyStoppedTakeId(takeId),
        checkpointWriter.saveCheckpoint
      ])
    },

    restartLocalRecording () {
      runSteps([() => setLocallyStoppedTakeId(null), applyJournal, checkpointWriter.saveCheckpoint])
    },

    dispose: () => runSteps([localTake.stopRecording, localTake.cancelLimitTimer, resumption.clearInterruption])
  }
}
