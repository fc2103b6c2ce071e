// When each take really started and stopped, and what its host accepted in between. It reads what the host's screen
// showed at that instant, and never a stored record.

import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectCameras, selectSwitches, selectTakeState } from '#core/shoot/session/session-selectors.js'

const START_DELAY_US = 500_000
// A member's Cut reaches its host within the deadline of its command, or never.
const MAX_STOP_DELAY_US = 3e6

const subtractSwitches = (left, right) =>
  left.filter(({ atFrame, slot }) => !right.some((other) => other.atFrame === atFrame && other.slot === slot))

export function createTrueTakes ({ time, findPhone }) {
  const takesById = new Map()
  const stopRequestsUsByHost = new Map()
  const findCurrentTake = (host) => takesById.get(host.select(selectTakeState)?.header.id)
  const readInstant = (host) => ({ atUs: time.getTrueUs(), bootId: host.services.clock.getBootId() })
  const findSlotPhone = (cameras, slot) => findPhone(cameras.find((camera) => camera.slot === slot).deviceId)

  const createTake = (host, { id, number, fps, hostRole, cameras, initialSlot }) => ({
    id,
    number,
    host,
    label: `take ${number} of ${host.name}`,
    isSolo: hostRole === 'camera',
    frameUs: 1e6 / fps / host.rate,
    startRequestUs: time.getTrueUs(),
    startUs: time.getTrueUs() + START_DELAY_US,
    bootId: host.services.clock.getBootId(),
    openingPhone: findSlotPhone(cameras, initialSlot),
    switches: [],
    markers: new Map(),
    /** A host that loses its Cut can resume the take and stop it again. */
    stops: [],
    isInVault: false,
    isDeleted: false,
    /** The host's app ended while it could store nothing, so events that no member had received are gone. */
    mayLackEvents: false
  })

  function recordTakeState (host, state, previousState) {
    if (state?.header.hostDeviceId !== host.id) return
    const { header, stopUs, markers } = state
    if (!takesById.has(header.id)) takesById.set(header.id, createTake(host, header))
    const take = takesById.get(header.id)
    const hasStopped = stopUs !== null && previousState?.header.id === header.id && previousState.stopUs === null
    const isRequested = time.getTrueUs() - stopRequestsUsByHost.get(host) < MAX_STOP_DELAY_US
    if (hasStopped && isRequested) take.stops.push(readInstant(host))
    if (stopUs === null && host.conditions.isVaultOn) take.isInVault = true
    for (const marker of markers) {
      if (!take.markers.has(marker.id)) take.markers.set(marker.id, { marker, ...readInstant(host) })
    }
    take.changedAtUs = time.getTrueUs()
  }

  return {
    takesById,
    findCurrentTake,
    recordStopRequest: (host) => stopRequestsUsByHost.set(host, time.getTrueUs()),

    handleLaunch (phone) {
      subscribeToSelector(phone.runtime.store, selectTakeState, (...states) => recordTakeState(phone, ...states))
    },

    /** Runs a tap or an Undo. Only the switches that such an action adds or removes change what is expected. */
    recordSwitches (host, runAction) {
      const previousSwitches = host.select(selectSwitches)
      runAction()
      const [switches, take] = [host.select(selectSwitches), findCurrentTake(host)]
      if (subtractSwitches(previousSwitches, switches).length > 0) take.switches.pop()
      for (const entry of subtractSwitches(switches, previousSwitches)) {
        const phone = findSlotPhone(host.select(selectCameras), entry.slot)
        take.switches.push({ entry, phone, ...readInstant(host) })
      }
    }
  }
}
