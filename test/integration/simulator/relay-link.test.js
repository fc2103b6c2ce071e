import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { test } from 'node:test'

import { WebSocket } from 'ws'

import { attachLinkRelay } from '#dev/relay/link-relay.js'
import { DEFAULT_LINK_CONDITIONS, RELAY_PATH } from '#dev/relay/relay-protocol.js'
import { createRelayLink } from '#dev/stand-ins/link/relay-link.js'
import { testLinkContract } from '#test/support/link-contract.js'

// The link's only timer reconnects its socket, which must not happen once the relay has closed.
const clock = { getMonotonicUs: () => Math.round(performance.now() * 1000), scheduleTimeout () {} }

/** Returns the function that opens a socket to a new relay, by default from the relay's own origin. */
async function startRelay (context) {
  const server = createServer()
  const disconnectDevices = attachLinkRelay(server)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  context.after(() => {
    disconnectDevices()
    server.close()
  })
  const host = `127.0.0.1:${server.address().port}`
  return (options) => new WebSocket(`ws://${host}${RELAY_PATH}`, { origin: `http://${host}`, ...options })
}

testLinkContract('simulator relay', async (context) => {
  const openSocket = await startRelay(context)
  const createLink = () => createRelayLink({ openSocket, clock, conditions: DEFAULT_LINK_CONDITIONS })
  return { hostLink: createLink(), joinerLink: createLink(), hostClock: clock }
})

test('the relay refuses a missing origin, another origin and a rebound host name', async (context) => {
  const openSocket = await startRelay(context)
  const refusedOptions = [
    { origin: undefined },
    { origin: 'https://other.example' },
    { origin: 'http://127.0.0.1:1' },
    { origin: 'http://other.example:5173', headers: { Host: 'other.example:5173' } }
  ]
  for (const options of refusedOptions) await assert.rejects(once(openSocket(options), 'open'), /403/)
})

test('an invalid message closes only its own socket', async (context) => {
  const openSocket = await startRelay(context)
  const cases = [['{', 1008], ['{"type":"state"}', 1008], [Buffer.of(1), 1008], [Buffer.alloc(70_000), 1009]]
  for (const [message, expectedCode] of cases) {
    const socket = openSocket()
    await once(socket, 'open')
    socket.send(message)
    assert.equal((await once(socket, 'close'))[0], expectedCode)
  }
})
