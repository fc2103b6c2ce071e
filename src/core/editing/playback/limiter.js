// A render plan's soft limiter (services/transcoder.js) as Web Audio nodes.

// The sum of a plan's tracks is at most this.
const MAX_INPUT_AMPLITUDE = 2
const CURVE_POINT_COUNT = 1025

function limitSample (sample, threshold, ceiling) {
  const excess = Math.abs(sample) - threshold
  const headroom = ceiling - threshold
  return excess > 0 ? Math.sign(sample) * (threshold + headroom * excess / (headroom + excess)) : sample
}

/** Returns the node that takes a plan's items to the context's destination, and a function that silences them. */
export function connectLimiter (context, { limiterThreshold, limiterCeiling = 1 }) {
  const inputNode = context.createGain()
  const shaperNode = context.createWaveShaper()
  // A curve covers inputs from -1 to 1.
  inputNode.gain.value = 1 / MAX_INPUT_AMPLITUDE
  shaperNode.curve = Float32Array.from({ length: CURVE_POINT_COUNT }, (_, index) =>
    limitSample(MAX_INPUT_AMPLITUDE * (2 * index / (CURVE_POINT_COUNT - 1) - 1), limiterThreshold, limiterCeiling))
  inputNode.connect(shaperNode)
  shaperNode.connect(context.destination)
  return { inputNode, disconnect: () => shaperNode.disconnect() }
}
