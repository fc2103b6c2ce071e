/**
 * One way to find phones and open a connection to their listener. It authenticates nothing.
 *
 * @typedef {object} Transport
 * @property {'mdns' | 'typed' | 'file' | 'usbmuxd' | 'adb'} name
 * @property {() => Promise<{ address: string, isUnauthorized?: boolean }[]>} listEndpoints Polled. Rejects while the
 *   transport is unavailable. `isUnauthorized` marks a phone that has not allowed this computer on its cable.
 * @property {(options: { address: string, signal: AbortSignal }) =>
 *   Promise<import('#core/foundation/services/link.js').Connection>} connect
 * @property {() => void} [dispose]
 */

export {}
