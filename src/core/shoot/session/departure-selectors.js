// Who can leave a shoot. A camera can once the host has verified and released each of its proxies.

import { selectAllRecordings, selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { selectHasUnsentRecordings } from '#core/library/transfers/outgoing-clips.js'
import { selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { selectHasHostLeft, selectHost, selectMembers } from '#core/peers/membership/membership-slice.js'

import { selectIsRolling, selectSharedState } from './session-selectors.js'

const listPendingTransfers = (state, deviceId) => selectIncomingTransfers(state)
  .flatMap(({ cameras }) => cameras).filter((camera) => camera.deviceId === deviceId && !camera.isComplete)

/** On a host: how much of a camera's pending proxies has arrived, or null if none is pending. */
export function selectArrivedFraction (state, deviceId) {
  const transfers = listPendingTransfers(state, deviceId)
  return transfers.length > 0 ? sumValues(transfers, ({ fraction }) => fraction) / transfers.length : null
}

/** On a host. */
export const selectCanMemberLeave = (state, deviceId) => !selectIsRolling(state) &&
  listPendingTransfers(state, deviceId).length === 0 && !state.transfers.hasUnreleasedClips[deviceId]

export const selectCanEveryoneLeave = (state) =>
  selectMembers(state).every(({ deviceId, isLocal }) => isLocal || selectCanMemberLeave(state, deviceId))

/** On a host: whether a take of this session lacks a proxy that is on another phone. */
export const selectIsSessionProxyMissing = (state) => selectIncomingTransfers(state)
  .filter(({ take }) => take.sessionId === selectSharedState(state)?.session.id)
  .flatMap(({ cameras }) => cameras)
  .some(({ deviceId, isReceived }) => !isReceived && deviceId !== selectLocalDeviceId(state))

/** On a camera: null until its host ends the shoot, then `waiting` while that host lacks a proxy, then `done`. */
export function selectDepartureState (state) {
  const hostDeviceId = selectHost(state)?.deviceId
  if (!(selectHasHostLeft(state) || state.transfers.isEnding[hostDeviceId]) || selectIsRecording(state)) return null
  return selectHasUnsentRecordings(state, hostDeviceId) ? 'waiting' : 'done'
}

/** On a camera: its recordings of the host's latest session. */
export const selectSessionRecordings = (state) => selectAllRecordings(state).filter(({ take, rawTimes }) =>
  rawTimes && take.hostDeviceId === selectHost(state)?.deviceId &&
  rawTimes.sessionId === state.session.take?.header.sessionId)
