// How a sender divides its window. On phones every frame costs a native write and a native read, whatever its size.
// So a sender with a small window batches: it sends larger chunks, and asks for one acknowledgement for two of them.

import { clampValue } from '#core/foundation/common/numbers.js'

export const MAX_CHUNK_BYTES = 62 * 1024
const MIN_CHUNK_BYTES = 8 * 1024
const CHUNKS_PER_WINDOW = 5
const ACKS_PER_WINDOW = 6
// The pacing rate in windows per round trip. It is above 1, so that the window and not the pacer limits throughput.
const PACING_GAIN = 1.4

const BATCH_CHUNK_BYTES = 20 * 1024
const MAX_BATCH_WINDOW_BYTES = 128 * 1024
// The smallest window in which a channel's only sender batches. In a smaller one it would idle before each
// acknowledgement.
const MIN_UNSHARED_BATCH_WINDOW_BYTES = 64 * 1024
// A batched chunk's maximum fraction of the window. Under 0.5, a third chunk can be sent while two are unacknowledged.
const MAX_BATCH_CHUNK_FRACTION = 0.48
const MAX_BATCH_ACK_FRACTION = 0.55
// PACING_GAIN for batched chunks. With a higher value, several senders' chunks would queue ahead of a control message.
const BATCH_PACING_GAIN = 1

/** @returns {{ chunkBytes: number, ackIntervalBytes: number, pacingGain: number }} */
export function planChunks ({ windowBytes, isChannelShared }) {
  const isBatched =
    windowBytes < MAX_BATCH_WINDOW_BYTES && (isChannelShared || windowBytes >= MIN_UNSHARED_BATCH_WINDOW_BYTES)
  const batchBytes = isBatched ? Math.min(BATCH_CHUNK_BYTES, MAX_BATCH_CHUNK_FRACTION * windowBytes) : 0
  const chunkBytes =
    Math.floor(clampValue(windowBytes / CHUNKS_PER_WINDOW, Math.max(MIN_CHUNK_BYTES, batchBytes), MAX_CHUNK_BYTES))
  const ackIntervalBytes = windowBytes / ACKS_PER_WINDOW
  if (!isBatched) return { chunkBytes, ackIntervalBytes, pacingGain: PACING_GAIN }
  return {
    chunkBytes,
    ackIntervalBytes: clampValue(1.5 * chunkBytes, ackIntervalBytes, MAX_BATCH_ACK_FRACTION * windowBytes),
    pacingGain: BATCH_PACING_GAIN
  }
}
