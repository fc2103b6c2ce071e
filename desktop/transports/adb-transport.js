// Android phones on a cable, through the user's own adb server.

import adbkit from '@devicefarmer/adbkit'

import { PREFERRED_PORT } from '#core/link/transport/tcp-service.js'
import { createTcpConnection } from '#desktop/tcp/tcp-connection.js'

/**
 * @param {{ clock: object, logger: object, port: number, bin: string }} options When nothing listens on `port`, the
 *   library runs `bin start-server`.
 * @returns {import('./transport.js').Transport}
 */
export function createAdbTransport ({ clock, logger, port, bin }) {
  const client = adbkit.Adb.createClient({ host: '127.0.0.1', port, bin })
  client.on('error', (error) => logger.warn('a connection to the adb server failed', error))

  return {
    name: 'adb',

    listEndpoints: async () => (await client.listDevices())
      .filter(({ type }) => type === 'device' || type === 'unauthorized')
      .map(({ id, type }) => ({ address: id, isUnauthorized: type === 'unauthorized' })),

    async connect ({ address }) {
      const socket = await client.getDevice(address).openTcp(PREFERRED_PORT)
      return createTcpConnection({ socket: socket.resume(), clock, transport: 'usb' })
    }
  }
}
