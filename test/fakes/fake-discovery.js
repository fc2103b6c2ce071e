// The Discovery of test/support/tcp-link.js for listeners on loopback in this process. It sends no packet.

import { scheduleInterval } from '#core/foundation/common/timers.js'

export const LOOPBACK_HOST = '127.0.0.1'

const REPORT_INTERVAL_MS = 20

export function createFakeDiscovery ({ clock }) {
  const publications = new Set()

  /** Returns one device's Discovery, which does not report that device itself. */
  function addDevice () {
    const discovery = {
      publish ({ port, advertisement }) {
        const publication = { discovery, address: `${LOOPBACK_HOST}:${port}`, advertisement }
        publications.add(publication)
        return {
          update (nextAdvertisement) { publication.advertisement = nextAdvertisement },
          stop () { publications.delete(publication) }
        }
      },

      discover: ({ onPeer }) => ({
        stop: scheduleInterval(clock, () => {
          for (const { discovery: publisher, ...peer } of publications) if (publisher !== discovery) onPeer(peer)
        }, REPORT_INTERVAL_MS)
      })
    }
    return discovery
  }

  return { addDevice }
}
