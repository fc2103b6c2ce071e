// A usbmuxd and an adb server with one phone behind them, on sockets of their own. They follow the published framing,
// so they check the companion's use of its client libraries, and not the behaviour of a real device.

import { once } from 'node:events'
import { connect, createServer } from 'node:net'

import plist from 'plist'

import { PREFERRED_PORT } from '#core/link/transport/tcp-service.js'

const USBMUX_HEADER_BYTES = 16
const USBMUX_RESULTS = { ok: 0, refused: 3 }
const USB_DEVICE_ID = 7
const ADB_SERIAL = 'R5CT10ABCDE'

/** A tunnel to the app's own port reaches `phone.cablePort`. Any other is refused. */
async function startDaemon ({ phone, listenOptions, serveClient }) {
  const sockets = new Set()
  const tunnels = new Set()
  const daemon = {
    isPluggedIn: true,
    canConnect: (port) => daemon.isPluggedIn && port === PREFERRED_PORT && phone.isListening(),
    countSockets: () => sockets.size,

    openTunnel (socket) {
      const phoneSocket = connect(phone.cablePort, '127.0.0.1')
      tunnels.add(socket.removeAllListeners('data'))
      socket.pipe(phoneSocket).pipe(socket)
      socket.on('close', () => phoneSocket.destroy())
      phoneSocket.on('error', () => socket.destroy())
    },

    pullCable () {
      daemon.isPluggedIn = false
      tunnels.forEach((socket) => socket.destroy())
    },

    close () {
      server.close()
      sockets.forEach((socket) => socket.remotePort ? socket.resetAndDestroy() : socket.destroy())
    }
  }
  const server = createServer((socket) => {
    sockets.add(socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket)))
    serveClient(socket, daemon)
  })
  await once(server.listen(listenOptions), 'listening')
  return Object.assign(daemon, { port: server.address().port })
}

/** Calls `onMessage` with each whole message. `readLength(bytes)` gives the first one's total length. */
function readMessages (socket, readLength, onMessage) {
  let bytes = Buffer.alloc(0)
  socket.on('data', (chunk) => {
    bytes = Buffer.concat([bytes, chunk])
    while (bytes.length >= 4 && bytes.length >= readLength(bytes)) {
      onMessage(bytes.subarray(0, readLength(bytes)))
      bytes = bytes.subarray(readLength(bytes))
    }
  })
}

function serveUsbmuxClient (socket, daemon) {
  function sendMessage (message) {
    const body = Buffer.from(plist.build(message))
    const header = Buffer.from(Uint32Array.of(USBMUX_HEADER_BYTES + body.length, 1, 8, 1).buffer)
    socket.write(Buffer.concat([header, body]))
  }

  readMessages(socket, (bytes) => bytes.readUInt32LE(), (bytes) => {
    const { MessageType, DeviceID, PortNumber } = plist.parse(bytes.toString('utf8', USBMUX_HEADER_BYTES))
    if (MessageType === 'Listen') {
      sendMessage({ MessageType: 'Result', Number: USBMUX_RESULTS.ok })
      sendMessage({ MessageType: 'Attached', DeviceID: USB_DEVICE_ID, Properties: { ConnectionType: 'USB' } })
      sendMessage({ MessageType: 'Attached', DeviceID: USB_DEVICE_ID + 1, Properties: { ConnectionType: 'Network' } })
      return
    }
    const isAccepted = DeviceID === USB_DEVICE_ID && daemon.canConnect(((PortNumber & 0xff) << 8) | (PortNumber >> 8))
    sendMessage({ MessageType: 'Result', Number: isAccepted ? USBMUX_RESULTS.ok : USBMUX_RESULTS.refused })
    if (isAccepted) daemon.openTunnel(socket)
  })
}

function serveAdbClient (socket, daemon) {
  const encodeText = (text) => text.length.toString(16).padStart(4, '0') + text

  readMessages(socket, (bytes) => 4 + parseInt(bytes.toString('ascii', 0, 4), 16), (bytes) => {
    const request = bytes.toString('ascii', 4)
    if (request === 'host:devices') {
      socket.end(`OKAY${encodeText(daemon.isPluggedIn ? `${ADB_SERIAL}\t${daemon.deviceState ?? 'device'}\n` : '')}`)
    } else if (request === `host:transport:${ADB_SERIAL}`) {
      socket.write('OKAY')
    } else if (daemon.canConnect(Number(request.replace('tcp:', '')))) {
      socket.write('OKAY')
      daemon.openTunnel(socket)
    } else {
      socket.end(`FAIL${encodeText('closed')}`)
    }
  })
}

const LOOPBACK_OPTIONS = { host: '127.0.0.1', port: 0 }

/** Listens on the Unix socket `path`, or without one on a loopback port, as on Windows. */
export const startFakeUsbmuxd = ({ phone, path }) =>
  startDaemon({ phone, listenOptions: path ? { path } : LOOPBACK_OPTIONS, serveClient: serveUsbmuxClient })

export const startFakeAdbServer = ({ phone }) =>
  startDaemon({ phone, listenOptions: LOOPBACK_OPTIONS, serveClient: serveAdbClient })
