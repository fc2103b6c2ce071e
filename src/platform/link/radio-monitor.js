// Follows the state of Bluetooth, Wi-Fi and their permissions. It starts on first use, because creating a BleManager
// shows iOS's Bluetooth prompt. Wi-Fi is polled: iOS has no event for its switch, nor Android for a hotspot's address.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'

const POLL_INTERVAL_MS = 2000
const BLUETOOTH_STATES = { PoweredOn: 'on', PoweredOff: 'off', Unauthorized: 'denied', Unsupported: 'unsupported' }

function createSubscribableValue (value) {
  const change = createEmitter()

  return {
    getValue: () => value,
    onChange: change.subscribe,
    setValue (nextValue) {
      if (isSameJson(nextValue, value)) return
      value = nextValue
      change.emit(value)
    }
  }
}

export function createRadioMonitor ({ getBleManager, wifiModule, permissions, clock, system, logger }) {
  const radioState = createSubscribableValue({ bluetooth: 'unknown', wifi: 'unknown' })
  const networkInfo = createSubscribableValue(null)
  let bluetoothState = 'unknown'
  let grants = null
  let hasRequestedPermissions = false
  let isPolling = false
  let firstBluetoothState = null

  function publishRadioState () {
    if (!grants) return
    const ungrantedState = hasRequestedPermissions ? 'denied' : 'unknown'
    const wifiState = networkInfo.getValue().isWifiOn ? 'on' : 'off'
    radioState.setValue({
      bluetooth: grants.bluetooth ? bluetoothState : ungrantedState,
      wifi: grants.wifi ? wifiState : ungrantedState
    })
  }

  async function refreshState () {
    try {
      const [bluetooth, wifi, network] = await Promise.all([
        permissions.isGranted('bluetooth'), permissions.isGranted('wifi'), wifiModule.getNetworkInfo()
      ])
      grants = { bluetooth, wifi }
      networkInfo.setValue(network)
      publishRadioState()
    } catch (error) {
      logger.warn('reading the radio state failed', error)
    }
  }

  /** Follows Wi-Fi alone, which shows no prompt. */
  function startPolling () {
    if (isPolling) return
    isPolling = true
    system.onForegroundChange(refreshState)
    scheduleInterval(clock, refreshState, POLL_INTERVAL_MS)
    refreshState()
  }

  function startMonitoring () {
    firstBluetoothState ??= new Promise((resolve) => {
      getBleManager().onStateChange((state) => {
        bluetoothState = BLUETOOTH_STATES[state] ?? 'unknown'
        if (bluetoothState !== 'unknown') resolve()
        publishRadioState()
      }, true)
      startPolling()
    })
  }

  return {
    startMonitoring,
    startPolling,
    refreshState,
    getRadioState: radioState.getValue,
    onRadioStateChange: radioState.onChange,
    getNetworkInfo: networkInfo.getValue,
    onNetworkChange: networkInfo.onChange,
    isBluetoothOn: () => radioState.getValue().bluetooth === 'on',

    async requestPermissions () {
      await permissions.requestPermissions()
      hasRequestedPermissions = true
      grants = null
      startMonitoring()
      // The state stays unknown until the user has answered iOS's prompt.
      await firstBluetoothState
      await refreshState()
      return radioState.getValue()
    }
  }
}
