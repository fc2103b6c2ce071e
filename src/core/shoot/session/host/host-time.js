// The host's session time, which it serves to its members: its local time minus the origin of the current boot. After
// a reboot that origin is the wall clock's estimate, until clock-correction.js replaces it.

import { isHostRole } from '#core/foundation/common/roles.js'
import { createAnchoredClock } from '#core/shoot/session/anchored-clock.js'

/** `anchor` is that of an earlier run, or null to start the session at time 0. */
export function createHostTime ({ clock, clockSync, session, anchor }) {
  const anchoredClock = createAnchoredClock({ clock, anchor })
  const { convertToSessionUs, convertToLocalUs } = anchoredClock
  let boots = anchor?.boots ?? []

  const findCurrentBoot = () => boots.find(({ bootId }) => bootId === clock.getBootId())

  function getCurrentBoot () {
    if (!findCurrentBoot()) {
      const errorUs = boots.length === 0 ? 0 : null
      boots = [...boots, { bootId: clock.getBootId(), originUs: convertToLocalUs(0), errorUs }]
    }
    return findCurrentBoot()
  }

  function listBoots () {
    getCurrentBoot()
    return boots
  }

  if (!anchor) anchoredClock.setAnchor(() => 0, 0)
  if (isHostRole(session.role)) clockSync.startServer({ convertToSessionUs })

  return {
    convertToSessionUs,
    convertToLocalUs,
    getSkewPpm: anchoredClock.getSkewPpm,
    refreshAnchor: () => ({ ...anchoredClock.refreshAnchor(), boots: listBoots() }),
    getNowUs: () => convertToSessionUs(clock.getMonotonicUs()),
    isSynced: () => true,

    /** The host's boots since the last Roll, each with the local time of session time 0. */
    listBoots,
    setBoots (nextBoots) {
      boots = nextBoots
      const { originUs } = getCurrentBoot()
      anchoredClock.setAnchor((localUs) => localUs - originUs, 0)
    },

    /** Sets the current boot's `errorUs` to 0, so that later clock evidence no longer corrects its origin. */
    finishRecovery () { boots = [{ ...getCurrentBoot(), errorUs: 0 }] },
    dispose: clockSync.stop
  }
}
