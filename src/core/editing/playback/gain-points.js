// Reads the `gainPoints` of a render plan's audio (services/transcoder.js).

import { findFloorIndex } from '#core/foundation/common/sorted-search.js'

/** The envelope's gain at an output sample. */
export function getEnvelopeGain (gainPoints, sample) {
  const index = findFloorIndex(gainPoints, 'sample', sample)
  const previous = gainPoints[index]
  const next = gainPoints[index + 1]
  if (!previous || !next) return (previous ?? next)?.gain ?? 1
  return previous.gain + (next.gain - previous.gain) * (sample - previous.sample) / (next.sample - previous.sample)
}

/** Returns the envelope of a range, with a point at each of its ends. */
export function sliceGainPoints (gainPoints, startSample, endSample) {
  const [firstPoint, lastPoint] =
    [startSample, endSample].map((sample) => ({ sample, gain: getEnvelopeGain(gainPoints, sample) }))
  const [startIndex, endIndex] =
    [startSample, endSample - 1].map((sample) => findFloorIndex(gainPoints, 'sample', sample) + 1)
  return [firstPoint, ...gainPoints.slice(startIndex, endIndex), lastPoint]
}
