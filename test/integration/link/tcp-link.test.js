import assert from 'node:assert/strict'
import { once } from 'node:events'
import { connect } from 'node:net'
import { test } from 'node:test'

import { createRealTime } from '#bench/support/real-time.js'
import { createTcpLink } from '#test/support/tcp-link.js'
import { LOOPBACK_HOST, createFakeDiscovery } from '#test/fakes/fake-discovery.js'
import { testLinkContract } from '#test/support/link-contract.js'

function createLinks (context) {
  const time = createRealTime()
  context.after(time.dispose)
  const clock = time.createClock()
  const { addDevice } = createFakeDiscovery({ clock })
  const createLink = () => createTcpLink({ clock, discovery: addDevice(), listenHost: LOOPBACK_HOST })
  return { hostLink: createLink(), joinerLink: createLink(), hostClock: clock }
}

/** Resolves to a bare socket and the Connection that the Link accepted from it. */
async function connectBareSocket (context) {
  const { hostLink, joinerLink } = createLinks(context)
  const accepted = new Promise((resolve) => context.after(hostLink.advertise({ onConnection: resolve }).stop))
  const { address } = await new Promise((resolve) => joinerLink.discover({ onPeer: resolve }))
  const socket = connect(address.split(':')[1], LOOPBACK_HOST)
  context.after(() => socket.destroy())
  await once(socket, 'connect')
  const connection = await accepted
  return { socket, connection, closed: new Promise((resolve) => connection.onClose(resolve)) }
}

testLinkContract('TCP', createLinks)

test('a malformed address is refused without a connection attempt', async (context) => {
  const { joinerLink } = createLinks(context)
  for (const address of ['', LOOPBACK_HOST, `${LOOPBACK_HOST}:0`, `${LOOPBACK_HOST}:65536`, undefined]) {
    await assert.rejects(joinerLink.connect({ address }), { code: 'link/connect-failed', message: /is not host:port/ })
  }
})

test('an oversized length closes the connection', async (context) => {
  const { socket, closed } = await connectBareSocket(context)
  socket.write(Uint8Array.of(0xff, 0xff, 0xff, 0xff))
  assert.equal((await closed).code, 'link/message-too-large')
})

test('a reset closes the connection with an error', async (context) => {
  const { socket, closed } = await connectBareSocket(context)
  socket.resetAndDestroy()
  assert.equal((await closed).code, 'link/connection-lost')
})

test('a peer that does not read cannot make the write queue grow without limit', async (context) => {
  const { connection, closed } = await connectBareSocket(context)
  const message = new Uint8Array(60_000)
  for (let index = 0; index < 1000; index++) connection.send(message)
  assert.equal((await closed).code, 'link/queue-overflow')
})
