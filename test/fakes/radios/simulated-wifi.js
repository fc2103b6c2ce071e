// The TallycutWifi and TallycutWifiGroup modules.

import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

import { addNetwork, associateStation, isWifiReachable, leaveNetworks, listNetworks } from './simulated-network.js'

const GROUP_REMOVAL_DURATION_MS = 100

function findNetwork (medium, device, { ssid, passphrase }) {
  return [...medium.networks].find((network) => network.ssid === ssid && network.passphrase === passphrase &&
    isWifiReachable(device, network.owner) && (!network.is5Ghz || device.is5GhzSupported))
}

export function createSimulatedWifiModule ({ medium, app: { device } }) {
  let joinedSsid = null

  return {
    getNetworkInfo: async () => ({
      isWifiOn: device.isWifiOn,
      canCreateGroup: device.platform === 'android',
      hasPeerToPeer: device.platform === 'ios',
      is5GhzSupported: device.is5GhzSupported,
      addresses: listNetworks(medium, device)
        .map(({ addresses }) => ({ ipAddress: addresses.get(device), prefixLength: 24 }))
    }),

    // iOS resolves once the user has approved, before association and whether or not that succeeds.
    async joinNetwork (ssid, passphrase) {
      device.joinPromptCount++
      if (device.declinesJoinPrompt) throw new AppError('link/join-denied', `the user declined to join ${ssid}`)
      joinedSsid = ssid
      const association = waitForDelay(medium.time, medium.wifi.joinDurationMs).then(() => {
        const network = joinedSsid === ssid && findNetwork(medium, device, { ssid, passphrase })
        if (network) associateStation(medium, device, network)
        return network
      })
      if (device.platform === 'android' && !await association) throw new Error(`${ssid} is unavailable`)
    },

    async leaveNetwork () {
      leaveNetworks(medium, device, ({ ssid }) => ssid === joinedSsid)
      joinedSsid = null
    }
  }
}

export function createSimulatedGroupModule ({ medium, app: { device } }) {
  const { time, wifi } = medium

  function assertAvailable (operation) {
    const isBusy = device.directGroup?.addresses.has(device)
    const isRefused = isBusy || !device.isWifiOn || device.failingGroupOperations.includes(operation)
    if (isRefused) throw new Error(`${operation} failed`)
  }

  return {
    async createGroup (ssid, passphrase, is5Ghz) {
      assertAvailable(is5Ghz ? 'direct-5' : 'direct-2.4')
      const options = { owner: device, isIsolated: device.isolatesClients, ssid, passphrase, is5Ghz }
      device.cancelFormation = time.scheduleTimeout(() => {
        device.directGroup = addNetwork(medium, { subnet: '192.168.49', ...options })
      }, wifi.groupDurationMs)
    },

    async joinGroup (ssid, passphrase) {
      assertAvailable('join')
      device.cancelFormation = time.scheduleTimeout(() => {
        device.directGroup = findNetwork(medium, device, { ssid, passphrase })
        device.directGroup?.addStation(device)
      }, wifi.groupDurationMs)
    },

    async getGroupOwnerAddress () {
      const { addresses, owner } = device.directGroup ?? {}
      return addresses?.has(device) ? addresses.get(owner) : null
    },

    getGroupSsid: async () => device.directGroup?.addresses.has(device) ? device.directGroup.ssid : null,

    async startHotspot () {
      assertAvailable('hotspot')
      const credentials = { ssid: medium.createId('AndroidShare'), passphrase: medium.createId('passphrase') }
      addNetwork(medium, { subnet: '10.83.17', owner: device, isIsolated: device.isolatesClients, ...credentials })
      return credentials
    },

    // WifiP2pManager reports success when the removal of a group begins.
    async removeGroup () {
      const { directGroup } = device
      const leaveDirectGroup = () => leaveNetworks(medium, device, (network) => network === directGroup)
      device.cancelFormation?.()
      leaveNetworks(medium, device, (network) => network !== directGroup && network.owner === device)
      if (directGroup?.addresses.has(device)) time.scheduleTimeout(leaveDirectGroup, GROUP_REMOVAL_DURATION_MS)
    }
  }
}
