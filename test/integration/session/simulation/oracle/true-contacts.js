// Which boots exchanged clock samples, and the uncertainty of those samples.

// With fewer pings, every one may have been delayed in one direction, which no phone can detect.
const MIN_PRECISE_PING_COUNT = 16
// A slower ping has waited in a queue on every simulated link, and nothing shows in which direction.
const MAX_PRECISE_ROUND_TRIP_US = 250_000

const getPreciseStartUs = ({ firstPreciseAtUs, atUs }) => firstPreciseAtUs ?? atUs

export function createTrueContacts ({ time, findPhone }) {
  const contacts = []

  function getUncertaintyUs ({ roundTripsUs }) {
    const preciseCount = roundTripsUs.filter((roundTripUs) => roundTripUs < MAX_PRECISE_ROUND_TRIP_US).length
    if (preciseCount >= MIN_PRECISE_PING_COUNT) return 0
    return roundTripsUs.toSorted((left, right) => left - right)[roundTripsUs.length >> 1] / 2
  }

  /**
   * The drift between `instantUs` and the first precise ping of `bootId`. It is unknown to the phones, unless they have
   * exchanged precise pings for long enough to measure their skew.
   */
  function getUnknownDriftUs (bootId, instantUs) {
    const first = contacts.find(({ bootIds }) => bootIds.includes(bootId))
    if (!first || getPreciseStartUs(first) <= instantUs) return 0
    const skewErrors = contacts.filter(({ phones }) => phones.every((phone) => first.phones.includes(phone)))
      .map((contact) => Math.min(...contact.roundTripsUs) / (contact.lastAtUs - getPreciseStartUs(contact)))
    const trueSkew = Math.abs(first.phones[0].rate - first.phones[1].rate)
    return (getPreciseStartUs(first) - instantUs) * Math.min(trueSkew, ...skewErrors)
  }

  return {
    recordPong (phone, { peer, body: { hostBootId, localSentUs }, receivedAtUs }) {
      const key = `${phone.name} ${phone.launchCount} ${hostBootId}`
      if (!contacts.some((contact) => contact.key === key)) {
        const bootIds = [phone.services.clock.getBootId(), hostBootId]
        const phones = [phone, findPhone(peer.deviceId)]
        contacts.push({ key, phone, phones, bootIds, atUs: time.getTrueUs(), roundTripsUs: [], isStored: true })
      }
      const contact = contacts.find((other) => other.key === key)
      contact.lastAtUs = time.getTrueUs()
      contact.roundTripsUs.push(receivedAtUs - localSentUs)
      if (contact.roundTripsUs.at(-1) < MAX_PRECISE_ROUND_TRIP_US) contact.firstPreciseAtUs ??= contact.lastAtUs
    },

    discardContacts (phone, sinceUs) {
      for (const contact of contacts) if (contact.phone === phone && contact.atUs >= sinceUs) contact.isStored = false
    },

    /** Relates every boot to `rootBootId`, by the chains of samples that `phones` have stored. */
    linkBoots (rootBootId, phones) {
      const uncertaintiesUs = new Map()
      const storedContacts = contacts.filter(({ phone, isStored }) => isStored && phones.includes(phone))

      function visitBoot (bootId, uncertaintyUs) {
        if (uncertaintiesUs.get(bootId) <= uncertaintyUs) return
        uncertaintiesUs.set(bootId, uncertaintyUs)
        for (const contact of storedContacts.filter(({ bootIds }) => bootIds.includes(bootId))) {
          for (const otherId of contact.bootIds) visitBoot(otherId, uncertaintyUs + getUncertaintyUs(contact))
        }
      }

      visitBoot(rootBootId, 0)
      // The app may have stored a sample just before it was killed, and so have a chain of its own.
      const maxUncertaintyUs = contacts.reduce((sum, contact) => sum + getUncertaintyUs(contact), 0)
      return {
        hasSample: ({ bootId }) => uncertaintiesUs.has(bootId),
        /** Takes an event, with `atUs`, or footage, with `startUs`. */
        getUncertaintyUs: ({ bootId, atUs, startUs }) => (uncertaintiesUs.get(bootId) ?? maxUncertaintyUs) +
          (bootId === rootBootId ? 0 : getUnknownDriftUs(bootId, atUs ?? startUs))
      }
    }
  }
}
