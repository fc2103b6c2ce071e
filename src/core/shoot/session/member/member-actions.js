// A member's Roll, Cut, Mark and switches, as commands to the host. The host refuses a command after its deadline,
// and the sender waits longer than that, so nothing fires once the user has been told "Not confirmed".

import { AppError } from '#core/foundation/common/app-error.js'
import { LEAD_SLOT } from '#core/foundation/common/slots.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { selectHasHostLeft, selectHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { getFaultReason } from '#core/shoot/session/camera-reasons.js'
import { COMMAND_DEADLINE_MS, COMMAND_TIMEOUT_MS } from '#core/shoot/session/session-message-types.js'
import {
  selectCommandStatus, selectCountdownEndUs, selectCurrentTake, selectInterruption, selectIsCountingDown,
  selectIsLocallyStopped, selectIsRolling, selectRecordedTake, selectRollingTake
} from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'
import { getNotReadyCode } from '#core/shoot/session/start-refusal.js'

const isUnconfirmed = (error) => error.code === 'session/command-expired' || /^link\//.test(error.code)

// These codes describe the device that throws them, which for a command is the Lead.
const isLeadFault = ({ code }) => code === 'session/recording-not-started' || /^recordings\//.test(code)

function createLeadFaultError (cause, name) {
  const reason = getFaultReason({ problemCode: cause.code })
  const params = { slot: LEAD_SLOT, name, reason }
  return new AppError(getNotReadyCode(reason), `the Lead cannot record: ${cause.code}`, { params, cause })
}

export function createMemberActions ({
  store, crypto, hub, notices, hostDeviceId, getSessionId, getTime, stopLocalRecording, restartLocalRecording,
  resumeTake
}) {
  const updateSession = (changes) => store.dispatch(sessionSlice.actions.updateSession(changes))
  const getTakeId = () => selectCurrentTake(store.getState())?.id ?? null
  const isInterrupted = () => selectInterruption(store.getState()) !== null

  function requireTime () {
    if (getTime()) return getTime()
    throw new AppError('session/not-synced', `session time of hostDeviceId ${hostDeviceId} is unknown`)
  }

  async function sendCommand (action, fields) {
    if (selectHasHostLeft(store.getState())) {
      const params = { name: selectHost(store.getState()).name }
      throw new AppError('membership/shoot-ended', `hostDeviceId ${hostDeviceId} has left its role`, { params })
    }
    const deadlineUs = requireTime().getNowUs() + COMMAND_DEADLINE_MS * 1000
    const body = { deadlineUs, sessionId: getSessionId(), ...fields }
    const pendingStatus = { action, status: 'pending' }
    let finalStatus = null
    updateSession({ commandStatus: pendingStatus })
    try {
      await hub.sendCommand(hostDeviceId, `session/${action}`, body, { timeoutMs: COMMAND_TIMEOUT_MS })
    } catch (error) {
      if (isLeadFault(error)) throw createLeadFaultError(error, selectHost(store.getState())?.name)
      if (!isUnconfirmed(error)) throw error
      finalStatus = { action, status: 'unconfirmed' }
      throw new AppError('session/not-confirmed', `action ${action} failed`, { params: { action }, cause: error })
    } finally {
      // The status is that of the latest command.
      if (selectCommandStatus(store.getState()) === pendingStatus) updateSession({ commandStatus: finalStatus })
    }
  }

  async function sendSwitch (slot, atLocalUs) {
    const takeId = selectRollingTake(store.getState())?.id ?? null
    await sendCommand('switch', { takeId, slot, atUs: requireTime().convertToSessionUs(atLocalUs) })
  }

  return {
    stopLocalRecording,
    resumeTake,
    declineResume: () => isInterrupted() && stopLocalRecording(),
    prepareToLeave: stopLocalRecording,
    undoSwitch: () => false,
    applyCommand: ({ type, body }) => sendCommand(type.replace('session/', ''), body),

    async startTake () {
      if (isInterrupted()) resumeTake()
      else if (selectIsLocallyStopped(store.getState())) restartLocalRecording()
      else if (!selectIsRolling(store.getState())) await sendCommand('start', { previousTakeId: getTakeId() })
    },

    async stopTake () {
      if (isInterrupted() || (selectRecordedTake(store.getState()) && !hub.getPeer(hostDeviceId))) stopLocalRecording()
      else if (selectIsRolling(store.getState())) await sendCommand('stop', { takeId: getTakeId() })
      else if (selectIsCountingDown(store.getState())) {
        await sendCommand('cancel-countdown', { countdownEndUs: selectCountdownEndUs(store.getState()) })
      }
    },

    /** Returns true on a Remote. The tally changes when the host has switched, and a failure becomes a notice. */
    switchAngle ({ slot, atLocalUs }) {
      if (selectRole(store.getState()) !== 'remote') return false
      sendSwitch(slot, atLocalUs).catch(notices.startAttempt('session').reportError)
      return true
    },

    addMarker: ({ source, atLocalUs }) => sendCommand('marker', {
      takeId: getTakeId(),
      markerId: createUuid(crypto),
      atUs: requireTime().convertToSessionUs(atLocalUs),
      source
    })
  }
}
