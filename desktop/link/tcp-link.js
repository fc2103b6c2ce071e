// The `link` service on TCP, for Node. An address is `host:port`, with an IPv6 host in brackets.

import { once } from 'node:events'
import { connect, createServer } from 'node:net'

import { AppError } from '#core/common/app-error.js'
import { rejectOnAbort } from '#core/transport/cancellation.js'

import { createTcpConnection } from './tcp-connection.js'

const RADIO_STATE = { bluetooth: 'unsupported', wifi: 'on' }
const ADDRESS_PATTERN = /^(?:\[([^\]]+)\]|([^:\s]+)):(\d{1,5})$/

/**
 * How listeners find each other, such as mDNS.
 *
 * @typedef {object} Discovery
 * @property {(options: { port: number, advertisement: object }) => { update: Function, stop: Function }} publish
 * @property {import('#core/services/link.js').Link['discover']} discover
 */

function parseAddress (address) {
  const [, ipv6Host, host = ipv6Host, port] = ADDRESS_PATTERN.exec(address) ?? []
  if (host && port > 0 && port <= 65_535) return { host, port: Number(port) }
  throw new AppError('link/connect-failed', `address ${JSON.stringify(address)} is not host:port`)
}

export async function connectTcp ({ clock, address, signal }) {
  const socket = connect(parseAddress(address))
  try {
    await rejectOnAbort(once(socket, 'connect'), signal)
    return createTcpConnection({ socket, clock, transport: 'wifi' })
  } catch (cause) {
    socket.destroy()
    if (cause instanceof AppError) throw cause
    throw new AppError('link/connect-failed', `address ${address}: ${cause.message}`, { cause })
  }
}

/**
 * @param {{ clock: object, discovery: Discovery, listenHost: string }} options `advertise` listens on `listenHost`.
 * @returns {import('#core/services/link.js').Link}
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
