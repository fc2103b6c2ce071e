// IPv4 subnet arithmetic on the `addresses` of a NetworkInfo.

const parseIpAddress = (ipAddress) => ipAddress.split('.').reduce((value, octet) => value * 256 + Number(octet), 0)

/** Whether `ipAddress` is another host on a subnet of `addresses`. An equal address is on a different network. */
export function isOnLink (addresses, ipAddress) {
  return addresses.some(({ ipAddress: localAddress, prefixLength }) => {
    const getPrefix = (address) => Math.floor(parseIpAddress(address) / 2 ** (32 - prefixLength))
    return localAddress !== ipAddress && getPrefix(localAddress) === getPrefix(ipAddress)
  })
}

/** Splits `addresses` into those in the subnet of `group`, which may be null, and the others. */
export function partitionAddresses (addresses, group) {
  const isInGroup = (address) => address.ipAddress === group.ownerAddress || isOnLink([address], group.ownerAddress)
  const groupAddresses = group ? addresses.filter(isInGroup) : []
  return { groupAddresses, otherAddresses: addresses.filter((address) => !groupAddresses.includes(address)) }
}

export function findReachableAddress ({ localAddresses, remoteAddresses }) {
  return remoteAddresses.find(({ ipAddress }) => isOnLink(localAddresses, ipAddress))?.ipAddress ?? null
}
