import assert from 'node:assert/strict'
import { test } from 'node:test'

import { PREFERRED_PORT } from '#core/link/transport/tcp-service.js'
import { createSimulatedRadios } from '#test/fakes/radios/simulated-radios.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

async function setUpListener () {
  const time = createVirtualTime()
  const radios = createSimulatedRadios({ time })
  const [host, joiner] = [radios.addPhone(), radios.addPhone()]
  const events = []
  const acceptedConnections = []
  host.link.wifi.listen({
    serviceName: 'host',
    includesPeerToPeer: true,
    onConnection: (connection) => acceptedConnections.push(connection),
    onListening: (port) => events.push(port),
    onError: (error) => events.push(error.code)
  })
  await time.advanceClock(0)
  const connectHost = () => time.advanceUntilSettled(joiner.link.wifi.connect({ endpoint: { serviceName: 'host' } }))
  return { time, host, events, acceptedConnections, connectHost }
}

test('a failed listener is reported and created again on the fixed port', async () => {
  const { time, host, events } = await setUpListener()
  host.app.emitEvent('socketListenerFailed', { message: 'defunct' })
  await time.advanceClock(3000)
  assert.deepEqual(events, [PREFERRED_PORT, 'link/listen-failed', PREFERRED_PORT])
})

test('at most 32 accepted sockets are open at once', async () => {
  const { time, acceptedConnections, connectHost } = await setUpListener()
  for (let index = 0; index < 40; index++) await connectHost()
  assert.equal(acceptedConnections.length, 32)
  acceptedConnections[0].close()
  await time.advanceClock(100)
  await connectHost()
  assert.equal(acceptedConnections.length, 33)
})

test('a sender that outruns the socket is closed with link/queue-overflow', async () => {
  const connection = await (await setUpListener()).connectHost()
  const closeCodes = []
  connection.onClose((error) => closeCodes.push(error.code))
  for (let index = 0; index < 200; index++) connection.send(new Uint8Array(60_000))
  assert.deepEqual(closeCodes, ['link/queue-overflow'])
})

test('an iPhone’s dial by address fails at once without a path, so the caller can retry', async () => {
  const { time, host } = await setUpListener()
  const connection = host.link.wifi.connect({ endpoint: { ipAddress: '192.168.49.1', port: PREFERRED_PORT } })
  await assert.rejects(time.advanceUntilSettled(connection, { timeoutMs: 100 }), { code: 'link/connect-failed' })
})
