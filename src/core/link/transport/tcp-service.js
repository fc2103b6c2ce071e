// Where a phone's TCP listener is found. A client on a cable or with a typed address has no mDNS, so the port is fixed;
// the listener takes another only when it is in use. It lies below both platforms' ephemeral port ranges.

export const SERVICE_TYPE = '_tallycut._tcp'
export const PREFERRED_PORT = 28257

/** The limit of a connection's unsent bytes. It is twice MAX_WINDOW_BYTES, so flow control never reaches it. */
export const MAX_QUEUED_BYTES = 8 * 1024 * 1024
/** The longest that an orderly close waits for the unsent bytes to be written. */
export const FLUSH_TIMEOUT_MS = 2000
