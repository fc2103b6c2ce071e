// iPhones and iPads on a cable, through the system's usbmuxd.

import { UsbmuxClient } from 'usbmux-client'

import { PREFERRED_PORT } from '#core/link/transport/tcp-service.js'
import { createTcpConnection } from '#desktop/tcp/tcp-connection.js'

// The library starts this loop without handling its rejection, so a daemon that resets the socket would end the
// process. The socket's `close` event already makes the next `getDevices` connect again.
class DeviceMonitor extends UsbmuxClient {
  listenToMessages (socket) {
    // Each message leaves a listener behind.
    socket.setMaxListeners(0)
    return super.listenToMessages(socket).catch(() => socket.destroy())
  }
}

/**
 * @param {object} options
 * @param {import('node:net').NetConnectOpts} [options.daemonAddress] Defaults to this platform's usbmuxd.
 * @returns {import('./transport.js').Transport}
 */
export function createUsbmuxdTransport ({ clock, daemonAddress }) {
  const monitor = new DeviceMonitor(daemonAddress)

  return {
    name: 'usbmuxd',

    // macOS also lists devices that sync over Wi-Fi.
    listEndpoints: async () => Object.entries(await monitor.getDevices())
      .filter(([, { ConnectionType }]) => ConnectionType !== 'Network')
      .map(([address]) => ({ address })),

    async connect ({ address }) {
      // A refused tunnel stays open until its client is closed, so each tunnel has a client of its own.
      const client = new UsbmuxClient(daemonAddress)
      try {
        const socket = await client.createDeviceTunnel(address, PREFERRED_PORT)
        return createTcpConnection({ socket: socket.resume(), clock, transport: 'usb' })
      } catch (error) {
        await client.close()
        throw error
      }
    },

    dispose: () => monitor.close()
  }
}
