// Lets paired desktops import from this phone, only between `openAccess` and `closeAccess`. At any other time the
// phone does not listen for them. No action throws.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { PREFERRED_PORT } from '#core/link/transport/tcp-service.js'

import { createCatalogServer } from './catalog-server.js'
import { desktopAccessSlice, selectPairedDesktops } from './desktop-access-slice.js'
import { createDesktopAdmission } from './desktop-admission.js'
import { createDesktopHub, SERVICE_NAME_PREFIX, SOURCE_ROLE } from './desktop-protocol.js'
import { createTakeDetailsServer } from './take-details-server.js'

const { resetAccess, setRecordingCopied, updateAccess } = desktopAccessSlice.actions

export function createDesktopAccessController ({
  store, clock, crypto, logger, mediaStore, wifi, devices, wakeLock, library, loadThumbnail, measureClipGains,
  selectLockedPaths
}) {
  const hub = createDesktopHub({ clock, crypto, logger })
  const disposer = createDisposer()
  const openingDisposer = createDisposer()
  let admission = null

  const updateState = (changes) => { store.dispatch(updateAccess(changes)) }
  const isPairedDesktop = (deviceId) => selectPairedDesktops(store.getState()).some(({ id }) => id === deviceId)

  const publishTransports = () => updateState({
    transportsByDeviceId: Object.fromEntries(hub.listPeers().map(({ deviceId, transport }) => [deviceId, transport]))
  })

  function disconnectUnpairedPeers () {
    for (const { deviceId } of hub.listPeers()) if (!isPairedDesktop(deviceId)) hub.disconnectPeer(deviceId)
  }

  function startListener () {
    const faults = { hasFailed: false, isDenied: false }
    let port = null

    function updateFaults (changes) {
      const { hasFailed, isDenied } = Object.assign(faults, changes)
      const code = hasFailed ? 'desktop/listen-failed' : 'desktop/local-network-denied'
      updateState({ listenerProblem: hasFailed || isDenied ? { code, params: {} } : null })
    }

    function publishAddresses () {
      const { addresses = [] } = (port && wifi.getNetworkInfo()) ?? {}
      const portSuffix = port === PREFERRED_PORT ? '' : `:${port}`
      updateState({ addresses: addresses.map(({ ipAddress }) => ipAddress + portSuffix) })
    }

    function setPort (nextPort) {
      port = nextPort
      updateFaults({ hasFailed: !port })
      publishAddresses()
    }

    openingDisposer.add(wifi.onNetworkChange(publishAddresses), wifi.listen({
      serviceName: SERVICE_NAME_PREFIX + selectLocalDevice(store.getState()).id,
      includesPeerToPeer: false,
      onConnection: admission.acceptConnection,
      onListening: setPort,
      onLocalNetworkChange: updateFaults,
      onError (error) {
        logger.warn('the desktop listener failed', error)
        setPort(null)
      }
    }).stop)
  }

  function closeAccess () {
    admission = null
    openingDisposer.dispose()
    for (const { deviceId } of hub.listPeers()) hub.disconnectPeer(deviceId)
    store.dispatch(resetAccess())
  }

  function openAccess () {
    closeAccess()
    let identity
    try {
      identity = devices.getIdentity(SOURCE_ROLE)
    } catch (error) {
      return updateState({ phase: 'failed', blockingProblem: serializeError(error) })
    }
    admission = createDesktopAdmission({ clock, crypto, logger, hub, devices, identity, onStateChange: updateState })
    openingDisposer.add(admission.dispose, wakeLock.acquireLock())
    updateState({ phase: 'open' })
    startListener()
  }

  const onCopyChange = (change) => store.dispatch(setRecordingCopied(change))
  const { selectThumbnailTakeIds, dispose: disposeTakeDetails } =
    createTakeDetailsServer({ store, hub, loadThumbnail, measureClipGains, selectLockedPaths })
  disposer.add(
    hub.dispose,
    disposeTakeDetails,
    createCatalogServer({
      store, clock, crypto, mediaStore, hub, library, selectThumbnailTakeIds, onCopyChange
    }).dispose,
    ...[hub.onPeerConnected, hub.onPeerLost, hub.onTransportChange].map((subscribe) => subscribe(publishTransports)),
    subscribeToSelector(store, selectPairedDesktops, disconnectUnpairedPeers),
    closeAccess
  )

  return {
    openAccess,
    closeAccess,
    confirmCode: () => admission?.runner.confirmCode(),
    rejectCode: () => admission?.runner.rejectCode('rejected'),
    reportCodeMismatch: () => admission?.runner.rejectCode('codes-differ'),
    dispose: disposer.dispose
  }
}
