// Finds phones whose Desktop page is open, by DNS-SD. A shoot's listener has the same service type and is left alone.

import { createSocket } from 'node:dgram'
import { networkInterfaces } from 'node:os'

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

/** One IPv4 address of each interface in a result of `os.networkInterfaces`. */
const listInterfaceAddresses = (interfaces) =>
  Object.values(interfaces).flatMap((addresses) => addresses.find(({ family }) => family === 'IPv4')?.address ?? [])

/** multicast-dns listens on every interface but sends on one, so each query is repeated on each of them in turn. */
function createQuerySender ({ mdns, socket, listInterfaces }) {
  const pendingTypesByName = new Map()

  // An interface can go down at any time, and must not block the others.
  const sendOnInterface = (address, name, type) => new Promise((resolve) => {
    socket.setMulticastInterface(address)
    mdns.query(name, type, resolve)
  }).catch(() => {})

  return async function sendQuery (queryName, queryType) {
    const isSending = pendingTypesByName.size > 0
    if (pendingTypesByName.size <= MAX_SERVICE_COUNT) pendingTypesByName.set(queryName, queryType)
    if (isSending) return
    try {
      for (const [name, type] of pendingTypesByName) {
        for (const address of listInterfaceAddresses(listInterfaces())) await sendOnInterface(address, name, type)
      }
    } finally {
      pendingTypesByName.clear()
    }
  }
}

/**
 * @param {{ clock: object, socketOptions: object, listInterfaces?: Function }} options `socketOptions` go to
 *   multicast-dns.
 * @returns {import('./transport.js').Transport}
 */
export function createMdnsTransport ({ clock, socketOptions, listInterfaces = networkInterfaces }) {
  const { socket = createSocket({ type: 'udp4', reuseAddr: true }) } = socketOptions
  const mdns = createMulticastDns({ ...socketOptions, socket })
  const sendToInterfaces = createQuerySender({ mdns, socket, listInterfaces })
  const servicesByName = new Map()
  let socketError = null

  const handleError = (error) => { socketError = error }
  const sendQuery = (name, type) => sendToInterfaces(name, type).catch(handleError)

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
      else if (!serviceRecords.some((record) => record.name === name)) sendQuery(name, 'SRV')
    }
  }

  const queryServices = () => sendQuery(SERVICE_DOMAIN, 'PTR')
  const cancelQueries = scheduleInterval(clock, queryServices, QUERY_INTERVAL_MS)
  mdns.on('response', handleResponse)
  mdns.on('error', handleError)
  // A socket takes an interface only once it is bound.
  mdns.on('ready', queryServices)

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
