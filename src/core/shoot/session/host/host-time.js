// The host's session time, which it serves to its members. After a restart or a sleep the stored anchor is only an
// estimate, so the host first reads the time back from a member. It answers no ping until then: an answer would
// overwrite the very estimates that it needs.
//
//   serving ⇄ recovering

import { createDisposer } from '#core/foundation/common/disposer.js'
import { isHostRole } from '#core/foundation/common/roles.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { createAnchoredClock } from '#core/shoot/session/anchored-clock.js'

const QUERY_INTERVAL_MS = 50
const MAX_QUERY_COUNT = 40
const SAMPLE_COUNT = 10
const SERVING_STATE = { status: 'serving' }

/** `anchor` is the TimeAnchor of an earlier run, or null to start the session at time 0. */
export function createHostTime ({ clock, system, hub, clockSync, session, anchor }) {
  const hasMembers = isHostRole(session.role)
  const anchoredClock = createAnchoredClock({ clock, system, anchor, onPause: startRecovery })
  const recoveryDisposer = createDisposer()
  let state = SERVING_STATE

  function startServer () {
    if (hasMembers) clockSync.startServer({ convertToSessionUs: anchoredClock.convertToSessionUs })
  }

  function startRecovery () {
    if (!hasMembers) return
    recoveryDisposer.dispose()
    clockSync.stop()
    state = { status: 'recovering', samples: [], queryCount: 0 }
    recoveryDisposer.add(
      hub.onMessage('session/time-reply', handleTimeReply),
      scheduleInterval(clock, sendTimeQueries, QUERY_INTERVAL_MS)
    )
  }

  function sendTimeQueries () {
    const peers = hub.listPeers()
    if (peers.length === 0) return
    if (++state.queryCount > MAX_QUERY_COUNT) return finishRecovery()
    for (const { deviceId } of peers) {
      hub.sendMessage(deviceId, 'session/time-query', { sessionId: session.id, sentAtUs: clock.getMonotonicUs() })
    }
  }

  function handleTimeReply ({ body: { sentAtUs, sessionUs, errorBoundUs }, receivedAtUs }) {
    const halfRoundTripUs = (receivedAtUs - sentAtUs) / 2
    state.samples.push({
      correctionUs: sessionUs - anchoredClock.convertToSessionUs(sentAtUs + halfRoundTripUs),
      uncertaintyUs: halfRoundTripUs + errorBoundUs
    })
    if (state.samples.length >= SAMPLE_COUNT) finishRecovery()
  }

  function finishRecovery () {
    if (state.status !== 'recovering') return
    const [best] = state.samples.sort((left, right) => left.uncertaintyUs - right.uncertaintyUs)
    // An app restart without a reboot keeps the monotonic clock, which is exact; a sample then only confirms it.
    if (best && Math.abs(best.correctionUs) > best.uncertaintyUs) {
      anchoredClock.setAnchor((localUs) => anchoredClock.convertToSessionUs(localUs) + best.correctionUs, 0)
    }
    recoveryDisposer.dispose()
    state = SERVING_STATE
    startServer()
  }

  if (anchor) {
    startRecovery()
  } else {
    anchoredClock.setAnchor(() => 0, 0)
    startServer()
  }

  return {
    convertToSessionUs: anchoredClock.convertToSessionUs,
    convertToLocalUs: anchoredClock.convertToLocalUs,
    getSkewPpm: anchoredClock.getSkewPpm,
    refreshAnchor: anchoredClock.refreshAnchor,
    getNowUs: () => anchoredClock.convertToSessionUs(clock.getMonotonicUs()),
    isSynced: () => state.status === 'serving',
    /** Settles for the best estimate so far. */
    finishRecovery,

    dispose () {
      recoveryDisposer.dispose()
      anchoredClock.dispose()
      clockSync.stop()
    }
  }
}
