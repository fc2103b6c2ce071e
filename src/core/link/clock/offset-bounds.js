// Bounds on the offset (host time minus local time). No message arrives before it is sent, so a ping gives an upper
// bound and its pong a lower bound, whatever delayed them. `skew` is the offset's slope.

export function createBounds ({ localSentUs, hostReceivedUs, hostSentUs, localReceivedUs }) {
  return {
    upper: { atUs: localSentUs, offsetUs: hostReceivedUs - localSentUs },
    lower: { atUs: localReceivedUs, offsetUs: hostSentUs - localReceivedUs }
  }
}

const computeGapUs = (above, below, skew) => above.offsetUs - below.offsetUs - skew * (above.atUs - below.atUs)

/** Keeps the fastest message of each direction. They need not belong to the same ping. */
export function intersectBounds (first, second, skew) {
  return {
    upper: computeGapUs(first.upper, second.upper, skew) < 0 ? first.upper : second.upper,
    lower: computeGapUs(first.lower, second.lower, skew) > 0 ? first.lower : second.lower
  }
}

/** Whether a round trip is negative, as when a clock stepped during it. Rounding can cause up to 1 µs of that. */
export const hasNegativeDelay = ({ delayUs }) => delayUs < -1

/** The offset at `atUs` is within `delayUs`, the mean one-way delay, of `offsetUs`. */
export function computeMidpoint ({ upper, lower }, skew) {
  return {
    atUs: (upper.atUs + lower.atUs) / 2,
    offsetUs: (upper.offsetUs + lower.offsetUs) / 2,
    delayUs: computeGapUs(upper, lower, skew) / 2
  }
}
