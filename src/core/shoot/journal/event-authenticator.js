// Lets a host recognise its own events in a member's copy. It adds a `mac` to each event that it sends, under a key
// that never leaves it. The MAC covers the event's take, segment, index and every field, known to this release or not.

import { encodeUtf8 } from '#core/foundation/common/bytes.js'
import { stringifyCanonically } from '#core/foundation/common/json.js'

const KEY_LABEL = 'journal/1 event key'
const MAC_BYTES = 16

/** @param {(label: string) => Uint8Array} options.deriveKey Gives the same key in every run of the app. */
export function createEventAuthenticator ({ crypto, deriveKey }) {
  let key = null

  function computeMac (value) {
    key ??= deriveKey(KEY_LABEL)
    const data = encodeUtf8(stringifyCanonically(value))
    return crypto.encodeBase64(crypto.computeHmac({ key, data }).slice(0, MAC_BYTES))
  }

  const computeEventMac = (takeId, { segmentId, startIndex }, event, index) =>
    computeMac([takeId, segmentId, startIndex + index, event])

  // Comparing the MACs of two MACs reveals nothing about either through its duration.
  const isSameMac = (left, right) => computeMac(left) === computeMac(right)

  return {
    addMacs: (takeId, batch) => ({
      ...batch,
      events: batch.events.map((event, index) => ({ ...event, mac: computeEventMac(takeId, batch, event, index) }))
    }),

    /** Returns `batch` without MACs, up to the first event that has no valid one and fails `isExempt(event)`. */
    verifyMacs (takeId, batch, isExempt) {
      const events = []
      for (const { mac = null, ...event } of batch.events) {
        if (!isExempt(event) && !isSameMac(mac, computeEventMac(takeId, batch, event, events.length))) break
        events.push(event)
      }
      return { ...batch, events }
    }
  }
}
