// Keeps a copy of each connected phone's catalog. It is downloaded only when its hash changes, and it outlives the
// connection, so an interrupted import still knows what is left.

import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { parseKnownFields } from '#core/foundation/common/schema.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { decodeRecord } from '#core/foundation/storage/record-store.js'
import { CATALOG_FORMAT } from '#core/library/desktop-access/catalog-format.js'
import { convertFileError } from '#desktop/services/file-store.js'

const POLL_INTERVAL_MS = 2000
const MAX_CATALOG_BYTES = 64e6
// The phone has gone, or its catalog changed during the download. The next poll starts again.
const TRANSIENT_ERROR_CODES = ['link/cancelled', 'link/command-timeout', 'file/unavailable', 'file/source-failed']
// `fileId` is that of the last download, and `catalogFileId` that of the last one that could be parsed.
const INITIAL_PHONE = { fileId: null, catalogFileId: null, catalog: null, isCurrent: false, problem: null }

export function createCatalogClient ({ clock, fileStore, logger, hub, receiver, stateDirectory, onChange }) {
  const phonesById = new Map()

  async function downloadCatalog ({ deviceId, abortController }, fileId) {
    const path = join(stateDirectory, `catalog-${deviceId}.json`)
    function checkSize ({ totalBytes }) {
      if (totalBytes > MAX_CATALOG_BYTES) {
        throw new AppError('phone/catalog-too-large', `catalog has ${totalBytes} bytes`)
      }
    }
    try {
      await receiver.receiveFile({ deviceId, fileId, path, signal: abortController.signal, onProgress: checkSize })
      return await readFile(path, 'utf8')
    } finally {
      await fileStore.remove(path)
    }
  }

  function refreshCatalog ({ deviceId }) {
    if (!phonesById.has(deviceId)) phonesById.set(deviceId, { ...INITIAL_PHONE, deviceId })
    const phone = phonesById.get(deviceId)
    if (!phone.abortController) phone.request = requestCatalog(phone)
  }

  async function requestCatalog (phone) {
    const { deviceId } = phone
    const { signal } = phone.abortController = new AbortController()
    try {
      const { fileId } = await hub.sendCommand(deviceId, 'desktop/get-catalog', {}, { signal })
      const isChanged = fileId !== phone.fileId
      if (isChanged) {
        const text = await downloadCatalog(phone, fileId)
        Object.assign(phone, { fileId, isCurrent: false })
        Object.assign(phone, { catalog: parseCatalog(text), catalogFileId: fileId, problem: null })
      }
      phone.isCurrent = phone.catalogFileId === fileId && !signal.aborted
      if (isChanged) onChange()
    } catch (error) {
      if (TRANSIENT_ERROR_CODES.includes(error.code)) return
      if (!phone.problem) logger.warn(`the catalog of device ${deviceId} is unavailable`, error)
      phone.problem = serializeError(convertFileError(error))
    } finally {
      phone.abortController = null
    }
  }

  const cancelPolling = scheduleInterval(clock, () => hub.listPeers().forEach(refreshCatalog), POLL_INTERVAL_MS)
  const unsubscribe = hub.onPeerConnected(refreshCatalog)
  hub.onPeerLost(({ deviceId }) => {
    const phone = phonesById.get(deviceId)
    phone?.abortController?.abort()
    if (phone) phone.isCurrent = false
  })

  return {
    /**
     * Returns `{ deviceId, catalog, isCurrent }` for each phone that has sent one. `isCurrent` means that the phone has
     * confirmed it on its present connection. Only then does it show what the phone does not have.
     */
    listCatalogs: () => [...phonesById.values()].filter(({ catalog }) => catalog),
    getProblem: (deviceId) => phonesById.get(deviceId)?.problem ?? null,

    /** Resolves once no download is writing to the state directory. */
    async dispose () {
      cancelPolling()
      unsubscribe()
      for (const { abortController } of phonesById.values()) abortController?.abort()
      await Promise.all([...phonesById.values()].map(({ request }) => request))
    }
  }
}

/** Fields that a later release added to this format version are left out. */
export function parseCatalog (text) {
  try {
    const { formatVersion, data } = JSON.parse(text)
    const knownData = formatVersion === CATALOG_FORMAT.version && parseKnownFields(CATALOG_FORMAT.schema, data).value
    return knownData || decodeRecord(CATALOG_FORMAT, text)
  } catch (cause) {
    throw new AppError('phone/version-mismatch', cause.message, { cause })
  }
}
