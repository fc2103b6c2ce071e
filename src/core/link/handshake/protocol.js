// What this release can speak, and what two releases agree on. docs/developer/link.md says which changes need a new
// version, which need a capability, and which need neither.

import { createHandshakeError } from './handshake-error.js'

/** @typedef {{ minVersion: number, maxVersion: number, capabilities: string[] }} Protocol */

/**
 * @typedef {object} Agreement
 * @property {number} version The highest in both ranges.
 * @property {string[]} capabilities Those that both sides have.
 * @property {string[]} missingCapabilities Those that this side has and its peer lacks.
 */

/** @type {Protocol} */
export const PROTOCOL = {
  minVersion: 2,
  maxVersion: 2,
  capabilities: [
    'previews', 'mixer', 'audio-levels', 'group-photo', 'camera-control', 'copy-reports', 'countdown',
    'remote-switching'
  ]
}

/** Returns `{ isPeerNewer }` if the two ranges share no version, and otherwise null. */
export function findVersionMismatch (local, remote) {
  if (remote.maxVersion < local.minVersion) return { isPeerNewer: false }
  return remote.minVersion > local.maxVersion ? { isPeerNewer: true } : null
}

/** Throws `pairing/version-mismatch` if the two ranges share no version. */
export function checkVersionRange (local, remote) {
  const mismatch = findVersionMismatch(local, remote)
  if (!mismatch) return
  const message = `peer with maxVersion ${remote.maxVersion} lacks ${local.minVersion} to ${local.maxVersion}`
  throw createHandshakeError('version-mismatch', message, mismatch)
}

/** @returns {Agreement} */
export function negotiateProtocol (local, remote) {
  checkVersionRange(local, remote)
  return {
    version: Math.min(local.maxVersion, remote.maxVersion),
    capabilities: local.capabilities.filter((name) => remote.capabilities.includes(name)),
    missingCapabilities: local.capabilities.filter((name) => !remote.capabilities.includes(name))
  }
}
