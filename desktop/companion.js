// The whole companion without its page: the core's devices, hub and file receiver, plus the phones and the imports.

import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { createDevicesController } from '#core/device/devices/devices-controller.js'
import {
  devicesSlice, selectDeviceById, selectLocalDeviceId, selectTrustedDevices
} from '#core/device/devices/devices-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createNoticesController } from '#core/foundation/notices/notices-controller.js'
import { noticesSlice, selectNotices } from '#core/foundation/notices/notices-slice.js'
import { createRecordStore } from '#core/foundation/storage/record-store.js'
import { createDesktopHub } from '#core/library/desktop-access/desktop-protocol.js'
import { createFileReceiver } from '#core/link/file-protocol/file-receiver.js'
import { PROTOCOL } from '#core/link/handshake/protocol.js'

import { summarizeGroups, summarizeProgress } from './imports/group-summary.js'
import { createImportController } from './imports/import-controller.js'
import { openImportLibrary } from './library/import-library.js'
import { createCatalogClient } from './phones/catalog-client.js'
import { createEndpointMonitor } from './phones/endpoint-monitor.js'
import { createPhonePairing } from './phones/phone-pairing.js'
import { summarizeEndpoints, summarizePhones } from './phones/phone-summary.js'
import { loadTypedTransport } from './transports/address-transports.js'

// Capabilities apply only between the phones of a shoot.
const COMPANION_PROTOCOL = { ...PROTOCOL, capabilities: [] }

/** Both directories are absolute. `transports` are used beside the typed addresses, and are disposed with it. */
export async function startCompanion ({ services, transports, stateDirectory, outputDirectory }) {
  const { clock, crypto, fileStore, keyValueStore, logger, secretStore, shell, system } = services
  const store = configureStore({ reducer: combineSlices(devicesSlice, noticesSlice), middleware: () => [] })
  const notices = createNoticesController({ store, logger })
  const library = await openImportLibrary({
    fileStore,
    logger,
    outputDirectory,
    onError: notices.reportError,
    onScanned (errors) {
      const attempt = notices.startAttempt('scan')
      for (const error of errors) attempt.reportError(error)
    }
  })
  const reportError = (error) => notices.reportError(library.convertWriteError(error))
  const recordStore = createRecordStore({ keyValueStore, clock, onUnreadableRecord: reportError })
  const devices = createDevicesController({
    store, clock, crypto, secretStore, system, protocol: COMPANION_PROTOCOL, recordStore, notices
  })

  await devices.initialize()
  const typedTransport = await loadTypedTransport({ clock, recordStore })

  const hub = createDesktopHub({ clock, crypto, logger })
  const receiver = createFileReceiver({ hub, clock, crypto, mediaStore: fileStore })
  const catalogs = createCatalogClient({
    clock,
    fileStore,
    logger,
    hub,
    receiver,
    stateDirectory,
    onChange: () => imports.reconcileImports()
  })
  const getDeviceName = (deviceId) => selectDeviceById(store.getState(), deviceId).name
  const listCatalogs = () =>
    catalogs.listCatalogs().filter(({ deviceId }) => selectDeviceById(store.getState(), deviceId))
  const getLocalDeviceId = () => selectLocalDeviceId(store.getState())
  const imports = createImportController({
    clock, crypto, fileStore, logger, hub, receiver, library, listCatalogs, getDeviceName, getLocalDeviceId
  })
  const scanLibrary = () => library.scanEntries().catch(reportError)
  // A phone is told which copies exist now, not which existed at the last scan.
  hub.onPeerConnected(scanLibrary)
  const monitor = createEndpointMonitor({
    clock, crypto, logger, hub, devices, transports: [...transports, typedTransport]
  })
  const { getState: getPairingState, ...pairingActions } =
    createPhonePairing({ clock, crypto, logger, devices, monitor })

  async function importGroups (groupIds) {
    const attempt = notices.startAttempt('import')
    await imports.importGroups(groupIds).catch((error) => attempt.reportError(library.convertWriteError(error)))
  }

  async function openGroupDirectory (groupId) {
    const entry = library.findEntry(groupId)
    if (!entry) return
    await shell.openLocation(entry.directory).catch((cause) => {
      reportError(new AppError('import/open-failed', `directory ${entry.directory}: ${cause.message}`, { cause }))
    })
  }

  return {
    /** Everything that the page shows, as JSON values. */
    getState () {
      const endpoints = monitor.listEndpoints()
      const groups = summarizeGroups({ hub, imports })
      return {
        outputDirectory,
        notices: selectNotices(store.getState()),
        phones: summarizePhones({ records: selectTrustedDevices(store.getState()), endpoints, hub, catalogs }),
        ...summarizeEndpoints(endpoints),
        unavailableTransports: monitor.listUnavailableTransports(),
        pairing: getPairingState(),
        groups,
        directoryImport: imports.getDirectoryImport(),
        progress: summarizeProgress(groups)
      }
    },

    findThumbnail: imports.findThumbnail,

    /** Only `addAddress` and `importDirectory` reject. Any other failure becomes a notice. */
    actions: {
      ...pairingActions,
      openGroupDirectory,
      dismissNotice: notices.dismissNotice,
      addAddress: typedTransport.addAddress,
      removeAddress: (address) => typedTransport.removeAddress(address).catch(reportError),
      requestThumbnail: imports.requestThumbnail,
      importGroups,
      stopImport: (groupId) => imports.stopImport(groupId).catch(reportError),
      importDirectory: imports.importDirectory,
      stopDirectoryImport: imports.stopDirectoryImport,
      scanLibrary,

      async deletePhone (deviceId) {
        await devices.deleteTrustedDevice(deviceId)
        hub.disconnectPeer(deviceId)
        imports.getQueue(deviceId).requestUpdate()
      }
    },

    async dispose () {
      pairingActions.cancelPairing()
      monitor.dispose()
      await catalogs.dispose()
      await imports.dispose()
      for (const part of [receiver, hub]) part.dispose()
      await recordStore.flushRecords()
    }
  }
}
