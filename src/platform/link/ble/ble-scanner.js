// One BLE scan for the app's service, within Android's limits: at most five starts in 30 s, and no scan so long that
// the system demotes it.

import { decodeUtf8 } from '#core/foundation/common/bytes.js'
import { convertToLinkError } from '#platform/link/link-error.js'
import { createSupervisor } from '#platform/link/supervisor.js'

import { SERVICE_UUID } from './gatt-profile.js'

const MIN_START_INTERVAL_MS = 7000
const MAX_SCAN_DURATION_MS = 240_000
// `allowDuplicates` is for iOS. `scanMode` is Android's ScanMode.LowLatency.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: 2 }
// BleErrorCode.LocationServicesDisabled.
const LOCATION_OFF_ERROR_CODE = 601

export function createBleScanner ({ getBleManager, radioMonitor, clock, crypto, system, onScanResult, onError }) {
  let isEnabled = false
  let cancelStop = null
  let cancelRenewal = null

  const supervisor = createSupervisor({
    clock,
    system,
    retryDelayMs: MIN_START_INTERVAL_MS,
    isRequired: () => isEnabled && radioMonitor.isBluetoothOn(),
    startResource () {
      cancelRenewal = clock.scheduleTimeout(supervisor.restartResource, MAX_SCAN_DURATION_MS)
      return getBleManager().startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, handleScanEvent)
    },
    stopResource () {
      cancelRenewal()
      return getBleManager().stopDeviceScan()
    },
    async onError (error) {
      // Switching Bluetooth off also fails the scan, and the radio state already reports that.
      await radioMonitor.refreshState()
      const code = error.errorCode === LOCATION_OFF_ERROR_CODE ? 'link/location-off' : 'link/discovery-failed'
      if (radioMonitor.isBluetoothOn()) onError(convertToLinkError(code, error))
    }
  })

  function handleScanEvent (error, device) {
    if (error) return supervisor.handleFailure(error)
    const serviceData = device.serviceData?.[SERVICE_UUID]
    const token = serviceData ? decodeUtf8(crypto.decodeBase64(serviceData)) : device.localName
    // The token is in the scan response, which a result may still lack.
    if (token) onScanResult({ address: device.id, token })
  }

  function setEnabled (nextIsEnabled) {
    isEnabled = nextIsEnabled
    supervisor.reconcileResource()
  }

  radioMonitor.onRadioStateChange(supervisor.reconcileResource)

  return {
    startScan () {
      cancelStop?.()
      radioMonitor.startMonitoring()
      setEnabled(true)
    },
    stopScan () {
      cancelStop = clock.scheduleTimeout(() => setEnabled(false), MIN_START_INTERVAL_MS)
    }
  }
}
