// What a host or solo camera does for Roll, Cut, Mark and the switcher, whoever asked. Roll and Cut are idempotent.
// An action that is refused throws an AppError.

import { selectRecordingBlocker } from '#core/capture/recordings/recording-policy.js'
import { getTierLimits } from '#core/device/entitlement/tier-limits.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { getIsoDate } from '#core/foundation/services/clock.js'
import { VOICE_MERGE_WINDOW_MS } from '#core/realtime/voice/voice-timing.js'
import { computeStopUs, isTakeRolling } from '#core/shoot/journal/take-state.js'
import { findStartRefusal } from '#core/shoot/session/session-problems.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'
import { convertSessionUsToTimecodeFrame } from '#core/shoot/session/session-timecode.js'

const START_DELAY_US = 500_000
const REPLICATION_POLL_INTERVAL_MS = 50
const MAX_REPLICATION_POLL_COUNT = 30

const isSameUtterance = (left, right) =>
  left.source === 'voice' && right.source === 'voice' && Math.abs(left.atMs - right.atMs) < VOICE_MERGE_WINDOW_MS

export function createHostActions ({ store, services: { clock, crypto }, time, hostJournal, hostState, switcher }) {
  const { getTake, appendEvent } = hostJournal

  function createTakeHeader ({ session, tier, fps, openingSlot, nextTakeNumber, cameras }) {
    const startUs = time.getNowUs() + START_DELAY_US
    return {
      id: createUuid(crypto),
      sessionId: session.id,
      hostDeviceId: session.leadDeviceId,
      hostRole: session.role,
      number: nextTakeNumber,
      createdAt: getIsoDate(clock),
      startUs,
      startTC: convertSessionUsToTimecodeFrame(session, startUs, fps),
      fps,
      orientation: cameras.find(({ slot }) => slot === openingSlot).orientation,
      initialSlot: openingSlot,
      tier,
      limitMs: getTierLimits(tier).maxTakeDurationMs,
      cameras: cameras
        .filter(({ connection }) => connection === 'connected')
        .map(({ deviceId, slot, name }) => ({ deviceId, slot, name }))
    }
  }

  /** `atUs` is session time. A marker that was pressed before Cut still counts when it arrives after it. */
  function insertMarker ({ markerId, atUs, source }) {
    const { header, markers, stopUs } = getTake()
    if (stopUs !== null && atUs >= stopUs) {
      throw new AppError('session/not-rolling', `atUs ${atUs} is not before stopUs ${stopUs}`)
    }
    const elapsedUs = clampValue(atUs - header.startUs, 0, Math.max(0, time.getNowUs() - header.startUs))
    const marker = { id: markerId, atMs: Math.floor(elapsedUs / 1000), source }
    const isDuplicate = markers.some((other) => other.id === markerId || isSameUtterance(other, marker))
    if (!isDuplicate) appendEvent({ type: 'marker', marker })
  }

  function stopTake () {
    if (!isTakeRolling(getTake())) return
    appendEvent({ type: 'stop', stopUs: computeStopUs(getTake().header, time.getNowUs()) })
  }

  return {
    insertMarker,
    stopTake,

    startTake () {
      if (isTakeRolling(getTake())) return
      const shared = hostState.refreshState()
      const localBlocker = shared.session.role === 'deck' ? null : selectRecordingBlocker(store.getState())
      const refusal = localBlocker ?? findStartRefusal(shared)
      if (refusal) throw new AppError(refusal.code, `take number ${shared.nextTakeNumber} is refused`, refusal)
      // Session time must not be corrected under a new take.
      time.finishRecovery()
      appendEvent({ type: 'start', take: createTakeHeader(shared) })
    },

    /** A camera that missed the Cut of a host that then left would record until someone stopped it. */
    async prepareToLeave () {
      for (let pollCount = 0; pollCount < MAX_REPLICATION_POLL_COUNT; pollCount++) {
        stopTake()
        if (hostJournal.isReplicated()) return
        await waitForDelay(clock, REPLICATION_POLL_INTERVAL_MS)
      }
    },

    addMarker ({ source, atLocalUs }) {
      insertMarker({ markerId: createUuid(crypto), atUs: time.convertToSessionUs(atLocalUs), source })
    },

    switchAngle ({ slot, atLocalUs }) {
      const camera = selectCameras(store.getState()).find((other) => other.slot === slot)
      if (camera?.connection !== 'connected') return false
      if (!isTakeRolling(getTake())) return hostState.chooseOpeningSlot(slot)
      return switcher.switchAngle({ slot, touchUs: time.convertToSessionUs(atLocalUs), nowUs: time.getNowUs() })
    }
  }
}
