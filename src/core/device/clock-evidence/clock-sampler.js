// Reduces a member's pings to one sample for each window, from the fastest message of each direction. The first ping
// of a contact is a sample by itself and the windows then double, so even a brief contact leaves evidence.

import { computeMidpoint, createBounds, hasNegativeDelay, intersectBounds } from '#core/link/clock/offset-bounds.js'

import { MAX_CLOCK_TIME_US } from './placement-schemas.js'

const MIN_WINDOW_MS = 250
const MAX_WINDOW_MS = 16_000
// A contact is a run of pongs between the same two boots. It ends at an interval of this length between two pongs.
const CONTACT_TIMEOUT_US = 5e6
// The limit of each field of one ping's sample. It leaves a margin, so that a window's combined sample is a valid
// CLOCK_TIME_SCHEMA value too.
const MAX_SAMPLE_VALUE_US = MAX_CLOCK_TIME_US / 4

function convertBoundsToSample (bounds, skew) {
  const { atUs, offsetUs, delayUs } = computeMidpoint(bounds, skew)
  return { atUs: Math.round(atUs), offsetUs: Math.round(offsetUs), errorUs: Math.ceil(Math.abs(delayUs)) }
}

/** Calls `onSample({ bootId, host, sample })`. Returns the function that stops it. */
export function startClockSampler ({ clock, clockSync, onSample }) {
  /** `{ bootId, host, lastPongUs, windowMs }` */
  let contact = null
  /** `{ bounds, skew, cancelTimeout }` */
  let openWindow = null

  const emitSample = (sample) => onSample({ bootId: contact.bootId, host: contact.host, sample })

  function closeWindow () {
    if (!openWindow) return
    const { bounds, skew, cancelTimeout } = openWindow
    cancelTimeout()
    openWindow = null
    contact.windowMs = Math.min(2 * contact.windowMs, MAX_WINDOW_MS)
    emitSample(convertBoundsToSample(bounds, skew))
  }

  const unsubscribe = clockSync.onPong(({ hostDeviceId, hostBootId, ...times }) => {
    const bounds = createBounds(times)
    const sample = convertBoundsToSample(bounds, 0)
    if (hasNegativeDelay(computeMidpoint(bounds, 0))) return
    if (Object.values(sample).some((valueUs) => Math.abs(valueUs) > MAX_SAMPLE_VALUE_US)) return

    const isSameContact = contact?.bootId === clock.getBootId() && contact.host.deviceId === hostDeviceId &&
      contact.host.bootId === hostBootId && times.localReceivedUs - contact.lastPongUs < CONTACT_TIMEOUT_US
    if (isSameContact) {
      openWindow ??= { bounds, cancelTimeout: clock.scheduleTimeout(closeWindow, contact.windowMs) }
      openWindow.skew = clockSync.getStatus().skewPpm / 1e6
      openWindow.bounds = intersectBounds(openWindow.bounds, bounds, openWindow.skew)
    } else {
      closeWindow()
      const host = { deviceId: hostDeviceId, bootId: hostBootId }
      contact = { bootId: clock.getBootId(), host, windowMs: MIN_WINDOW_MS }
      emitSample(sample)
    }
    contact.lastPongUs = times.localReceivedUs
  })

  return () => {
    unsubscribe()
    openWindow?.cancelTimeout()
  }
}
