// The phones and connections as the page shows them.

import { SOURCE_ROLE } from '#core/library/desktop-access/desktop-protocol.js'

const CABLE_TRANSPORTS = ['usbmuxd', 'adb']

/** Paired phones, then the unpaired ones that answer. */
export function summarizePhones ({ records, endpoints, hub, catalogs }) {
  const foundDevices = new Map(endpoints.filter(({ device }) => device).map(({ device }) => [device.deviceId, device]))
  const deviceIds = new Set([...records.map(({ id }) => id), ...foundDevices.keys()])

  return Array.from(deviceIds, (deviceId) => {
    const record = records.find(({ id }) => id === deviceId)
    const device = foundDevices.get(deviceId)
    return {
      deviceId,
      name: (device ?? record).name,
      isKnown: record !== undefined,
      isPaired: record?.trusted ?? false,
      isFound: device?.role === SOURCE_ROLE,
      transport: hub.getPeer(deviceId)?.transport ?? null,
      problem: catalogs.getProblem(deviceId)
    }
  })
}

function findEndpointCode ({ transport, isUnauthorized, device, error }) {
  if (isUnauthorized) return 'phone/adb-unauthorized'
  if (error?.code === 'pairing/version-mismatch') return error.params.isPeerNewer ? 'phone/newer' : 'phone/older'
  return !device && error && CABLE_TRANSPORTS.includes(transport.name) ? 'phone/cable-no-answer' : null
}

export const summarizeEndpoints = (endpoints) => ({
  endpointCodes: [...new Set(endpoints.map(findEndpointCode))].filter(Boolean),
  typedAddresses: endpoints.filter(({ transport }) => transport.name === 'typed')
    .map(({ address, device }) => ({ address, deviceName: device?.name ?? null }))
})
