// Every transition of a member's take, within one session. It compares its status with its copy of the journal rather
// than reacting to single events, so a missed Roll, a missed Cut, a restart and a repeated message are all one case.
//
//   syncing → idle ⇄ rolling

import { getLimitUs, isTakeRolling } from '#core/shoot/journal/take-state.js'
import { selectRollingTake } from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'

/** Session time is unknown, so a take is shown but cannot be recorded. */
const SYNCING_STATE = { status: 'syncing' }
const IDLE_STATE = { status: 'idle' }

/** @param {() => object | null} options.getLatestTake The TakeState of this session's latest journal copy. */
export function createMemberTake ({ store, time, localTake, checkpointWriter, getLatestTake }) {
  const { runSteps } = localTake
  let state = SYNCING_STATE
  // A rolling take that this camera was away from. It may be over, so it is ignored until the host's state names it.
  let expiredTakeId = null

  const setLocallyStoppedTakeId = (locallyStoppedTakeId) =>
    store.dispatch(sessionSlice.actions.updateSession({ locallyStoppedTakeId }))

  function findCurrentTake () {
    const take = getLatestTake()
    if (!isTakeRolling(take)) return take
    if (take.header.id === expiredTakeId) return null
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
    const take = findCurrentTake()
    if (state.status === 'rolling' && take?.header.id !== state.header.id) stopTake(null)

    if (state.status === 'idle' && isTakeRolling(take)) startTake(take)
    else if (state.status === 'rolling' && !isTakeRolling(take)) stopTake(take)
    else updateTake(take)
  })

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

    expireTake () {
      expiredTakeId = getLatestTake()?.header.id ?? null
      applyJournal()
    },

    /** Resumes an expired take if it is one of `takeIds`, which the host says are rolling. */
    confirmTake (takeIds) {
      if (expiredTakeId === null || !takeIds.includes(expiredTakeId)) return
      expiredTakeId = null
      applyJournal()
    },

    /** The take rolls on without this camera. */
    stopLocalRecording () {
      const header = selectRollingTake(store.getState())
      if (!header) return
      runSteps([localTake.stopRecording, () => setLocallyStoppedTakeId(header.id), checkpointWriter.saveCheckpoint])
    },

    restartLocalRecording () {
      runSteps([() => setLocallyStoppedTakeId(null), applyJournal, checkpointWriter.saveCheckpoint])
    },

    dispose: () => runSteps([localTake.stopRecording, localTake.cancelLimitTimer])
  }
}
