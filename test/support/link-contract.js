// The contract in src/core/foundation/services/link.js as tests. Every Link runs them.

import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { MAX_MESSAGE_BYTES } from '#core/link/transport/connection.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'

export const HOST_ADVERTISEMENT = {
  deviceId: '3f2c8a54-7b1d-8e90-a6c3-5d4e1f0b9a72',
  name: 'Zoë’s 🎬 כמרה',
  kind: 'phone',
  role: 'lead',
  hostCode: '042917',
  isPairing: true,
  protocolVersion: 1
}

/** Records the calls of `listener`. `waitForCall` resolves with the arguments of the first call that matches. */
function createCallRecorder () {
  const calls = []
  const waiters = []

  return {
    calls,
    listener (...args) {
      calls.push(args)
      for (const resumeWaiter of waiters.splice(0)) resumeWaiter()
    },
    async waitForCall (predicate = () => true) {
      while (!calls.some(predicate)) await new Promise((resolve) => waiters.push(resolve))
      return calls.find(predicate)
    }
  }
}

function recordEvent (subscribe) {
  const recorder = createCallRecorder()
  subscribe(recorder.listener)
  return recorder
}

async function receiveMessages (connection, messageCount) {
  const messages = recordEvent(connection.onMessage)
  await messages.waitForCall((_, index) => index === messageCount - 1)
  return messages.calls.map(([bytes]) => new Uint8Array(bytes))
}

/**
 * @param {string} linkName
 * @param {(context: import('node:test').TestContext) => Promise<object> | object} createLinks Returns
 *   `{ hostLink, joinerLink, hostClock, waitForPromise? }`: two lossless Links in range of each other, and the clock
 *   that stamps `hostLink`'s messages. On virtual time, `waitForPromise` is `time.advanceUntilSettled`. It releases its
 *   resources in `context.after`.
 */
