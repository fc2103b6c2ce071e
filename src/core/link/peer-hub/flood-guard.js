// A token bucket that limits how much parsing one connection can cause.

import { createViolationError } from './frame-codec.js'

const TOKENS_PER_SECOND = 1000
const MAX_TOKEN_COUNT = 4000
const ENVELOPE_BYTES_PER_TOKEN = 1024

export function createFloodGuard () {
  let tokenCount = MAX_TOKEN_COUNT
  let refilledAtUs = -Infinity

  return {
    /** Call before parsing a frame. Throws `link/protocol-violation` while the bucket is empty. */
    assertCapacity (nowUs) {
      const refillCount = Math.max(0, nowUs - refilledAtUs) / 1e6 * TOKENS_PER_SECOND
      refilledAtUs = nowUs
      tokenCount = Math.min(MAX_TOKEN_COUNT, tokenCount + refillCount)
      if (tokenCount < 0) throw createViolationError(`peer exceeds ${TOKENS_PER_SECOND} frames per second`)
    },

    chargeFrame ({ envelopeByteCount }) { tokenCount -= 1 + envelopeByteCount / ENVELOPE_BYTES_PER_TOKEN }
  }
}
