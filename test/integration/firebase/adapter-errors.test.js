import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { test } from 'node:test'

import { createFirebaseSeatLoans } from '#platform/seat-loans/firebase-seat-loans.js'

const UNREACHABLE = { code: 'seat-loan/unreachable' }
const FAILURES = [
  ['a dropped connection', (response) => response.destroy(), UNREACHABLE],
  ["a captive portal's page", (response) => response.end('<h1>Sign in to the Wi-Fi</h1>'), UNREACHABLE],
  ["a captive portal's status", (response) => response.writeHead(511).end(), UNREACHABLE],
  ['an unavailable service', (response) => response.writeHead(503).end(),
    { code: 'seat-loan/refused', params: { errorCode: 'unavailable', reason: null } }],
  ['an HTTP 500 without JSON', (response) => response.writeHead(500).end('Server Error'),
    { code: 'seat-loan/refused', params: { errorCode: 'internal', reason: null } }],
  ['a function that is not deployed', (response) => response.writeHead(404).end(),
    { code: 'seat-loan/refused', params: { errorCode: 'not-found', reason: null } }],
  ['an exception in the function',
    (response) => response.writeHead(500).end('{"error":{"message":"INTERNAL","status":"INTERNAL"}}'),
    { code: 'seat-loan/refused', params: { errorCode: 'internal', reason: null } }]
]

for (const [name, sendResponse, expected] of FAILURES) {
  test(`${name} is ${expected.code}`, async (context) => {
    const server = createServer((request, response) => sendResponse(response)).listen(0, '127.0.0.1')
    context.after(() => server.close().closeAllConnections())
    await once(server, 'listening')
    const address = { host: '127.0.0.1', port: server.address().port }
    const loadSettings = async () =>
      ({ projectId: 'demo-errors', emulators: { functions: address, firestore: address } })

    await assert.rejects(createFirebaseSeatLoans({ loadSettings }).redeemSeatLoan({}), expected)
  })
}

test('a build without a project id reports that it has none', async () => {
  const seatLoans = createFirebaseSeatLoans({ loadSettings: async () => ({ projectId: '' }) })
  const listenerError = new Promise((resolve, reject) =>
    seatLoans.subscribeLoans({ codes: [], onLoan: resolve, onError: reject }))

  await assert.rejects(listenerError, { code: 'seat-loan/not-configured' })
  await assert.rejects(seatLoans.createSeatLoan({}), { code: 'seat-loan/not-configured' })
})
