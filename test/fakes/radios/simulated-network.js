// One IPv4 Wi-Fi network: a router's, a Wi-Fi Direct group or a hotspot.

export const isWifiReachable = (...devices) => devices.every((device) => device.isInRange && device.isWifiOn)

/** `subnet` is the first three octets. With `isIsolated`, stations reach only the `owner`. */
export function addNetwork (medium, { subnet, owner = null, isIsolated = false, ...properties }) {
  const addresses = new Map(owner ? [[owner, `${subnet}.1`]] : [])
  let lastOctet = 1

  const network = {
    ...properties,
    owner,
    addresses,
    addStation (device) { addresses.set(device, `${subnet}.${++lastOctet}`) },
    canForward: (...devices) => !isIsolated || devices.includes(owner)
  }
  medium.networks.add(network)
  return network
}

export const listNetworks = (medium, device) => [...medium.networks].filter(({ addresses }) => addresses.has(device))

/** Takes `device` off its networks that match `predicate`. A network ends when its owner leaves. */
export function leaveNetworks (medium, device, predicate = () => true) {
  for (const network of listNetworks(medium, device).filter(predicate)) {
    network.addresses.delete(device)
    if (network.owner !== device) continue
    network.addresses.clear()
    medium.networks.delete(network)
  }
}

/** A device is a station of one network at a time. Android's Wi-Fi Direct interface is separate. */
export function associateStation (medium, device, network) {
  leaveNetworks(medium, device, (other) => other !== device.directGroup)
  network.addStation(device)
}
