import assert from 'node:assert/strict'
import { once } from 'node:events'
import { request } from 'node:http'
import { test } from 'node:test'

import { startPageServer } from '#desktop/server/page-server.js'
import { createDesktopRig } from '#test/support/desktop-rig.js'

test('the page is on loopback, and refuses other accounts, sites, hosts and bad arguments', async (context) => {
  const rig = await createDesktopRig(context)
  const { url, close } = await startPageServer({ createCompanion: () => rig, logger: rig.services.logger, port: 0 })
  context.after(close)
  const ownHeaders = { origin: new URL(url).origin }
  const reboundHost = `other.example:${new URL(url).port}`
  const cases = [
    [200, 'GET /', { 'sec-fetch-site': 'cross-site' }],
    [200, 'GET /api/state', {}],
    [200, 'POST /api/importGroups', ownHeaders, '[]'],
    [401, 'GET /api/state?', {}],
    [401, `GET /api/state?token=${'0'.repeat(32)}`, {}],
    [401, `GET /api/thumbnail?token=${'%C3%A9'.repeat(32)}`, {}],
    [401, 'POST /api/importDirectory?token=', ownHeaders, JSON.stringify(rig.directory)],
    [204, 'GET /api/thumbnail', {}],
    [403, 'POST /api/importGroups', {}, '[]'],
    [403, 'POST /api/importGroups', { origin: 'http://other.example' }, '[]'],
    [403, 'POST /api/importGroups', { origin: 'http://127.0.0.1:1' }, '[]'],
    [403, 'POST /api/importGroups', { origin: `http://${reboundHost}`, host: reboundHost }, '[]'],
    [403, 'GET /api/state', { host: reboundHost }],
    [403, 'GET /api/state', { origin: 'null' }],
    [403, 'GET /api/state', { 'sec-fetch-site': 'same-site' }],
    [400, 'POST /api/importGroups', ownHeaders, '{'],
    [400, 'POST /api/deletePhone', ownHeaders, '"../x"'],
    [404, 'POST /api/constructor', ownHeaders, 'null'],
    [404, 'GET /api/confirmCode', {}],
    [404, 'GET /../package.json', {}]
  ]
  assert.match(url, /^http:\/\/127\.0\.0\.1:\d+\/\?token=[0-9a-f]{32}$/)
  for (const [expectedStatus, line, headers, body] of cases) {
    const [method, target] = line.split(' ')
    const path = target.includes('?') ? target : target + new URL(url).search
    const [response] = await once(request(url, { method, path, headers, agent: false }).end(body), 'response')
    response.destroy()
    assert.equal(response.statusCode, expectedStatus, `${line} with ${JSON.stringify(headers)}`)
    assert.match(response.headers['content-security-policy'], /frame-ancestors 'none'/)
  }
})
