// What a host or solo camera does for each action, whether its own user, a member or a watch asked for it. An action
// that is refused throws an AppError.

import { AppError } from '#core/foundation/common/app-error.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { isConnected } from '#core/peers/membership/membership-slice.js'
import { isTakeRolling } from '#core/shoot/journal/take-state.js'
import { selectCameras, selectCountdownEndUs } from '#core/shoot/session/session-selectors.js'

import { createMarkerEvent } from './take-events.js'

const REPLICATION_POLL_INTERVAL_MS = 50
const MAX_REPLICATION_POLL_COUNT = 30
// The maximum time by which a Remote's switch is backdated: COMMAND_DEADLINE_MS plus the time that a busy Remote may
// take to handle a touch.
const MAX_TOUCH_AGE_US = 5_000_000

function assertCurrent (name, actual, expected) {
  if (actual !== expected) throw new AppError('session/command-expired', `${name} ${actual} is not ${expected}`)
}

export function createHostActions ({
  store, clock, crypto, sessionId, time, hostTake, hostJournal, hostState, switcher, countdown
}) {
  const { getTake } = hostTake
  const assertCurrentTake = (takeId) => assertCurrent('takeId', takeId, getTake()?.header.id ?? null)
  let lastRemoteTouchUs = -Infinity

  function insertMarker ({ markerId, atUs, source }) {
    const event = createMarkerEvent(getTake(), { markerId, atUs, nowUs: time.getNowUs(), source })
    if (event) hostTake.updateTake([event])
  }

  function switchAngle (slot, touchUs) {
    const camera = selectCameras(store.getState()).find((other) => other.slot === slot)
    if (!isConnected(camera)) return false
    if (!isTakeRolling(getTake())) return hostState.chooseOpeningSlot(slot)
    return switcher.switchAngle({ slot, touchUs, nowUs: time.getNowUs() })
  }

  const commandHandlers = {
    'session/start' ({ previousTakeId }) {
      if (isTakeRolling(getTake())) return
      assertCurrentTake(previousTakeId)
      countdown.startTake()
    },
    'session/stop' ({ takeId }) {
      assertCurrentTake(takeId)
      countdown.stopTake()
    },
    'session/cancel-countdown' ({ countdownEndUs }) {
      if (countdownEndUs === selectCountdownEndUs(store.getState())) countdown.stopTake()
    },
    'session/switch' ({ takeId, slot, atUs }) {
      assertCurrent('takeId', takeId, isTakeRolling(getTake()) ? getTake().header.id : null)
      const touchUs = clampValue(atUs, time.getNowUs() - MAX_TOUCH_AGE_US, time.getNowUs())
      // A command that had to be repeated can arrive after that of a later touch.
      if (touchUs < lastRemoteTouchUs) return
      lastRemoteTouchUs = touchUs
      switchAngle(slot, touchUs)
    },
    'session/marker' (body) {
      assertCurrentTake(body.takeId)
      insertMarker(body)
    }
  }

  return {
    startTake: countdown.startTake,
    stopTake: countdown.stopTake,
    stopLocalRecording: countdown.stopTake,
    resumeTake: hostTake.resumeTake,
    declineResume: hostTake.declineResume,
    undoSwitch: switcher.undoSwitch,

    /**
     * A command names its session and take and carries a deadline, so a late or repeated one changes nothing. It
     * resolves, which confirms it, only after the journal's flush.
     */
    async applyCommand ({ type, body }) {
      assertCurrent('sessionId', body.sessionId, sessionId)
      const nowUs = time.getNowUs()
      if (nowUs > body.deadlineUs) {
        throw new AppError('session/command-expired', `${type} at ${nowUs} is past deadlineUs ${body.deadlineUs}`)
      }
      commandHandlers[type](body)
      await hostJournal.flushEvents()
    },

    /** A camera that missed the Cut of a host that then left would record until someone stopped it. */
    async prepareToLeave () {
      for (let pollCount = 0; pollCount < MAX_REPLICATION_POLL_COUNT; pollCount++) {
        countdown.stopTake()
        if (hostJournal.isReplicated()) return
        await waitForDelay(clock, REPLICATION_POLL_INTERVAL_MS)
      }
    },

    addMarker ({ source, atLocalUs }) {
      insertMarker({ markerId: createUuid(crypto), atUs: time.convertToSessionUs(atLocalUs), source })
    },

    switchAngle: ({ slot, atLocalUs }) => switchAngle(slot, time.convertToSessionUs(atLocalUs))
  }
}
