// Builds and applies the reports of `copies/exchange`. A peer is told only of the recordings that were made for it,
// and is believed only about its own files.

import { isRecordingImported } from '#core/capture/recordings/recording-copies.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { TOMBSTONE_FORMAT } from '#core/foundation/storage/record-store.js'
import { isSameClip } from '#core/library/takes/take.js'

import { getOriginal, selectTakesWithProxy } from './copy-selectors.js'

const getTombstoneKey = (hostDeviceId, recordingId) => `imported-recording/${hostDeviceId}/${recordingId}`

export function createCopyReports ({ store, recordStore, library, takeWriter }) {
  function findRecording (hostDeviceId, recordingId) {
    const recording = library.getRecording(recordingId)
    return recording?.take?.hostDeviceId === hostDeviceId ? recording : null
  }

  async function describeOriginal (hostDeviceId, id) {
    const recording = findRecording(hostDeviceId, id)
    if (recording) {
      const { fingerprint } = recording
      return { id, isStored: true, isImported: isRecordingImported(recording), ...fingerprint && { fingerprint } }
    }
    const tombstone = await recordStore.loadRecord(getTombstoneKey(hostDeviceId, id), TOMBSTONE_FORMAT)
    return { id, isStored: false, isImported: tombstone !== null }
  }

  const listTakes = (deviceId, id) => selectTakesWithProxy(store.getState(), { deviceId, id })

  function applyOriginal (deviceId, { id, isStored, isImported, fingerprint }) {
    for (const take of listTakes(deviceId, id)) {
      const clip = take.clips.find((other) => isSameClip(other, { deviceId, id }))
      const isStale = fingerprint && !isSameJson(fingerprint, clip.fingerprint)
      if (isStale) takeWriter.setFingerprint(take.id, { clip, fingerprint })
      const original = getOriginal(take, id)
      if (original.isStored === isStored && original.isImported === isImported) continue
      takeWriter.setOriginal(take.id, { clipId: id, isStored, isImported })
    }
  }

  function applyProxy (hostDeviceId, { id, isStored }) {
    const recording = findRecording(hostDeviceId, id)
    if (!recording) return
    const isProxyDeleted = !isStored && !recording.isProxyNeeded
    if (isProxyDeleted !== Boolean(recording.isProxyDeleted)) library.updateRecording(id, { isProxyDeleted })
  }

  return {
    buildReport: async (deviceId, { originalIds, proxyIds }) => ({
      originals: await Promise.all(originalIds.map((id) => describeOriginal(deviceId, id))),
      proxies: proxyIds.map((id) => ({ id, isStored: listTakes(deviceId, id).length > 0 }))
    }),

    applyReport: (deviceId, { originals, proxies }) => store.batchUpdates(() => {
      for (const original of originals) applyOriginal(deviceId, original)
      for (const proxy of proxies) applyProxy(deviceId, proxy)
    }),

    /** Remembers that a deleted recording was imported, because its host may not connect for days. */
    saveTombstone: ({ id, take }) =>
      recordStore.saveRecord(getTombstoneKey(take.hostDeviceId, id), TOMBSTONE_FORMAT, true)
  }
}
