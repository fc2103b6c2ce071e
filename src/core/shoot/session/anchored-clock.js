// Session time extrapolated from one known instant, which may come from an earlier run of the app. That is exact
// across a restart or a sleep. Across a reboot it is only the wall clock's estimate.

import { HOST_CLOCK_SCHEMA } from '#core/device/clock-evidence/placement-schemas.js'
import { defineObject, NUMBER_SCHEMA, UUID_SCHEMA } from '#core/foundation/common/schema.js'
import { measureElapsedUs, readInstant } from '#core/foundation/services/clock.js'

/** Only a host's anchor has `boots`, and one of format version 1 has no `bootId`. */
export const TIME_ANCHOR_SCHEMA = defineObject(
  { localUs: NUMBER_SCHEMA, wallTimeMs: NUMBER_SCHEMA, sessionUs: NUMBER_SCHEMA, skewPpm: NUMBER_SCHEMA },
  { bootId: UUID_SCHEMA, boots: HOST_CLOCK_SCHEMA.entries.boots }
)

/** `anchor` is null while session time is unknown. */
export function createAnchoredClock ({ clock, anchor }) {
  const getRate = () => 1 + anchor.skewPpm / 1e6

  function setAnchor (getSessionUs, skewPpm) {
    const instant = readInstant(clock)
    anchor = { ...instant, sessionUs: Math.round(getSessionUs(instant.localUs)), skewPpm }
  }

  function getCurrentBootAnchor () {
    if (anchor.bootId !== clock.getBootId()) {
      setAnchor(() => anchor.sessionUs + measureElapsedUs(clock, anchor), anchor.skewPpm)
    }
    return anchor
  }

  function convertToSessionUs (instantUs) {
    const { localUs, sessionUs } = getCurrentBootAnchor()
    return Math.round(sessionUs + (instantUs - localUs) * getRate())
  }

  function convertToLocalUs (instantUs) {
    const { localUs, sessionUs } = getCurrentBootAnchor()
    return Math.round(localUs + (instantUs - sessionUs) / getRate())
  }

  return {
    setAnchor,
    convertToSessionUs,
    convertToLocalUs,
    getSkewPpm: () => anchor.skewPpm,

    /** Returns an anchor at the present instant, or null while session time is unknown. */
    refreshAnchor () {
      if (anchor) setAnchor(convertToSessionUs, anchor.skewPpm)
      return anchor
    }
  }
}
