import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createFragmenter, createReassembler } from '#core/link/transport/ble-fragmentation.js'

const PACKETS = fc.array(fc.uint8Array({ minLength: 1, maxLength: 600, size: 'max' }), { minLength: 1 })

function reassemblePackets (fragments, maxPacketBytes = 600) {
  return fragments.map(createReassembler({ maxPacketBytes }).addFragment).filter(Boolean)
}

test('fragments fill the MTU, up to 512 bytes', () => {
  const getFragmentBytes = (mtu) => createFragmenter().splitPacket(new Uint8Array(2000), mtu)[0].length
  assert.deepEqual([23, 185, 517].map(getFragmentBytes), [20, 182, 512])
})

test('packets survive any MTU', () => {
  fc.assert(fc.property(PACKETS, fc.integer({ min: 23, max: 517 }), (packets, mtu) => {
    const { splitPacket } = createFragmenter()
    assert.deepEqual(reassemblePackets(packets.flatMap((packet) => splitPacket(packet, mtu))), packets)
  }), { seed: 1 })
})

test('a lost fragment loses only its own packet', () => {
  fc.assert(fc.property(PACKETS, fc.nat(), fc.nat(), (packets, packetChoice, fragmentChoice) => {
    const { splitPacket } = createFragmenter()
    const fragmentLists = packets.map((packet) => splitPacket(packet, 23))
    const lostIndex = packetChoice % packets.length
    fragmentLists[lostIndex].splice(fragmentChoice % fragmentLists[lostIndex].length, 1)
    assert.deepEqual(reassemblePackets(fragmentLists.flat()), packets.toSpliced(lostIndex, 1))
  }), { seed: 1 })
})

test('a packet above maxPacketBytes is refused', () => {
  const fragments = createFragmenter().splitPacket(new Uint8Array(101), 23)
  assert.throws(() => reassemblePackets(fragments, 100), { code: 'link/message-too-large' })
})
