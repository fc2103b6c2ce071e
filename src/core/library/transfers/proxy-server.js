// On a camera: offers each recording, and serves its proxy, to the host of its take only. A proxy is kept until that
// host releases it. The camera never decides which takes a recording belongs to.

import { getProxyPath, isProxyComplete } from '#core/capture/recordings/recording.js'
import {
  selectActiveRecording, selectAllRecordings, selectRecordingEntities
} from '#core/capture/recordings/recordings-slice.js'
import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectStoragePolicy } from '#core/foundation/storage/storage-policy-slice.js'
import { createFileSender } from '#core/link/file-protocol/file-sender.js'

import { createOfferLog } from './offer-log.js'
import {
  selectCameraActivity, selectEncoderBlocker, selectOffer, selectRecordingsOldestFirst, selectUnsentRecordings
} from './outgoing-clips.js'
import { createPeerRequestQueue } from './peer-request-queue.js'
import { createTakeLookup, selectFoundTake, selectHostlessRecordings } from './take-lookup.js'
import { MAX_LISTED_CLIP_COUNT } from './transfer-message-types.js'
import { selectCanCarryProxy, selectTranscodes, selectTransports, transfersSlice } from './transfers-slice.js'
import { createUploadMonitor } from './upload-monitor.js'

const findProxy = (recording, proxyId) =>
  [recording?.partialProxy, recording?.proxy].find((proxy) => proxy?.id === proxyId)

