// Finds phones whose Desktop page is open, by DNS-SD. A shoot's listener has the same service type and is left alone.

import createMulticastDns from 'multicast-dns'

import { scheduleInterval } from '#core/foundation/common/timers.js'
import { SERVICE_NAME_PREFIX } from '#core/library/desktop-access/desktop-protocol.js'
import { SERVICE_TYPE } from '#core/link/transport/tcp-service.js'
import { connectTcp } from '#desktop/tcp/tcp-client.js'

const SERVICE_DOMAIN = `${SERVICE_TYPE}.local`
const QUERY_INTERVAL_MS = 5000
const EXPIRY_US = 3.5 * QUERY_INTERVAL_MS * 1000
const MAX_SERVICE_COUNT = 32
const MAX_ADDRESSES_PER_SERVICE = 4

const isImportService = (name) => name.startsWith(SERVICE_NAME_PREFIX) && name.endsWith(`.${SERVICE_DOMAIN}`)

/**
 * @param {{ clock: object, socketOptions: object }} options `socketOptions` go to multicast-dns.
 * @returns {import('./transport.js').Transport}
 */
export function createMdnsTransport ({ clock, socketOptions }) {
  const mdns = createMulticastDns(socketOptions)
  const servicesByName = new Map()
  let socketError = null

  function updateService ({ name, ttl, data: { target, port } }, records, sourceAddress) {
    servicesByName.delete(name)
    if (ttl === 0 || servicesByName.size === MAX_SERVICE_COUNT) return
    const ipAddresses = records
      .filter((record) => record.type === 'A' && record.name === target)
      .map(({ data }) => data)
    const hosts = ipAddresses.length > 0 ? ipAddresses.slice(0, MAX_ADDRESSES_PER_SERVICE) : [sourceAddress]
    const endpoints = hosts.map((host) => ({ address: `${host}:${port}` }))
    servicesByName.set(name, { endpoints, expiresAtUs: clock.getMonotonicUs() + EXPIRY_US })
  }

  function handleResponse ({ answers, additionals }, source) {
    const records = [...answers, ...additionals]
    const serviceRecords = records.filter(({ type, name }) => type === 'SRV' && isImportService(name))
    for (const record of serviceRecords) updateService(record, records, source.address)
    for (const { ttl, data: name } of records.filter(({ type, data }) => type === 'PTR' && isImportService(data))) {
      if (ttl === 0) servicesByName.delete(name)
      // A responder need not add the SRV record to its answer.
      else if (!serviceRecords.some((record) => record.name === name)) mdns.query(name, 'SRV')
    }
  }

  const sendQuery = () => mdns.query(SERVICE_DOMAIN, 'PTR')
  const cancelQueries = scheduleInterval(clock, sendQuery, QUERY_INTERVAL_MS)
  mdns.on('response', handleResponse)
  mdns.on('error', (error) => { socketError = error })
  sendQuery()

  return {
    name: 'mdns',
    async listEndpoints () {
      if (socketError) throw socketError
      for (const [name, { expiresAtUs }] of servicesByName) {
        if (expiresAtUs < clock.getMonotonicUs()) servicesByName.delete(name)
      }
      return [...servicesByName.values()].flatMap(({ endpoints }) => endpoints)
    },
    connect: ({ address, signal }) => connectTcp({ clock, address, signal }),
    dispose () {
      cancelQueries()
      mdns.destroy()
    }
  }
}
