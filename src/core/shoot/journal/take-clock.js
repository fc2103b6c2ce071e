// A take's time across reboots of its host. The first `clock` event of a boot says that the events after it are dated
// on that boot, from that origin. A later one replaces the origin, which moves every event of that boot.

import { listImprovedBoots } from '#core/device/clock-evidence/host-clock.js'

/** A header of format version 1 names no boot. */
export const listHeaderBoots = ({ boot }) => boot ? [{ bootId: boot.bootId, originUs: boot.originUs, errorUs: 0 }] : []

/** Returns the `hostClock` of a TakeState or of `{ header }`, or undefined if it names no boot. */
export const getHostClock = ({ header, boots = listHeaderBoots(header) }) =>
  boots.length > 0 ? { deviceId: header.hostDeviceId, sessionUs: header.startUs, boots } : undefined

/** Returns a `clock` event for each boot of a TakeState whose origin `evidence` improves. */
export const listClockCorrections = (evidence, { header, boots }) =>
  listImprovedBoots(evidence, { deviceId: header.hostDeviceId, boots }).map((boot) => ({ type: 'clock', boot }))

/** Returns the time to add to each of `events`: its boot's origin when it was written, minus the latest origin. */
export function listEventCorrectionsUs (events) {
  const originsUsByBootId = new Map()
  let currentBootId = null
  const datings = events.map(({ type, boot }) => {
    if (type === 'clock') {
      if (!originsUsByBootId.has(boot.bootId)) currentBootId = boot.bootId
      originsUsByBootId.set(boot.bootId, boot.originUs)
    }
    return { bootId: currentBootId, originUs: originsUsByBootId.get(currentBootId) }
  })
  return datings.map(({ bootId, originUs }) => bootId === null ? 0 : originUs - originsUsByBootId.get(bootId))
}
