// How a sender divides its window. On phones every frame costs a native write and a native read, whatever its size.
// So a sender with a small window batches: it sends larger chunks, and asks for one acknowledgement for two of them.
// On a long path it does not batch acknowledgements, because the queue budget is too small a part of the window to keep
// the channel busy while one is deferred.

import { clampValue } from '#core/foundation/common/numbers.js'

export const MAX_CHUNK_BYTES = 62 * 1024
// The smallest chunk size. It is under MIN_WINDOW_BYTES, so every window admits two chunks and the channel does not
// idle during an acknowledgement. Smaller chunks would lose more goodput to their headers.
const MIN_CHUNK_BYTES = 5 * 1024
const CHUNKS_PER_WINDOW = 5
// In a window that is too small for CHUNKS_PER_WINDOW chunks of the preferred size, a chunk keeps that size up to this
// fraction of the window. Under 0.5, a third chunk can be sent while two are unacknowledged.
const MAX_CHUNK_FRACTION = 0.48
const ACKS_PER_WINDOW = 6

// `pacingGain` is the pacing rate in windows per round trip. Above 1, the window and not the pacer limits throughput.
// A batching sender has a gain of 1, because several senders' large chunks would queue ahead of a control message.
const UNBATCHED_MODE = { preferredChunkBytes: 8 * 1024, pacingGain: 1.4 }
const BATCHED_MODE = { preferredChunkBytes: 20 * 1024, pacingGain: 1 }

const MAX_BATCH_WINDOW_BYTES = 128 * 1024
// The smallest window in which a channel's only sender batches. In a smaller one it would idle before each
// acknowledgement.
const MIN_UNSHARED_BATCH_WINDOW_BYTES = 64 * 1024
// The maximum acknowledgement interval of a batching sender, as a fraction of the window.
const MAX_BATCH_ACK_FRACTION = 0.55

/** @returns {{ chunkBytes: number, ackIntervalBytes: number, pacingGain: number }} */
export function planChunks ({ windowBytes, isChannelShared, isLongPath }) {
  const isBatched =
    windowBytes < MAX_BATCH_WINDOW_BYTES && (isChannelShared || windowBytes >= MIN_UNSHARED_BATCH_WINDOW_BYTES)
  const { preferredChunkBytes, pacingGain } = isBatched ? BATCHED_MODE : UNBATCHED_MODE
  const minChunkBytes = clampValue(MAX_CHUNK_FRACTION * windowBytes, MIN_CHUNK_BYTES, preferredChunkBytes)
  const chunkBytes = Math.floor(clampValue(windowBytes / CHUNKS_PER_WINDOW, minChunkBytes, MAX_CHUNK_BYTES))
  const minAckIntervalBytes = windowBytes / ACKS_PER_WINDOW
  const ackIntervalBytes = isBatched && !isLongPath
    ? clampValue(1.5 * chunkBytes, minAckIntervalBytes, MAX_BATCH_ACK_FRACTION * windowBytes)
    : minAckIntervalBytes
  return { chunkBytes, ackIntervalBytes, pacingGain }
}
