// What the screens and notifications show about the proxies that are arriving.

import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'

import { estimateProxyBytes } from '#core/capture/camera/data-rates.js'
import { selectIsRecordingInternally } from '#core/capture/recordings/recording-space.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { createListSelector, createSelector, hasSameItems } from '#core/foundation/common/selectors.js'
import { isCameraComplete, listCameraClips, listProxyFiles } from '#core/library/takes/take.js'
import { canCarryMedia } from '#core/link/peer-hub/connection-selection.js'
import { selectIsHost } from '#core/peers/membership/membership-slice.js'

import { isReceived as isClipReceived, selectPendingTakes } from './incoming-clips.js'
import { computePendingFraction } from './transfer-rate.js'
import { selectHasSpaceToDownload } from './transfer-space.js'
import { getClipKey, selectTransports } from './transfers-slice.js'

const COMPLETE_TRANSFER = {
  isComplete: true, isReceived: true, fraction: 1, remainingBytes: 0, bytesPerSecond: 0, problem: null, isStalled: false
}

function findProblem ({ camera: { slot, deviceId, isClipListFinal }, clips, transfers, conditions, isReceived }) {
  const { transports, localDeviceId, hasSpace, isHost, isRecording } = conditions
  const { problems, delayReasons } = transfers
  const transport = transports[deviceId]
  const needsLink = deviceId !== localDeviceId && !isReceived
  const failure = clips.map((clip) => problems[getClipKey(clip)]).find(Boolean) ?? problems[deviceId]
  const reason = clips.filter((clip) => !isClipReceived(clip))
    .map((clip) => (!clip.proxyId && delayReasons[deviceId]) || delayReasons[getClipKey(clip)])
    .find(Boolean) ?? (!isClipListFinal && delayReasons[deviceId])

  if (failure?.code === 'storage/full' || (needsLink && !hasSpace)) {
    return { code: 'transfers/host-storage-low', params: {} }
  }
  if (needsLink && !transport && !isHost) return { code: 'transfers/shoot-closed', params: {} }
  if (needsLink && !transport) return { code: 'transfers/camera-disconnected', params: { slot } }
  if (needsLink && !canCarryMedia(transport)) return { code: 'transfers/no-wifi', params: { slot } }
  if (reason) return { code: 'transfers/proxy-delayed', params: { slot, reason } }
  if (isReceived && isRecording) return { code: 'transfers/host-recording', params: { reason: 'recording' } }
  return failure ? { code: 'transfers/failed', params: { slot } } : null
}

/** A live proxy that was last offered during the take is assumed to continue until the take's end. */
function estimateUnofferedBytes ({ durationMs }, { isClipListFinal }, clip) {
  if (isClipListFinal || !clip?.proxyId || clip.isProxyComplete) return 0
  return estimateProxyBytes(Math.max(0, durationMs - clip.offsetMs - clip.durationMs))
}

function describeCamera ({ take, camera, transfers, conditions }) {
  const { progress } = transfers
  const { slot, deviceId, isSkipped = false } = camera
  const identity = { slot, deviceId, isSkipped }
  if (isCameraComplete(take, camera)) return { ...identity, ...COMPLETE_TRANSFER }
  const clips = listCameraClips(take, deviceId)
  const files = clips.flatMap(listProxyFiles)
  const totalBytes = sumValues(files, (file) => file.proxyBytesTotal) +
    estimateUnofferedBytes(take, camera, clips.at(-1))
  const receivedBytes =
    sumValues(files, (file) => Math.max(file.proxyBytesReceived, progress[file.proxyId]?.receivedBytes ?? 0))
  const isReceived = Boolean(camera.isClipListFinal) && clips.every(isClipReceived)
  const problem = findProblem({ camera, clips, transfers, conditions, isReceived })
  return {
    ...identity,
    isComplete: false,
    isReceived,
    fraction: computePendingFraction(receivedBytes, totalBytes),
    remainingBytes: Math.max(0, totalBytes - receivedBytes),
    bytesPerSecond: sumValues(files, (file) => progress[file.proxyId]?.bytesPerSecond ?? 0),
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

const selectConditions = createSelector(
  [selectTransports, selectLocalDeviceId, selectHasSpaceToDownload, selectIsHost, selectIsRecordingInternally],
  (transports, localDeviceId, hasSpace, isHost, isRecording) =>
    ({ transports, localDeviceId, hasSpace, isHost, isRecording })
)

/**
 * One selector for each version of a take. It describes the take again only if a value that its incomplete cameras
 * depend on has changed.
 */
const getTransferSelector = weakMapMemoize((take) => {
  const deviceIds = take.cameras.filter((camera) => !isCameraComplete(take, camera)).map(({ deviceId }) => deviceId)
  const clips = deviceIds.flatMap((deviceId) => listCameraClips(take, deviceId))
  const keys = [...deviceIds, ...clips.map(getClipKey)]
  const proxyIds = clips.flatMap(listProxyFiles).map(({ proxyId }) => proxyId)
  const awaitsRemux = clips.some((clip) => !clip.proxyPath && isClipReceived(clip))
  let cache = { inputs: [] }
  return lruMemoize((transfers, conditions) => {
    const { transports, localDeviceId, hasSpace, isHost, isRecording } = conditions
    const inputs = [localDeviceId, hasSpace, isHost, awaitsRemux && isRecording]
    for (const deviceId of deviceIds) inputs.push(transports[deviceId])
    for (const key of keys) inputs.push(transfers.problems[key], transfers.delayReasons[key])
    for (const proxyId of proxyIds) inputs.push(transfers.progress[proxyId])
    if (hasSameItems(inputs, cache.inputs)) return cache.transfer
    const cameras = take.cameras.map((camera) => describeCamera({ take, camera, transfers, conditions }))
      .sort((left, right) => left.slot - right.slot)
    const secondsLeft = estimateSecondsLeft(cameras.filter(({ isSkipped }) => !isSkipped))
    cache = { inputs, transfer: { take, cameras, secondsLeft } }
    return cache.transfer
  })
})

/**
 * Each stopped take that lacks a proxy, oldest first: `{ take, secondsLeft, cameras }`. A camera is `{ slot, deviceId,
 * isSkipped, isReceived, isComplete, fraction, problem, isStalled }`; it is received before its remux and complete
 * after it. `secondsLeft` is null while it is unknown.
 */
export const selectIncomingTransfers = createListSelector(
  [selectPendingTakes, (state) => state.transfers, selectConditions],
  (takes, transfers, conditions) =>
    takes.filter(({ isStopped }) => isStopped).map((take) => getTransferSelector(take)(transfers, conditions))
)

/** True while a connected camera still has a proxy to send. */
export const selectIsDownloading = (state) => selectIncomingTransfers(state)
  .some(({ cameras }) => cameras.some(({ deviceId, isReceived }) => !isReceived && selectTransports(state)[deviceId]))

export const isWaitingForShoot = ({ cameras }) =>
  cameras.some(({ problem }) => problem?.code === 'transfers/shoot-closed')

const selectTransfersByTakeId = createSelector([selectIncomingTransfers], (transfers) =>
  new Map(transfers.map((transfer) => [transfer.take.id, transfer])))

export const selectIncomingTransfer = (state, takeId) => selectTransfersByTakeId(state).get(takeId)
