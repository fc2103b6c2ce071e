// One side of a GATT link: fragments packets, writes one value at a time, and carries Connections as numbered
// channels. A channel opens without a round trip, and closes without a disconnect, which an iOS peripheral cannot do.

import { AppError } from '#core/foundation/common/app-error.js'
import { concatBytes } from '#core/foundation/common/bytes.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { createFragmenter, createReassembler } from '#core/link/transport/ble-fragmentation.js'
import { createConnection, MAX_MESSAGE_BYTES } from '#core/link/transport/connection.js'
import { convertToLinkError } from '#platform/link/link-error.js'

import { PACKET_TYPES } from './gatt-profile.js'

const PACKET_HEADER_BYTES = 2
const MAX_QUEUED_BYTES = 256 * 1024

/** `onPacket({ type, channelId, payload })` sees every packet, after the session has handled `data` and `close`. */
export function createGattSession ({ crypto, getMtu, writeValue, onPacket, onClose }) {
  const fragmenter = createFragmenter()
  const reassembler = createReassembler({ maxPacketBytes: PACKET_HEADER_BYTES + MAX_MESSAGE_BYTES })
  const writeQueue = createSerialQueue()
  const channels = new Map()
  let queuedBytes = 0
  let isClosed = false

  function closeSession (cause) {
    if (isClosed) return
    isClosed = true
    const error = cause.code?.startsWith('link/') ? cause : convertToLinkError('link/connection-lost', cause)
    onClose(error)
    for (const channel of [...channels.values()]) channel.closeConnection(error)
  }

  async function writePacket (packet) {
    for (const fragment of fragmenter.splitPacket(packet, getMtu())) {
      if (!isClosed) await writeValue(crypto.encodeBase64(fragment))
    }
    queuedBytes -= packet.length
  }

  function sendPacket ({ type, channelId = 0, payload = [] }) {
    if (isClosed) return
    const packet = concatBytes([type, channelId], payload)
    queuedBytes += packet.length
    if (queuedBytes <= MAX_QUEUED_BYTES) writeQueue.enqueueTask(() => writePacket(packet)).catch(closeSession)
    else closeSession(new AppError('link/queue-overflow', `queuedBytes ${queuedBytes} exceeds ${MAX_QUEUED_BYTES}`))
  }

  function discardChannel (channelId) {
    const channel = channels.get(channelId)
    channels.delete(channelId)
    channel?.closeConnection()
  }

  function openChannel (channelId) {
    discardChannel(channelId)
    const channel = createConnection({
      transport: 'ble',
      writeMessage: (payload) => sendPacket({ type: PACKET_TYPES.data, channelId, payload }),
      closeTransport () {
        if (channels.delete(channelId)) sendPacket({ type: PACKET_TYPES.close, channelId })
      }
    })
    channels.set(channelId, channel)
    return channel.connection
  }

  function reassemblePacket (value) {
    try {
      return reassembler.addFragment(crypto.decodeBase64(value))
    } catch (error) {
      closeSession(error)
      return null
    }
  }

  function receiveValue (value, receivedAtUs) {
    const packet = reassemblePacket(value)
    if (isClosed || !packet || packet.length < PACKET_HEADER_BYTES) return
    const [type, channelId] = packet
    const payload = packet.subarray(PACKET_HEADER_BYTES)
    if (type === PACKET_TYPES.close) discardChannel(channelId)
    if (type === PACKET_TYPES.data) {
      if (channels.has(channelId)) channels.get(channelId).deliverMessage(payload, receivedAtUs)
      else sendPacket({ type: PACKET_TYPES.close, channelId })
    }
    onPacket({ type, channelId, payload })
  }

  return {
    sendPacket,
    receiveValue,
    openChannel,
    closeSession,
    getChannelCount: () => channels.size,
    isIdle: () => channels.size === 0 && queuedBytes === 0
  }
}
