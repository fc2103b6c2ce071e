// The protocol between a simulated device and the link relay, on one WebSocket.
//
// Text messages are JSON with a `type`:
//   to the relay    state { advertisement, isDiscovering, serviceName, conditions }, connect { id, transport, target },
//                   close { id }
//   to the device   peer { address, advertisement }, open { id, transport, isInitiator }, close { id, isLost },
//                   bridge { port }
// A binary message is a big-endian header followed by one Link message. The header has the connection id (uint32) and
// the arrival time (float64, `Date.now()`), which the relay fills in. Like a phone's native timestamp, that keeps a
// busy JavaScript thread out of the clock sync.

/** Where tcp-bridge.js listens. */
export const BRIDGE_HOST = '127.0.0.1'
export const RELAY_PATH = '/link-relay'
export const ARRIVAL_TIME_OFFSET = 4
export const HEADER_BYTES = 12

/**
 * @typedef {object} LinkConditions
 * @property {boolean} isOutOfRange
 * @property {'on' | 'off' | 'denied'} bluetooth
 * @property {'on' | 'lost' | 'denied' | 'off'} wifi With `lost` or `denied` the radio is on and drops every message.
 *   `denied` simulates a denied Local Network permission on iOS.
 * @property {number} wifiBitsPerSecond
 * @property {number} delayMs Added to each message that this device sends or receives.
 */

/** @type {LinkConditions} */
export const DEFAULT_LINK_CONDITIONS = {
  isOutOfRange: false,
  bluetooth: 'on',
  wifi: 'on',
  wifiBitsPerSecond: 100e6,
  delayMs: 0
}