export function createProxyServer ({ store, clock, crypto, logger, mediaStore, hub, commands, library }) {
  const disposer = createDisposer()
  /** `{ log, activity }`. `activity` is what the host was last told, or null if it has not asked. */
  const hostsById = new Map()
  const takeLookup = createTakeLookup({ store, commands, library })
  const uploads = createUploadMonitor({ store, clock })
  const changeNotifications = createPeerRequestQueue({
    store,
    clock,
    logger,
    sendRequest: (deviceId, signal) => commands.sendCommand(deviceId, 'transfer/clips-changed', {}, { signal })
  })

  const setHostEnding = (key, isEnding) =>
    store.dispatch(transfersSlice.actions.setEnding({ key, value: isEnding || null }))

  function getHost (hostDeviceId) {
    if (!hostsById.has(hostDeviceId)) hostsById.set(hostDeviceId, { log: createOfferLog(crypto), activity: null })
    return hostsById.get(hostDeviceId)
  }

  function refreshOffer ({ id, take }) {
    if (!take?.hostDeviceId) return
    const recording = library.getRecording(id)
    const isChanged = getHost(take.hostDeviceId).log.setOffer(id, recording && selectOffer(store.getState(), recording))
    if (isChanged) changeNotifications.enqueueRequest(take.hostDeviceId)
  }

  const refreshUnsentOffers = () => selectUnsentRecordings(store.getState()).forEach(refreshOffer)

  function refreshActivities () {
    for (const [hostDeviceId, { activity }] of hostsById) {
      const isChanged = activity && !isSameJson(activity, selectCameraActivity(store.getState(), hostDeviceId))
      if (isChanged) changeNotifications.enqueueRequest(hostDeviceId)
    }
  }

  // A rolling clip's encoder still writes its proxy, and a damaged one can have none.
  async function setProxyNeeded ({ id, status, isProxyNeeded: wasProxyNeeded }, isProxyNeeded) {
    if (isProxyNeeded === wasProxyNeeded || status === 'recording' || status === 'damaged') return
    await (isProxyNeeded ? library.updateRecording(id, { isProxyNeeded }) : library.discardProxy(id, { isProxyNeeded }))
  }

  const findProxyOwner = (hostDeviceId, proxyId) => selectUnsentRecordings(store.getState())
    .find((recording) => findProxy(recording, proxyId) && recording.take.hostDeviceId === hostDeviceId)

  async function rejectProxy (hostDeviceId, proxyId) {
    const recording = findProxyOwner(hostDeviceId, proxyId)
    if (isProxyComplete(findProxy(recording, proxyId))) await library.discardProxy(recording.id)
  }

  async function handleListRequest ({ peer: { deviceId }, body }) {
    const { cursor, releasedClipIds, rejectedProxyIds, resendTakeIds } = body
    const isForPeer = (recording) => recording?.take?.hostDeviceId === deviceId
    const listTakeRecordings = (takeId) =>
      selectAllRecordings(store.getState()).filter(({ take }) => take?.id === takeId)
    // This precedes the listing, because the host treats a clip that is not offered as deleted, and a recording is
    // offered only once its take is known.
    await takeLookup.findTakes(deviceId)
    await Promise.all([
      ...releasedClipIds.map(library.getRecording).filter(isForPeer)
        .map((recording) => setProxyNeeded(recording, false)),
      ...rejectedProxyIds.map((proxyId) => rejectProxy(deviceId, proxyId)),
      ...resendTakeIds.flatMap(listTakeRecordings).filter(isForPeer).map((recording) => setProxyNeeded(recording, true))
    ])
    if (hub.getPeer(deviceId)) setHostEnding(deviceId, body.isEnding)
    const host = getHost(deviceId)
    host.activity = selectCameraActivity(store.getState(), deviceId)
    // On Bluetooth, a long answer would delay Roll and Cut.
    const maxChangeCount = selectCanCarryProxy(store.getState(), deviceId) ? MAX_LISTED_CLIP_COUNT : 1
    return { ...host.log.readChanges(cursor, maxChangeCount), ...host.activity }
  }

  function resolveSource ({ peer, fileId }) {
    const recording = findProxyOwner(peer.deviceId, fileId)
    if (!recording) return null
    const isComplete = () => isProxyComplete(findProxy(library.getRecording(recording.id), fileId))
    return { path: getProxyPath(fileId), isComplete, onProgress: (offset) => uploads.setSentBytes(fileId, offset) }
  }

  // The host may have restarted, and then knows of no offer.
  function handlePeerConnected ({ deviceId }) {
    takeLookup.resetPeer(deviceId)
    const hasOffer = hostsById.get(deviceId)?.log.isEmpty() === false
    if (hasOffer || selectHostlessRecordings(store.getState()).length > 0) changeNotifications.enqueueRequest(deviceId)
  }

  function notifyPeersOfHostlessRecordings () {
    const state = store.getState()
    if (selectHostlessRecordings(state).length === 0) return
    for (const deviceId of [selectLocalDeviceId(state), ...Object.keys(selectTransports(state))]) {
      changeNotifications.enqueueRequest(deviceId)
    }
  }

  disposer.add(
    changeNotifications.dispose,
    uploads.dispose,
    createFileSender({ hub, clock, crypto, mediaStore, resolveSource }).dispose,
    commands.onCommand('transfer/list-clips', handleListRequest),
    commands.onCommand('transfer/find-take', ({ peer: { deviceId }, body: { number } }) =>
      selectFoundTake(store.getState(), { deviceId, number })),
    hub.onPeerConnected(handlePeerConnected),
    hub.onPeerLost(({ deviceId }) => setHostEnding(deviceId, false)),
    subscribeToSelector(store, selectHostlessRecordings, notifyPeersOfHostlessRecordings),
    subscribeToEntities(store, selectRecordingEntities, (recording, previousRecording) => {
      refreshOffer(recording ?? previousRecording)
      refreshActivities()
    }),
    subscribeToEntities(store, selectTranscodes, (transcode, previousTranscode) =>
      refreshOffer(library.getRecording((transcode ?? previousTranscode).recordingId) ?? {})),
    subscribeToSelector(store, selectIsDriveMounted, refreshUnsentOffers),
    subscribeToSelector(store, selectStoragePolicy, refreshUnsentOffers),
    subscribeToSelector(store, selectActiveRecording, refreshActivities),
    subscribeToSelector(store, selectEncoderBlocker, refreshActivities)
  )
  selectRecordingsOldestFirst(store.getState()).forEach(refreshOffer)
  notifyPeersOfHostlessRecordings()
  return { dispose: disposer.dispose }
}
