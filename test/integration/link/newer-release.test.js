// A hub whose table of message types is a newer release's, connected to one with this release's.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { COUNT_SCHEMA, defineEnum, defineObject } from '#core/foundation/common/schema.js'
import { createLinkDevice } from '#test/support/link-device.js'
import { createLinkRig } from '#test/support/link-rig.js'

const defineCommand = (schema) => ({ channel: 'control', isCommand: true, schema, resultSchema: schema })

const CURRENT_TYPES = { 'test/move': defineCommand(defineObject({ side: defineEnum(['left']) })) }
const NEWER_TYPES = {
  'test/move': defineCommand(defineObject({ side: defineEnum(['left', 'right']) }, { speed: COUNT_SCHEMA })),
  'test/zoom': defineCommand(defineObject({}))
}

async function connectReleases () {
  const rig = createLinkRig({ messageTypes: CURRENT_TYPES })
  const current = rig.addDevice('camera')
  const newer = createLinkDevice({ ...rig.addDevice('deck'), messageTypes: NEWER_TYPES })
  await rig.connectDevices(current, newer)

  const runCommand = (sender, type, body) =>
    rig.time.advanceUntilSettled(sender.hub.sendCommand((sender === newer ? current : newer).id, type, body))

  function assertStillConnected () {
    assert.deepEqual(
      [current, newer].map(({ hub, logger }) => [hub.listPeers().length, logger.warnings]), [[1, []], [1, []]]
    )
    rig.assertNoErrors()
  }
  return { current, newer, runCommand, assertStillConnected }
}

test('a command with an unknown type or enum value is unsupported, and an unknown field is stripped', async () => {
  const { current, newer, runCommand, assertStillConnected } = await connectReleases()
  current.hub.onCommand('test/move', ({ body }) => body)

  await assert.rejects(runCommand(newer, 'test/zoom', {}), { code: 'link/command-unsupported' })
  await assert.rejects(runCommand(newer, 'test/move', { side: 'right' }), { code: 'link/command-unsupported' })
  assert.deepEqual(await runCommand(newer, 'test/move', { side: 'left', speed: 3 }), { side: 'left' })
  assertStillConnected()
})

test('a result loses its unknown fields, and one with an unknown enum value fails only its command', async () => {
  const { current, newer, runCommand, assertStillConnected } = await connectReleases()
  const results = [{ side: 'left', speed: 3 }, { side: 'right' }]
  newer.hub.onCommand('test/move', () => results.shift())

  assert.deepEqual(await runCommand(current, 'test/move', { side: 'left' }), { side: 'left' })
  await assert.rejects(runCommand(current, 'test/move', { side: 'left' }), { code: 'link/command-unsupported' })
  assertStillConnected()
})
