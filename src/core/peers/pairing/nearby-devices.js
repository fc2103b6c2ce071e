// The list of devices in range: one row for each device id, in order of first sight, until its reports stop.

import { isSameJson } from '#core/foundation/common/json.js'
import { discoverDevices } from '#core/peers/membership/discover-devices.js'

// How long a device stays listed after its last discovery report: three report intervals.
const EXPIRY_TIMEOUT_MS = 6000
const MAX_DEVICE_COUNT = 32

/** Calls `onChange(devices)` only when the list differs. Returns the function that stops discovery. */
export function subscribeNearbyDevices ({ link, clock, protocol, onChange, onError }) {
  const entries = new Map()
  const reportDevices = () => onChange(Array.from(entries.values(), ({ device }) => device))

  function handleDevice (device) {
    const entry = entries.get(device.deviceId)
    if (!entry && entries.size === MAX_DEVICE_COUNT) return
    entry?.cancelExpiry()
    const cancelExpiry = clock.scheduleTimeout(() => {
      entries.delete(device.deviceId)
      reportDevices()
    }, EXPIRY_TIMEOUT_MS)
    entries.set(device.deviceId, { device, cancelExpiry })
    if (!isSameJson(device, entry?.device)) reportDevices()
  }

  const discovery = discoverDevices({ link, protocol, onDevice: handleDevice, onError })

  return () => {
    discovery.stop()
    entries.forEach(({ cancelExpiry }) => cancelExpiry())
  }
}
