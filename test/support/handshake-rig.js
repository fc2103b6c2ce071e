// Runs the handshake's two sides over the fake Link, with no store and no controller.

import { createKeyPair } from '#core/foundation/crypto/noise-handshake.js'
import { receiveRequest } from '#core/link/handshake/key-exchange.js'
import { acceptPairing, requestPairing } from '#core/link/handshake/pairing-exchange.js'
import { createSetupChannel } from '#core/link/handshake/setup-channel.js'
import { createSeededCrypto } from '#test/fakes/fake-crypto.js'
import { createFakeNetwork } from '#test/fakes/fake-link.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'
import { connectLinks } from './connect-links.js'

const HOST_CODE = '123456'
// Longer than the handshake's and the confirmation's timeouts together.
const HANDSHAKE_TIMEOUT_MS = 80_000

export function createHandshakeRig ({ seed = 1, ...conditions } = {}) {
  const time = createVirtualTime()
  const clock = time.createClock()
  const network = createFakeNetwork({ time, random: createSeededRandom(seed), ...conditions })
  let sideCount = 0

  const createConnectionPair = () =>
    time.advanceUntilSettled(connectLinks(network.createLink({ clock }), network.createLink({ clock })))

  /**
   * Returns a side that records its `code`, `admission`, `error`, `isRegistered` and `isClosed`.
   * `rewriteFrame(frame)` returns the frames that are sent in place of each outgoing one.
   */
  function startSide (runExchange, connection, options) {
    const { crypto = createSeededCrypto(`${seed}/${++sideCount}`), role, shouldConfirm = true } = options
    const { hostCode = HOST_CODE, rewriteFrame = (frame) => [frame] } = options
    const send = (frame) => rewriteFrame(frame).forEach((bytes) => connection.send(bytes))
    const channel = createSetupChannel({ connection: { ...connection, send }, clock })
    const identity = { keyPair: createKeyPair(crypto), name: `${role} phone`, kind: 'phone', role, ...options.identity }
    const side = { channel, identity, isRegistered: false, isClosed: false }
    connection.onClose(() => { side.isClosed = true })

    const requestConfirmation = ({ code }) => new Promise((resolve) => {
      Object.assign(side, { code, confirmCode: resolve })
      if (shouldConfirm) resolve()
    })

    function registerPeer (remote) {
      side.isRegistered = true
      return remote.role === 'camera' ? 2 : null
    }

    side.completion = runExchange({ channel, crypto, identity, hostCode, requestConfirmation, registerPeer })
      .then((admission) => { side.admission = admission }, (error) => { side.error = error })
    return side
  }

  const runHostExchange = async (options) => {
    const request = await receiveRequest(options.channel, options.identity.protocol)
    return acceptPairing({ ...options, request, checkPeer () {} })
  }
  const startHost = (connection, options) => startSide(runHostExchange, connection, { role: 'deck', ...options })
  const startJoiner = (connection, options) => startSide(requestPairing, connection, { role: 'camera', ...options })

  const waitForSides = (...sides) => time.advanceUntilSettled(
    Promise.all(sides.map(({ completion }) => completion)), { timeoutMs: HANDSHAKE_TIMEOUT_MS }
  )

  async function startPairing (options = {}) {
    const [joinerEnd, hostEnd] = await createConnectionPair()
    return { joiner: startJoiner(joinerEnd, options.joiner), host: startHost(hostEnd, options.host) }
  }

  async function runPairing (options) {
    const sides = await startPairing(options)
    await waitForSides(sides.joiner, sides.host)
    return sides
  }

  return {
    time, network, createConnectionPair, startSide, startHost, startJoiner, waitForSides, startPairing, runPairing
  }
}
