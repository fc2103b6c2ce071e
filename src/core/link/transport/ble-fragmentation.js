// Packets over BLE attribute values. Each fragment starts with one byte: a first flag, a last flag and a 6-bit
// sequence number. A lost fragment loses its own packet and never corrupts another.

import { concatBytes } from '#core/foundation/common/bytes.js'

import { createMessageSizeError } from './connection.js'

const ATT_HEADER_BYTES = 3
// The maximum length of a GATT value. Android 14 negotiates an MTU of 517, but rejects a value longer than this.
const MAX_ATTRIBUTE_BYTES = 512
const FIRST_FLAG = 0x80
const LAST_FLAG = 0x40
const SEQUENCE_MASK = 0x3f

export function createFragmenter () {
  let sequence = 0

  return {
    /** `packet` must not be empty. */
    splitPacket (packet, mtu) {
      const payloadBytes = Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES) - 1
      const fragments = []
      for (let offset = 0; offset < packet.length; offset += payloadBytes) {
        const flags = (offset === 0 ? FIRST_FLAG : 0) | (offset + payloadBytes >= packet.length ? LAST_FLAG : 0)
        fragments.push(concatBytes([flags | sequence], packet.subarray(offset, offset + payloadBytes)))
        sequence = (sequence + 1) & SEQUENCE_MASK
      }
      return fragments
    }
  }
}

export function createReassembler ({ maxPacketBytes }) {
  const buffer = new Uint8Array(maxPacketBytes)
  let filledBytes = 0
  let expectedSequence = null

  return {
    /** Returns the packet that `fragment` completes, or null. Throws `link/message-too-large`. */
    addFragment (fragment) {
      const header = fragment[0]
      const payload = fragment.subarray(1)
      const isContinuation = (header & SEQUENCE_MASK) === expectedSequence
      expectedSequence = null
      if (header & FIRST_FLAG) filledBytes = 0
      else if (!isContinuation) return null

      if (filledBytes + payload.length > maxPacketBytes) throw createMessageSizeError(filledBytes + payload.length)
      buffer.set(payload, filledBytes)
      filledBytes += payload.length
      if (header & LAST_FLAG) return buffer.slice(0, filledBytes)
      expectedSequence = (header + 1) & SEQUENCE_MASK
      return null
    }
  }
}