export function testLinkContract (linkName, createLinks) {
  async function discoverHost (context) {
    const cleanups = []
    context.after(() => cleanups.forEach((cleanup) => cleanup()))
    const { hostLink, joinerLink, hostClock, waitForPromise = (promise) => promise } = await createLinks(context)
    await waitForPromise(Promise.all([hostLink.requestPermissions(), joinerLink.requestPermissions()]))
    const [accepted, peers] = [createCallRecorder(), createCallRecorder()]
    const onError = assert.ifError
    const advertiser =
      hostLink.advertise({ advertisement: HOST_ADVERTISEMENT, onConnection: accepted.listener, onError })
    cleanups.push(advertiser.stop, joinerLink.discover({ onPeer: peers.listener, onError }).stop)
    const [peer] = await waitForPromise(peers.waitForCall())

    async function connectPair () {
      const acceptedCount = accepted.calls.length
      const joiner = await waitForPromise(joinerLink.connect({ address: peer.address }))
      const [host] = await waitForPromise(accepted.waitForCall((_, index) => index === acceptedCount))
      cleanups.push(joiner.close, host.close)
      return { joiner, host }
    }

    return { joinerLink, hostClock, advertiser, peer, peers, connectPair, waitForPromise }
  }

  describe(`Link contract: ${linkName}`, { timeout: 60_000 }, () => {
    test('reports the state of both radios', async (context) => {
      const { joinerLink } = await discoverHost(context)
      const { bluetooth, wifi } = joinerLink.getRadioState()
      for (const state of [bluetooth, wifi]) assert.match(state, /^(on|off|denied|unsupported|unknown)$/)
    })

    test('discovery repeats the advertisement and follows an update', async (context) => {
      const { advertiser, peer, peers, waitForPromise } = await discoverHost(context)
      assert.equal(typeof peer.address, 'string')
      assert.deepEqual(peer.advertisement, HOST_ADVERTISEMENT)
      await waitForPromise(peers.waitForCall((_, index) => index === 1))

      const expectedAdvertisement = { ...HOST_ADVERTISEMENT, hostCode: null, isPairing: false }
      advertiser.update(expectedAdvertisement)
      const [updatedPeer] = await waitForPromise(peers.waitForCall(([{ advertisement }]) => !advertisement.isPairing))
      assert.deepEqual(updatedPeer.advertisement, expectedAdvertisement)
    })

    test('messages of every size arrive whole and in order, in both directions', async (context) => {
      const { connectPair, waitForPromise } = await discoverHost(context)
      const { joiner, host } = await connectPair()
      assert.match(joiner.transport, /^(ble|wifi|usb)$/)
      assert.equal(host.transport, joiner.transport)
      const expectedMessages = [1, 0, 19, 20, 512, MAX_MESSAGE_BYTES, 3].map(createSeededRandom(1).getBytes)
      for (const [sender, receiver] of [[joiner, host], [host, joiner]]) {
        for (const message of expectedMessages) sender.send(message)
        assert.deepEqual(await waitForPromise(receiveMessages(receiver, expectedMessages.length)), expectedMessages)
      }
    })

    test('a message carries its receive time on the local clock', async (context) => {
      const { hostClock, connectPair, waitForPromise } = await discoverHost(context)
      const { joiner, host } = await connectPair()
      const sentAtUs = hostClock.getMonotonicUs()
      joiner.send(Uint8Array.of(1))
      const [, receivedAtUs] = await waitForPromise(recordEvent(host.onMessage).waitForCall())
      assert.ok(receivedAtUs >= sentAtUs && receivedAtUs <= hostClock.getMonotonicUs(), `receivedAtUs ${receivedAtUs}`)
    })

    for (const [closingSide, otherSide] of [['joiner', 'host'], ['host', 'joiner']]) {
      test(`a close by the ${closingSide} follows its messages, which wait for a listener`, async (context) => {
        const { connectPair, waitForPromise } = await discoverHost(context)
        const { [closingSide]: local, [otherSide]: remote } = await connectPair()
        const [localCloses, remoteCloses] = [recordEvent(local.onClose), recordEvent(remote.onClose)]
        local.send(new Uint8Array(2000).fill(7))
        local.close()
        local.close()
        local.send(Uint8Array.of(8))
        await waitForPromise(Promise.all([localCloses.waitForCall(), remoteCloses.waitForCall()]))
        assert.deepEqual(await waitForPromise(receiveMessages(remote, 1)), [new Uint8Array(2000).fill(7)])
        assert.deepEqual([localCloses.calls.length, remoteCloses.calls.length], [1, 1])
        assert.equal(localCloses.calls[0][0], undefined)
      })
    }

    test('an oversized message closes the connection without throwing', async (context) => {
      const { connectPair, waitForPromise } = await discoverHost(context)
      const { joiner, host } = await connectPair()
      joiner.send(new Uint8Array(MAX_MESSAGE_BYTES + 1))
      const [error] = await waitForPromise(recordEvent(joiner.onClose).waitForCall())
      assert.equal(error.code, 'link/message-too-large')
      await waitForPromise(recordEvent(host.onClose).waitForCall())
    })

    test('a second connection to a peer outlives the first and the advertisement', async (context) => {
      const { advertiser, connectPair, waitForPromise } = await discoverHost(context)
      const first = await connectPair()
      const second = await connectPair()
      first.joiner.close()
      advertiser.stop()
      await waitForPromise(recordEvent(first.host.onClose).waitForCall())
      second.joiner.send(Uint8Array.of(2))
      assert.deepEqual(await waitForPromise(receiveMessages(second.host, 1)), [Uint8Array.of(2)])
    })

    test('connect rejects with link/cancelled when its signal aborts', async (context) => {
      const { joinerLink, peer, waitForPromise } = await discoverHost(context)
      const abortController = new AbortController()
      const connect = () => joinerLink.connect({ address: peer.address, signal: abortController.signal })
      const pendingAttempt = connect()
      abortController.abort()
      await assert.rejects(waitForPromise(pendingAttempt), { code: 'link/cancelled' })
      await assert.rejects(waitForPromise(connect()), { code: 'link/cancelled' })
    })
  })
}
