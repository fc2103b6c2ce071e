// The `createGroup`, `joinGroup` and `leaveGroup` of `link.wifi`. They run one at a time, and each first leaves the
// previous group: Android refuses a second group, and iOS ignores a configuration that it already has.

import { rejectOnAbort } from '#core/foundation/common/abort.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { isAppGroupSsid } from '#core/peers/route/group-credentials.js'
import { convertToLinkError, createTimeoutError } from '#platform/link/link-error.js'

const FORMATION_TIMEOUT_MS = 30_000
const REMOVAL_TIMEOUT_MS = 5000
const POLL_INTERVAL_MS = 250

/** `groupModule` is null on iOS. */
export function createWifiGroups ({ wifiModule, groupModule, radioMonitor, clock, logger }) {
  const queue = createSerialQueue()

  // Android refuses to create or join a group until the removal has finished. After the timeout, that call reports it.
  async function removeGroup () {
    await groupModule.removeGroup()
    for (let elapsedMs = 0; elapsedMs < REMOVAL_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      if (!await groupModule.getGroupSsid()) return
      await waitForDelay(clock, POLL_INTERVAL_MS)
    }
  }

  async function leaveCurrentGroup () {
    await Promise.all([wifiModule.leaveNetwork(), groupModule && removeGroup()])
    await radioMonitor.refreshState()
  }

  // Screen casting also uses a Wi-Fi Direct group, so only a group with the app's SSID is removed.
  async function leaveAppGroup () {
    const ssid = await groupModule?.getGroupSsid()
    if (!ssid || isAppGroupSsid(ssid)) await leaveCurrentGroup()
  }

  function replaceGroup ({ errorCode, signal }, enterGroup) {
    return queue.enqueueTask(async () => {
      try {
        await rejectOnAbort(leaveCurrentGroup(), signal)
        const group = await rejectOnAbort(enterGroup(), signal)
        await radioMonitor.refreshState()
        return group
      } catch (error) {
        throw convertToLinkError(errorCode, error)
      }
    })
  }

  async function pollAddress (findAddress, signal) {
    for (let elapsedMs = 0; elapsedMs < FORMATION_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      await rejectOnAbort(waitForDelay(clock, POLL_INTERVAL_MS), signal)
      const ipAddress = await findAddress()
      if (ipAddress) return ipAddress
    }
    throw createTimeoutError('group formation', FORMATION_TIMEOUT_MS)
  }

  // No API returns the hotspot's address, so it is found by comparing the addresses before and after the start.
  async function startHotspot ({ signal }) {
    const listAddresses = async () => (await wifiModule.getNetworkInfo()).addresses.map(({ ipAddress }) => ipAddress)
    const previousAddresses = await listAddresses()
    const credentials = await groupModule.startHotspot()
    const findNewAddress = async () =>
      (await listAddresses()).find((ipAddress) => !previousAddresses.includes(ipAddress))
    return { ...credentials, ownerAddress: await pollAddress(findNewAddress, signal) }
  }

  async function createDirectGroup ({ mode, ssid, passphrase, signal }) {
    await groupModule.createGroup(ssid, passphrase, mode === 'direct-5')
    return { ssid, passphrase, ownerAddress: await pollAddress(groupModule.getGroupOwnerAddress, signal) }
  }

  // A Wi-Fi Direct client needs no prompt, so Android tries that before it joins as a station.
  async function joinGroup ({ ssid, passphrase, isRecording, signal }) {
    if (groupModule && isAppGroupSsid(ssid)) {
      try {
        await groupModule.joinGroup(ssid, passphrase)
        await pollAddress(groupModule.getGroupOwnerAddress, signal)
        return
      } catch (error) {
        if (signal.aborted) throw error
        logger.warn(`joining ${ssid} as a Wi-Fi Direct client failed`, error)
        await rejectOnAbort(removeGroup(), signal)
      }
    }
    if (groupModule && isRecording()) throw new Error('the station prompt would pause the activity during a recording')
    await wifiModule.joinNetwork(ssid, passphrase)
  }

  return {
    createGroup (options) {
      const createGroup = options.mode === 'hotspot' ? startHotspot : createDirectGroup
      return replaceGroup({ errorCode: 'link/group-failed', signal: options.signal }, () => createGroup(options))
    },
    joinGroup: (options) =>
      replaceGroup({ errorCode: 'link/join-failed', signal: options.signal }, () => joinGroup(options)),
    leaveGroup () {
      queue.enqueueTask(leaveAppGroup).catch((error) => logger.warn('leaving the Wi-Fi group failed', error))
    }
  }
}
