// The host's session time, which it serves to its members. After a restart or a sleep the stored anchor is only an
// estimate, so the host first reads the time back from a member. It answers no ping until then: an answer would
// overwrite the very estimates that it needs.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { isHostRole } from '#core/peers/membership/roles.js'
import { createAnchoredClock } from '#core/shoot/session/anchored-clock.js'

const QUERY_INTERVAL_MS = 50
const MAX_QUERY_COUNT = 40
const SAMPLE_COUNT = 10

/**
 * @param {import('#core/shoot/session/anchored-clock.js').TimeAnchor | null} options.anchor Null starts a session at time 0.
 */
export function createHostTime ({ services, hub, clockSync, session, anchor }) {
  const { clock } = services
  const hasMembers = isHostRole(session.role)
  const anchoredClock = createAnchoredClock({ services, anchor, onPause: startRecovery })
  let recovery = null

  function startServer () {
    if (hasMembers) clockSync.startServer({ convertToSessionUs: anchoredClock.convertToSessionUs })
  }

  function startRecovery () {
    if (!hasMembers) return
    recovery?.disposer.dispose()
    clockSync.stop()
    recovery = { samples: [], queryCount: 0, disposer: createDisposer() }
    recovery.disposer.add(
      hub.onMessage('session/time-reply', handleTimeReply),
      scheduleInterval(clock, sendTimeQueries, QUERY_INTERVAL_MS)
    )
  }

  function sendTimeQueries () {
    const peers = hub.listPeers()
    if (peers.length === 0) return
    if (++recovery.queryCount > MAX_QUERY_COUNT) return finishRecovery()
    for (const { deviceId } of peers) {
      hub.sendMessage(deviceId, 'session/time-query', { sessionId: session.id, sentAtUs: clock.getMonotonicUs() })
    }
  }

  function handleTimeReply ({ body: { sentAtUs, sessionUs, errorBoundUs }, receivedAtUs }) {
    const halfRoundTripUs = (receivedAtUs - sentAtUs) / 2
    recovery.samples.push({
      correctionUs: sessionUs - anchoredClock.convertToSessionUs(sentAtUs + halfRoundTripUs),
      uncertaintyUs: halfRoundTripUs + errorBoundUs
    })
    if (recovery.samples.length >= SAMPLE_COUNT) finishRecovery()
  }

  function finishRecovery () {
    if (!recovery) return
    const [best] = recovery.samples.sort((left, right) => left.uncertaintyUs - right.uncertaintyUs)
    // An app restart without a reboot keeps the monotonic clock, which is exact; a sample then only confirms it.
    if (best && Math.abs(best.correctionUs) > best.uncertaintyUs) {
      anchoredClock.setAnchor((localUs) => anchoredClock.convertToSessionUs(localUs) + best.correctionUs, 0)
    }
    recovery.disposer.dispose()
    recovery = null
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
    isSynced: () => recovery === null,
    /** Settles for the best estimate so far. */
    finishRecovery,

    dispose () {
      recovery?.disposer.dispose()
      anchoredClock.dispose()
      clockSync.stop()
    }
  }
}
