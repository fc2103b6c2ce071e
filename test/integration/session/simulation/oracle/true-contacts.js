// Which boots exchanged clock samples, and the uncertainty of those samples.

// With fewer pings, every one may have been delayed in one direction, which no phone can detect.
const MIN_PRECISE_PING_COUNT = 16
// A slower ping has waited in a queue on every simulated link, and nothing shows in which direction.
const MAX_PRECISE_ROUND_TRIP_US = 250_000

export function createTrueContacts ({ time }) {
  const contacts = []

  function getUncertaintyUs ({ roundTripsUs }) {
    const preciseCount = roundTripsUs.filter((roundTripUs) => roundTripUs < MAX_PRECISE_ROUND_TRIP_US).length
    if (preciseCount >= MIN_PRECISE_PING_COUNT) return 0
    return roundTripsUs.toSorted((left, right) => left - right)[roundTripsUs.length >> 1] / 2
  }

  return {
    recordPong (phone, { body: { hostBootId, localSentUs }, receivedAtUs }) {
      const key = `${phone.name} ${phone.launchCount} ${hostBootId}`
      if (!contacts.some((contact) => contact.key === key)) {
        const bootIds = [phone.services.clock.getBootId(), hostBootId]
        contacts.push({ key, phone, bootIds, atUs: time.getTrueUs(), roundTripsUs: [], isStored: true })
      }
      contacts.find((contact) => contact.key === key).roundTripsUs.push(receivedAtUs - localSentUs)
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
        getUncertaintyUs: ({ bootId }) => uncertaintiesUs.get(bootId) ?? maxUncertaintyUs
      }
    }
  }
}
