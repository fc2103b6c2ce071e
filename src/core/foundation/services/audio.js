/**
 * The `audio` service: sound output through the Web Audio API. It is stereo, and has no ChannelMergerNode.
 *
 * @typedef {object} Audio
 * @property {() => Promise<{ context: AudioContext, release: () => void }>} acquireContext The app's one context,
 *   running at OUTPUT_SAMPLE_RATE_HZ until every holder has called `release` once. A holder disconnects its own nodes
 *   and never closes or suspends the context. It never disturbs a running microphone. Rejects with `audio/unavailable`.
 * @property {(listener: () => void) => () => void} onInterruption A call or another app took the output, or the
 *   headphones were unplugged.
 */

export const OUTPUT_SAMPLE_RATE_HZ = 48_000
export const OUTPUT_CHANNEL_COUNT = 2
