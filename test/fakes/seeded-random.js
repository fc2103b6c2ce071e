// Reproducible randomness for simulations and benchmarks.

import alea from 'alea'

export function createSeededRandom (seed) {
  const getFraction = alea(seed)
  const getNumber = (minimum, maximum) => minimum + getFraction() * (maximum - minimum)
  const getInteger = (minimum, maximum) => Math.floor(getNumber(minimum, maximum + 1))

  return {
    getFraction,
    getNumber,
    /** Both bounds are inclusive. */
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    getBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => getInteger(0, 255)),
    pickItem: (items) => items[getInteger(0, items.length - 1)]
  }
}
