// On a camera: lists a take's clips and serves their proxies, to that take's host only. A proxy is kept until the host
// confirms it or has deleted the take.

import { getProxyPath, isProxyComplete } from '#core/capture/recordings/recording.js'
import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectStoragePolicy } from '#core/foundation/storage/storage-policy-slice.js'
import { createFileSender } from '#core/link/file-protocol/file-sender.js'

import { isInTake, selectClipList, selectUnsentRecordings } from './outgoing-clips.js'
import { createTakeRequestQueue } from './take-request-queue.js'
import { getPeerTakeKey, selectTranscodes } from './transfers-slice.js'

// A rolling clip's timing changes at every checkpoint, and the host needs only its final value.
const getSignature = (list) => JSON.stringify(list.isFinal
  ? list
  : [list.delayReason, list.clips.map(({ id, proxyId, isProxyComplete }) => [id, proxyId, isProxyComplete])])

export function createProxyServer ({ store, clock, crypto, logger, mediaStore, hub, commands, library }) {
  const disposer = createDisposer()
  /** By `getPeerTakeKey`, each list that can still change: `{ hostDeviceId, takeId, signature }`. */
  const openLists = new Map()
  const changeNotifications = createTakeRequestQueue({
    store,
    clock,
    logger,
    sendRequest: ({ deviceId, takeId }, signal) =>
      commands.sendCommand(deviceId, 'transfer/clips-changed', { takeId }, { signal })
  })

  const listRecordings = (scope) =>
    selectAllRecordings(store.getState()).filter((recording) => isInTake(recording, scope))

  // A rolling clip's encoder still writes its proxy, so that clip is released by a later request.
  async function setProxyNeeded ({ id, status, isProxyNeeded: wasProxyNeeded }, isProxyNeeded) {
    if (isProxyNeeded === wasProxyNeeded || status === 'recording' || status === 'damaged') return
    await (isProxyNeeded ? library.updateRecording(id, { isProxyNeeded }) : library.discardProxy(id, { isProxyNeeded }))
  }

  async function handleTakeDeleted ({ peer: { deviceId: hostDeviceId }, body: { takeId } }) {
    await Promise.all(listRecordings({ hostDeviceId, takeId }).map((recording) => setProxyNeeded(recording, false)))
  }

  function detectChanges () {
    for (const { take } of selectUnsentRecordings(store.getState())) {
      const key = getPeerTakeKey(take.hostDeviceId, take.id)
      if (!openLists.has(key)) {
        openLists.set(key, { hostDeviceId: take.hostDeviceId, takeId: take.id, signature: null })
      }
    }
    for (const scope of openLists.values()) {
      if (getSignature(refreshList(scope)) !== scope.signature) {
        changeNotifications.enqueueRequest(scope.hostDeviceId, scope.takeId)
      }
    }
  }

  function refreshList ({ hostDeviceId, takeId }) {
    const list = selectClipList(store.getState(), { hostDeviceId, takeId })
    const key = getPeerTakeKey(hostDeviceId, takeId)
    if (list.isFinal && list.clips.length === 0) openLists.delete(key)
    else openLists.set(key, { hostDeviceId, takeId, signature: getSignature(list) })
    return list
  }

  async function handleListRequest ({ peer, body: { takeId, durationMs, receivedClipIds, rejectedProxyIds } }) {
    const scope = { hostDeviceId: peer.deviceId, takeId }
    await Promise.all(listRecordings(scope).map((recording) => {
      const { id, offsetMs, proxy } = recording
      if (isProxyComplete(proxy) && rejectedProxyIds.includes(proxy.id)) return library.discardProxy(id)
      return setProxyNeeded(recording, !receivedClipIds.includes(id) && offsetMs < (durationMs ?? Infinity))
    }))
    return refreshList(scope)
  }

  function resolveSource ({ peer, fileId }) {
    const findProxy = () => selectUnsentRecordings(store.getState())
      .find(({ proxy, take }) => proxy?.id === fileId && take.hostDeviceId === peer.deviceId)?.proxy
    const proxy = findProxy()
    return proxy ? { path: getProxyPath(proxy.id), isComplete: () => isProxyComplete(findProxy()) } : null
  }

  function notifyHostOfLists (peer) {
    for (const { hostDeviceId, takeId } of openLists.values()) {
      if (hostDeviceId === peer.deviceId) changeNotifications.enqueueRequest(hostDeviceId, takeId)
    }
  }

  disposer.add(
    changeNotifications.dispose,
    createFileSender({ hub, clock, crypto, mediaStore, resolveSource }).dispose,
    commands.onCommand('transfer/list-clips', handleListRequest),
    commands.onCommand('transfer/take-deleted', handleTakeDeleted),
    hub.onPeerConnected(notifyHostOfLists),
    ...[(state) => state.recordings, selectDeviceStatus, selectTranscodes, selectStoragePolicy]
      .map((selector) => subscribeToSelector(store, selector, detectChanges))
  )
  detectChanges()
  return { dispose: disposer.dispose }
}
