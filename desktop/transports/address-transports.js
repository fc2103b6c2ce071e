// Addresses that the user gives: typed on the page, or listed in a file.

import { readFile } from 'node:fs/promises'
import { isIPv4 } from 'node:net'

import { AppError } from '#core/foundation/common/app-error.js'
import { defineArray, defineString } from '#core/foundation/common/schema.js'
import { PREFERRED_PORT } from '#core/link/transport/tcp-service.js'
import { ignoreMissingPath } from '#desktop/services/file-store.js'
import { connectTcp } from '#desktop/tcp/tcp-client.js'

const RECORD_KEY = 'typed-addresses'
const RECORD_FORMAT = { version: 1, schema: defineArray(defineString(260)) }
const MAX_TYPED_ADDRESS_COUNT = 16
const ADDRESS_PATTERN = /^([a-z0-9][a-z0-9.-]{0,252})(?::(\d{1,5}))?$/

/** Returns `host:port` for an IPv4 address or a host name, with or without a port. Throws `phone/invalid-address`. */
function normalizeAddress (text) {
  const [, host = '', port = PREFERRED_PORT] = ADDRESS_PATTERN.exec(text.trim().toLowerCase()) ?? []
  if ((isIPv4(host) || /[a-z]/.test(host)) && port > 0 && port <= 65_535) return `${host}:${Number(port)}`
  throw new AppError('phone/invalid-address', `address ${JSON.stringify(text)} is not host or host:port`)
}

/** Resolves to a Transport that also has `addAddress` and `removeAddress`. It keeps the newest addresses. */
export async function loadTypedTransport ({ clock, recordStore }) {
  let addresses = await recordStore.loadRecord(RECORD_KEY, RECORD_FORMAT, []) ?? []

  function saveAddresses (nextAddresses) {
    addresses = [...new Set(nextAddresses)].slice(-MAX_TYPED_ADDRESS_COUNT)
    return recordStore.saveRecord(RECORD_KEY, RECORD_FORMAT, addresses)
  }

  return {
    name: 'typed',
    listEndpoints: async () => addresses.map((address) => ({ address })),
    connect: ({ address, signal }) => connectTcp({ clock, address, signal }),
    addAddress: async (text) => saveAddresses([...addresses, normalizeAddress(text)]),
    removeAddress: (address) => saveAddresses(addresses.filter((other) => other !== address))
  }
}

/** One address on each line of the file at `path`, which may be absent and may change at any time. */
export const createAddressFileTransport = ({ clock, path }) => ({
  name: 'file',
  async listEndpoints () {
    const text = await readFile(path, 'utf8').catch(ignoreMissingPath)
    return (text?.match(/\S+/g) ?? []).map((line) => ({ address: normalizeAddress(line) }))
  },
  connect: ({ address, signal }) => connectTcp({ clock, address, signal })
})
