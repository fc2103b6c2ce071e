// Turns scan results into peers. An advertising packet has room only for a token, so each new token costs one GATT
// query. A host that is pairing is queried every second, which keeps its link open until the user picks it.

import { decodeUtf8 } from '#core/foundation/common/bytes.js'
import {
  defineNullable, defineObject, defineOpenObject, defineString, findSchemaViolation
} from '#core/foundation/common/schema.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'

import { createBleScanner } from './ble-scanner.js'

const POLL_INTERVAL_MS = 1000
const REPORT_INTERVAL_US = 500_000
const QUERY_RETRY_DELAY_US = 2_000_000
const RECORD_LIFETIME_US = 30_000_000
const MAX_RECORD_COUNT = 128
const MAX_CONCURRENT_QUERY_COUNT = 3
const MAX_POLLED_HOST_COUNT = 2
const RESPONSE_SCHEMA = defineNullable(defineObject({ token: defineString(8), advertisement: defineOpenObject({}) }))

function parseResponse (payload) {
  const response = JSON.parse(decodeUtf8(payload))
  const violation = findSchemaViolation(RESPONSE_SCHEMA, response)
  if (violation) throw new TypeError(`advertisement packet is invalid: ${violation}`)
  return response
}

export function createBleDiscovery ({ central, logger, ...dependencies }) {
  const { clock } = dependencies
  const subscribers = new Set()
  const recordsByToken = new Map()
  const queriedAddresses = new Set()
  let cancelPolling = null

  const scanner = createBleScanner({
    ...dependencies,
    onScanResult ({ address, token }) {
      if (subscribers.size === 0) return
      const record = updateRecord({ address, token })
      if (record.advertisement) reportPeer(record)
      if (!record.advertisement || canStartPolling(record)) queryPeer(record)
    },
    onError: (error) => subscribers.forEach(({ onError }) => onError(error))
  })

  const listPolledRecords = () => [...recordsByToken.values()].filter(({ isPolled }) => isPolled)

  function canStartPolling ({ advertisement, isPolled }) {
    return Boolean(advertisement.hostCode) && !isPolled && listPolledRecords().length < MAX_POLLED_HOST_COUNT
  }

  function updateRecord ({ address, token }) {
    const record = recordsByToken.get(token) ?? { nextReportUs: -Infinity, nextQueryUs: -Infinity }
    // Private addresses rotate, while an open link keeps the address that it was made with.
    if (!record.isPolled || !central.hasClient(record.address)) record.address = address
    record.seenAtUs = clock.getMonotonicUs()
    recordsByToken.set(token, record)
    if (recordsByToken.size > MAX_RECORD_COUNT) recordsByToken.delete(recordsByToken.keys().next().value)
    return record
  }

  function reportPeer (record) {
    if (clock.getMonotonicUs() < record.nextReportUs) return
    record.nextReportUs = clock.getMonotonicUs() + REPORT_INTERVAL_US
    for (const { onPeer } of subscribers) onPeer({ address: record.address, advertisement: record.advertisement })
  }

  async function queryPeer (record) {
    const { address } = record
    const isBusy = queriedAddresses.has(address) || queriedAddresses.size === MAX_CONCURRENT_QUERY_COUNT
    if (isBusy || clock.getMonotonicUs() < record.nextQueryUs) return
    queriedAddresses.add(address)
    const response = await central.queryAdvertisement(address).then(parseResponse)
      .catch((error) => logger.warn(`advertisement query of ${address} failed`, error))
    queriedAddresses.delete(address)
    Object.assign(record, { isPolled: false, nextQueryUs: clock.getMonotonicUs() + QUERY_RETRY_DELAY_US })
    if (!response) return

    const { token, advertisement } = response
    const currentRecord = Object.assign(updateRecord({ address, token }), { advertisement, nextQueryUs: -Infinity })
    currentRecord.isPolled ||= canStartPolling(currentRecord)
    reportPeer(currentRecord)
  }

  function pollRecords () {
    for (const [token, record] of recordsByToken) {
      if (clock.getMonotonicUs() - record.seenAtUs > RECORD_LIFETIME_US) recordsByToken.delete(token)
      record.isPolled &&= central.hasClient(record.address)
    }
    listPolledRecords().forEach(queryPeer)
  }

  return {
    discover ({ onPeer, onError }) {
      const subscriber = { onPeer, onError }
      if (subscribers.add(subscriber).size === 1) {
        scanner.startScan()
        cancelPolling = scheduleInterval(clock, pollRecords, POLL_INTERVAL_MS)
      }

      return {
        stop () {
          if (!subscribers.delete(subscriber) || subscribers.size > 0) return
          scanner.stopScan()
          cancelPolling()
        }
      }
    }
  }
}
