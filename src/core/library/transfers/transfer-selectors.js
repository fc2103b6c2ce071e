// What the screens and notifications show about the proxies that are arriving.

import { createSelector } from '@reduxjs/toolkit'

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { isCameraComplete, listCameraClips } from '#core/library/takes/take.js'
import { canCarryMedia } from '#core/link/peer-hub/connection-selection.js'
import { selectIsHost } from '#core/peers/membership/membership-slice.js'

import { isReadyToRemux, selectHasSpaceToDownload, selectPendingTakes } from './incoming-clips.js'
import { getPeerTakeKey, selectTransports } from './transfers-slice.js'

// 100 % means playable, and a total can be an estimate.
const MAX_PENDING_FRACTION = 0.99

const COMPLETE_TRANSFER = {
  isComplete: true, isReceived: true, fraction: 1, remainingBytes: 0, bytesPerSecond: 0, problem: null, isStalled: false
}

function findProblem ({ take, camera: { slot, deviceId }, transfers, localDeviceId, hasSpace, isHost, isReceived }) {
  const key = getPeerTakeKey(deviceId, take.id)
  const transport = transfers.transports[deviceId]
  const needsLink = deviceId !== localDeviceId && !isReceived
  const failureCode = transfers.problems[key]?.code
  const reason = transfers.delayReasons[key]

  if (failureCode === 'storage/full' || (needsLink && !hasSpace)) {
    return { code: 'transfers/host-storage-low', params: {} }
  }
  if (needsLink && !isHost) return { code: 'transfers/shoot-closed', params: {} }
  if (needsLink && !transport) return { code: 'transfers/camera-disconnected', params: { slot } }
  if (needsLink && !canCarryMedia(transport)) return { code: 'transfers/no-wifi', params: { slot } }
  if (reason) return { code: 'transfers/proxy-delayed', params: { slot, reason } }
  return failureCode ? { code: 'transfers/failed', params: { slot } } : null
}

function describeCamera ({ take, camera, transfers, localDeviceId, hasSpace, isHost }) {
  const { progress } = transfers
  const { slot, deviceId, isSkipped = false } = camera
  const identity = { slot, deviceId, isSkipped }
  if (isCameraComplete(take, camera)) return { ...identity, ...COMPLETE_TRANSFER }
  const clips = listCameraClips(take, deviceId)
  const totalBytes = sumValues(clips, (clip) => clip.proxyBytesTotal)
  const receivedBytes =
    sumValues(clips, (clip) => Math.max(clip.proxyBytesReceived, progress[clip.proxyId]?.receivedBytes ?? 0))
  const isReceived = Boolean(camera.isClipListFinal) && clips.every(isReadyToRemux)
  const problem = findProblem({ take, camera, transfers, localDeviceId, hasSpace, isHost, isReceived })
  return {
    ...identity,
    isComplete: false,
    isReceived,
    fraction: Math.min(MAX_PENDING_FRACTION, receivedBytes / Math.max(1, totalBytes)),
    remainingBytes: Math.max(0, totalBytes - receivedBytes),
    bytesPerSecond: sumValues(clips, (clip) => progress[clip.proxyId]?.bytesPerSecond ?? 0),
    problem,
    // Waiting for the end of another take is the normal order of work.
    isStalled: problem !== null && !isSkipped && problem.params.reason !== 'recording'
  }
}

// Cameras share one radio channel, so those that finish leave their share to the others.
function estimateSecondsLeft (cameras) {
  const bytesPerSecond = sumValues(cameras, (camera) => camera.bytesPerSecond)
  if (bytesPerSecond === 0 || cameras.some(({ problem }) => problem)) return null
  return Math.ceil(sumValues(cameras, (camera) => camera.remainingBytes) / bytesPerSecond)
}

/**
 * Each stopped take that lacks a proxy, oldest first: `{ take, secondsLeft, cameras }`. A camera is `{ slot, deviceId,
 * isSkipped, isReceived, isComplete, fraction, problem, isStalled }`; it is received before its remux and complete
 * after it. `secondsLeft` is null while it is unknown.
 */
export const selectIncomingTransfers = createSelector(
  [selectPendingTakes, (state) => state.transfers, selectLocalDeviceId, selectHasSpaceToDownload, selectIsHost],
  (takes, transfers, localDeviceId, hasSpace, isHost) => takes.filter(({ isStopped }) => isStopped).map((take) => {
    const cameras = take.cameras
      .map((camera) => describeCamera({ take, camera, transfers, localDeviceId, hasSpace, isHost }))
      .sort((left, right) => left.slot - right.slot)
    return { take, cameras, secondsLeft: estimateSecondsLeft(cameras.filter(({ isSkipped }) => !isSkipped)) }
  })
)

/** True while a connected camera still has a proxy to send. */
export const selectIsDownloading = (state) => selectIncomingTransfers(state)
  .some(({ cameras }) => cameras.some(({ deviceId, isReceived }) => !isReceived && selectTransports(state)[deviceId]))

export const isWaitingForShoot = ({ cameras }) =>
  cameras.some(({ problem }) => problem?.code === 'transfers/shoot-closed')

export const selectIncomingTransfer = (state, takeId) =>
  selectIncomingTransfers(state).find(({ take }) => take.id === takeId)
