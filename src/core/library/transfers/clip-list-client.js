// On a host: keeps each take's clips equal to what its cameras list. A request also confirms the clips that are stored
// and playable here, which lets the camera delete their proxies.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { isCameraComplete, listCameraClips } from '#core/library/takes/take.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'

import { isReadyToRemux, selectPendingTakes } from './incoming-clips.js'
import { createTakeRequestQueue } from './take-request-queue.js'
import { MAX_CAMERA_CLIP_COUNT, MAX_TIME_MS } from './transfer-message-types.js'
import { getPeerTakeKey, transfersSlice } from './transfers-slice.js'

function buildListRequest (take, deviceId) {
  const clips = listCameraClips(take, deviceId)
  // A camera withholds a clip that starts after the take's end, while a take with an unknown stop needs every clip.
  const durationMs = take.isStopUnknown ? MAX_TIME_MS : take.durationMs
  return {
    takeId: take.id,
    durationMs: take.isStopped ? durationMs : null,
    receivedClipIds: clips.filter(({ proxyPath }) => proxyPath).map(({ id }) => id),
    rejectedProxyIds: clips.flatMap(({ rejectedProxyId }) => rejectedProxyId ?? [])
  }
}

/** A clip that has fully arrived stays. Any other follows the list, and leaves the take if its camera deleted it. */
function mergeClipList ({ take, camera: { deviceId, slot }, listedClips, isLocal }) {
  const knownClips = listCameraClips(take, deviceId)
  const clipsById = new Map(knownClips.filter(isReadyToRemux).map((clip) => [clip.id, clip]))
  for (const listedClip of listedClips) {
    if (clipsById.has(listedClip.id) || clipsById.size >= MAX_CAMERA_CLIP_COUNT) continue
    const knownClip = knownClips.find(({ id }) => id === listedClip.id)
    const clip = { ...knownClip, ...listedClip, deviceId, slot, proxyPath: null }
    if (knownClip?.proxyId !== clip.proxyId) Object.assign(clip, { proxyBytesReceived: 0, isProxyVerified: false })
    if (isLocal) clip.isProxyVerified = clip.isProxyComplete
    clipsById.set(clip.id, clip)
  }
  return [...clipsById.values()]
}

export function createClipListClient ({ store, clock, logger, hub, commands, takeWriter, flushTake, isTakeDeleted }) {
  const disposer = createDisposer()
  const requests = createTakeRequestQueue({ store, clock, logger, sendRequest: requestClipList })
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)
  const findCamera = (take, deviceId) => take?.cameras.find((camera) => camera.deviceId === deviceId)

  async function requestClipList ({ deviceId, takeId }, signal) {
    if (await isTakeDeleted(takeId)) {
      return commands.sendCommand(deviceId, 'transfer/take-deleted', { takeId }, { signal })
    }
    const camera = findCamera(getTake(takeId), deviceId)
    if (!camera) return
    const request = buildListRequest(getTake(takeId), deviceId)
    if (request.receivedClipIds.length > 0 && !await flushTake(takeId)) {
      throw new AppError('storage/write-failed', `take ${takeId} is not stored, so its clips cannot be confirmed`)
    }
    const list = await commands.sendCommand(deviceId, 'transfer/list-clips', request, { signal })
    const key = getPeerTakeKey(deviceId, takeId)
    store.dispatch(transfersSlice.actions.setDelayReason({ key, value: list.delayReason }))
    // Until the take has stopped, a camera may start another clip. The take may also have resumed since the request.
    const isFinal = list.isFinal && request.durationMs !== null && getTake(takeId)?.isStopped
    const isLocal = deviceId === selectLocalDeviceId(store.getState())
    const take = getTake(takeId)
    if (!take) return
    const clips = mergeClipList({ take, camera, listedClips: list.clips, isLocal })
    takeWriter.setCameraClips(takeId, { deviceId, clips, isFinal })
  }

  /** Sends a request whenever its content changes, which includes the confirmation that ends a take's transfers. */
  function handlePendingTakes (pendingTakes, previousTakes) {
    const previousTakesById = new Map(previousTakes.map((take) => [take.id, take]))
    const encodeRequest = (take, deviceId) =>
      findCamera(take, deviceId) && JSON.stringify(buildListRequest(take, deviceId))
    for (const takeId of new Set([...previousTakesById.keys(), ...pendingTakes.map(({ id }) => id)])) {
      const [take, previousTake] = [getTake(takeId), previousTakesById.get(takeId)]
      if (take === previousTake) continue
      for (const { deviceId } of (take ?? previousTake).cameras) {
        if (encodeRequest(take, deviceId) !== encodeRequest(previousTake, deviceId)) {
          requests.enqueueRequest(deviceId, takeId)
        }
      }
    }
  }

  function handlePeerConnected ({ deviceId }) {
    for (const take of selectPendingTakes(store.getState())) {
      const camera = findCamera(take, deviceId)
      if (camera && !isCameraComplete(take, camera)) requests.enqueueRequest(deviceId, take.id)
    }
  }

  async function handleClipsChanged ({ peer: { deviceId }, body: { takeId } }) {
    const isKnown = findCamera(getTake(takeId), deviceId) || await isTakeDeleted(takeId)
    if (isKnown) requests.enqueueRequest(deviceId, takeId)
  }

  disposer.add(
    requests.dispose,
    commands.onCommand('transfer/clips-changed', handleClipsChanged),
    hub.onPeerConnected(handlePeerConnected),
    subscribeToSelector(store, selectPendingTakes, handlePendingTakes)
  )
  handlePendingTakes(selectPendingTakes(store.getState()), [])
  return { dispose: disposer.dispose }
}
