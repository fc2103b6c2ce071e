// Opens a Connection over TCP. An address is `host:port`, with an IPv6 host in brackets.

import { once } from 'node:events'
import { connect } from 'node:net'

import { rejectOnAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createTcpConnection } from './tcp-connection.js'

const ADDRESS_PATTERN = /^(?:\[([^\]]+)\]|([^:\s]+)):(\d{1,5})$/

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
