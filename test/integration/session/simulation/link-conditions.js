// The radio conditions of a simulated shoot.

const FAST_LINK = { transport: 'wifi', delayMs: 2, jitterMs: 2, lossRate: 0, bytesPerSecond: Infinity }

// A fake proxy has 6 KB for each second, so the slow link carries about three in real time.
export const LINK_PROFILES = {
  fast: FAST_LINK,
  slow: { ...FAST_LINK, delayMs: 40, jitterMs: 20, bytesPerSecond: 30_000 },
  lossy: { ...FAST_LINK, delayMs: 20, jitterMs: 20, lossRate: 0.1 },
  flapping: { ...FAST_LINK, delayMs: 10, jitterMs: 10 },
  bluetooth: { ...FAST_LINK, transport: 'ble', delayMs: 15, jitterMs: 30, bytesPerSecond: 20_000 }
}

export function createLinkConditions ({ rig: { time, network, devices }, random }) {
  let profile = 'fast'
  let cancelFlap = null

  function scheduleFlap () {
    cancelFlap = time.scheduleTimeout(() => {
      random.pickItem(devices)?.services.link.dropConnections()
      scheduleFlap()
    }, random.getNumber(100, 2000))
  }

  network.setConditions(FAST_LINK)
  return {
    /** False while messages or connections are lost at random. */
    isSteady: () => profile !== 'flapping' && profile !== 'lossy',

    setProfile (nextProfile) {
      if (LINK_PROFILES[nextProfile].transport !== LINK_PROFILES[profile].transport) {
        for (const device of devices) device.services.link.dropConnections()
      }
      profile = nextProfile
      network.setConditions(LINK_PROFILES[profile])
      cancelFlap?.()
      if (profile === 'flapping') scheduleFlap()
    }
  }
}
