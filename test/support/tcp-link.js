// The `link` service on real TCP, for phones that run in Node.

import { createServer } from 'node:net'

import { AppError } from '#core/foundation/common/app-error.js'
import { connectTcp } from '#desktop/tcp/tcp-client.js'
import { createTcpConnection } from '#desktop/tcp/tcp-connection.js'

const RADIO_STATE = { bluetooth: 'unsupported', wifi: 'on' }

/**
 * How listeners find each other, such as mDNS.
 *
 * @typedef {object} Discovery
 * @property {(options: { port: number, advertisement: object }) => { update: Function, stop: Function }} publish
 * @property {import('#core/foundation/services/link.js').Link['discover']} discover
 */

/**
 * @param {{ clock: object, discovery: Discovery, listenHost: string }} options `advertise` listens on `listenHost`.
 * @returns {import('#core/foundation/services/link.js').Link}
 */
export function createTcpLink ({ clock, discovery, listenHost }) {
  return {
    getRadioState: () => RADIO_STATE,
    onRadioStateChange: () => () => {},
    requestPermissions: async () => RADIO_STATE,
    discover: discovery.discover,
    connect: (options) => connectTcp({ ...options, clock }),

    advertise ({ advertisement, onConnection, onError }) {
      const abortController = new AbortController()
      const server = createServer((socket) => onConnection(createTcpConnection({ socket, clock, transport: 'wifi' })))
      let publication = null
      server.on('error', (cause) => onError(new AppError('link/advertise-failed', cause.message, { cause })))
      server.listen({ host: listenHost, port: 0, signal: abortController.signal }, () => {
        if (abortController.signal.aborted) server.close()
        else publication = discovery.publish({ port: server.address().port, advertisement })
      })
      return {
        update (nextAdvertisement) {
          advertisement = nextAdvertisement
          publication?.update(advertisement)
        },
        stop () {
          abortController.abort()
          publication?.stop()
        }
      }
    }
  }
}
