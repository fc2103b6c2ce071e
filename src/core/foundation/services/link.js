/**
 * The `link` service: finds nearby devices and carries byte messages between two of them. It authenticates nothing,
 * encrypts nothing and retransmits nothing. test/support/link-contract.js runs on every implementation.
 *
 * @typedef {object} Link
 * @property {() => RadioState} getRadioState
 * @property {(listener: (radioState: RadioState) => void) => () => void} onRadioStateChange
 * @property {() => Promise<RadioState>} requestPermissions Shows the system prompts that are still unanswered.
 * @property {(options: { advertisement: Advertisement, onConnection: (connection: Connection) => void,
 *   onError: (error: Error) => void }) => { update: (advertisement: Advertisement) => void, stop: () => void }}
 *   advertise One advertisement at a time. It resumes by itself when the radio or the app returns. `stop` leaves
 *   accepted connections open. `onError` receives `link/advertise-failed`.
 * @property {(options: { onPeer: (peer: { address: string, advertisement: Advertisement }) => void,
 *   onError: (error: Error) => void }) => { stop: () => void }} discover Any number may run at once. `onPeer` repeats
 *   at least every 2 s while a peer is in range. `onError` receives `link/discovery-failed` or `link/location-off`.
 * @property {(options: { address: string, signal?: AbortSignal }) => Promise<Connection>} connect `address` is an
 *   opaque value from `discover`. Rejects with `link/connect-failed`, or `link/cancelled` once `signal` aborts.
 * @property {Wifi} [wifi] Absent where `connect` already gives a fast connection.
 */

/**
 * @typedef {object} RadioState
 * @property {'on' | 'off' | 'denied' | 'unsupported' | 'unknown'} bluetooth
 * @property {'on' | 'off' | 'denied' | 'unsupported' | 'unknown'} wifi
 */

/**
 * An unauthenticated hint. Whoever receives one validates it.
 *
 * @typedef {object} Advertisement
 * @property {string} deviceId
 * @property {string} name
 * @property {'phone' | 'tablet' | 'desktop'} kind
 * @property {'lead' | 'deck' | 'camera' | 'remote' | 'desktop'} role
 * @property {string | null} hostCode
 * @property {boolean} isPairing
 * @property {number} protocolVersion The highest that the device supports.
 * @property {number} minProtocolVersion
 */

/**
 * Whole messages of 0 to 65,535 bytes, in order. Any of them may be lost, and a peer that is suspended or out of range
 * may produce no close event.
 *
 * @typedef {object} Connection
 * @property {'ble' | 'wifi' | 'usb'} transport
 * @property {(bytes: Uint8Array) => void} send Never blocks or throws, and does nothing once closed. The caller must
 *   not modify `bytes` afterwards. An oversized message closes the connection with `link/message-too-large`, and a
 *   full queue with `link/queue-overflow`.
 * @property {(listener: (bytes: Uint8Array, receivedAtUs: number) => void) => () => void} onMessage `receivedAtUs` is
 *   local time. Messages that arrive while there is no listener are buffered, and delivered during the next call.
 * @property {(listener: (error?: Error) => void) => () => void} onClose Fires once, whichever side closed, and during
 *   the call when the connection is already closed. `error` is absent after an orderly close, and is
 *   `link/connection-lost` when the transport failed.
 * @property {() => void} close Idempotent. Messages already sent are still transmitted.
 */

/**
 * What the route controller needs to move a peer from BLE to Wi-Fi.
 *
 * @typedef {object} Wifi
 * @property {() => NetworkInfo | null} getNetworkInfo Null until the Link is first used.
 * @property {(listener: (networkInfo: NetworkInfo) => void) => () => void} onNetworkChange
 * @property {(options: { serviceName: string, includesPeerToPeer: boolean, onListening: (port: number) => void,
 *   onConnection: (connection: Connection) => void, onError: (error: Error) => void,
 *   onLocalNetworkChange?: (access: { isDenied: boolean }) => void }) => { stop: () => void }} listen
 *   Accepts TCP on every interface and publishes `serviceName` by mDNS. One listener at a time. It is created again
 *   after a failure and on each return to the foreground, and `onListening` fires each time. `stop` leaves accepted
 *   connections open. `onError` receives `link/listen-failed`. While iOS denies Local Network, `serviceName` is not
 *   published, so the listener can be reached only by address.
 * @property {(options: { endpoint: { ipAddress: string, port: number } | { serviceName: string },
 *   signal: AbortSignal }) => Promise<Connection>} connect A `serviceName` is reached over peer-to-peer Wi-Fi. It has
 *   no timeout. Rejects with `link/connect-failed`, `link/local-network-denied` or `link/cancelled`.
 * @property {(options: { mode: 'direct-5' | 'direct-2.4' | 'hotspot', ssid: string, passphrase: string,
 *   signal: AbortSignal }) => Promise<{ ssid: string, passphrase: string, ownerAddress: string }>} createGroup Makes
 *   this device the access point of a Wi-Fi Direct group on that band in GHz, or of a local-only hotspot, for which the
 *   system chooses other credentials. Rejects with `link/group-failed` or `link/cancelled`.
 * @property {(options: { ssid: string, passphrase: string, isRecording: () => boolean, signal: AbortSignal }) =>
 *   Promise<void>} joinGroup It may wait on a system prompt, though never on one that pauses the app while
 *   `isRecording()`, and may resolve although the device never gets an address. Rejects with `link/join-failed`,
 *   `link/join-denied` or `link/cancelled`.
 * @property {() => void} leaveGroup Removes or leaves this app's group, if any.
 */

/**
 * @typedef {object} NetworkInfo
 * @property {boolean} isWifiOn On iOS this is inferred, so it must never prevent an attempt.
 * @property {boolean} canCreateGroup Wi-Fi Direct, which Android has.
 * @property {boolean} hasPeerToPeer Apple's peer-to-peer Wi-Fi.
 * @property {boolean} is5GhzSupported
 * @property {{ ipAddress: string, prefixLength: number }[]} addresses IPv4 addresses on Wi-Fi and Ethernet.
 */

export {}
