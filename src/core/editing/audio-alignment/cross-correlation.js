// Cross-correlates two signals of any length in short blocks, so that no single FFT holds the thread for long.

import FFT from 'fft.js'

const BLOCK_LENGTH = 4096
const FFT_SIZE = 2 * BLOCK_LENGTH

function transformBlock (fft, values, blockIndex) {
  const input = new Float64Array(FFT_SIZE)
  const spectrum = new Float64Array(2 * FFT_SIZE)
  input.set(values.subarray(blockIndex * BLOCK_LENGTH, (blockIndex + 1) * BLOCK_LENGTH))
  fft.realTransform(spectrum, input)
  return spectrum
}

/** Adds `left` times the conjugate of `right` to the lower half of `sums`. */
function addCrossSpectrum (sums, left, right) {
  for (let index = 0; index <= FFT_SIZE; index += 2) {
    sums[index] += left[index] * right[index] + left[index + 1] * right[index + 1]
    sums[index + 1] += left[index + 1] * right[index] - left[index] * right[index + 1]
  }
}

/** Resolves to `{ correlations, firstLag }`: element n is for `values` starting at `firstLag + n` in `reference`. */
export async function crossCorrelate ({ reference, values, yieldThread }) {
  const fft = new FFT(FFT_SIZE)
  const [referenceBlockCount, blockCount] = [reference, values].map(({ length }) => Math.ceil(length / BLOCK_LENGTH))
  const spectra = []
  for (let blockIndex = blockCount - 1; blockIndex >= 0; blockIndex--) {
    await yieldThread()
    spectra.push(transformBlock(fft, values, blockIndex))
  }

  const correlations = new Float32Array((referenceBlockCount + blockCount) * BLOCK_LENGTH)
  const [sums, output] = [0, 1].map(() => new Float64Array(2 * FFT_SIZE))
  // Like `spectra`, these are the latest first. Blocks at the same index are equally far apart in every pair.
  let referenceSpectra = []
  for (let shift = 0; shift < referenceBlockCount + blockCount - 1; shift++) {
    const spectrum = shift < referenceBlockCount ? transformBlock(fft, reference, shift) : null
    referenceSpectra = [spectrum, ...referenceSpectra.slice(0, blockCount - 1)]
    sums.fill(0)
    for (const [index, referenceSpectrum] of referenceSpectra.entries()) {
      if (referenceSpectrum) addCrossSpectrum(sums, referenceSpectrum, spectra[index])
      await yieldThread()
    }
    fft.completeSpectrum(sums)
    fft.inverseTransform(output, sums)
    // The second half of a circular correlation holds its negative lags.
    for (let index = 0; index < FFT_SIZE; index++) {
      correlations[shift * BLOCK_LENGTH + index] += output[2 * ((index + BLOCK_LENGTH) % FFT_SIZE)]
    }
    await yieldThread()
  }
  return { correlations, firstLag: -blockCount * BLOCK_LENGTH }
}

/** Returns the `index` and `magnitude` of the value that is furthest from zero. */
export function findPeak (values) {
  let index = 0
  let magnitude = 0
  for (let position = 0, { length } = values; position < length; position++) {
    const value = values[position]
    if (value <= magnitude && -value <= magnitude) continue
    index = position
    magnitude = Math.abs(value)
  }
  return { index, magnitude }
}
