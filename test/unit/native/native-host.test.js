// The rules that make the phone suite's host as strict as a phone.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { runInContext } from 'node:vm'

import { createNativeHost } from '#test/fakes/react-native/native-host.js'
import { installTimers } from '#test/fakes/react-native/timers.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

function createHost (platform) {
  const time = createVirtualTime()
  const host = createNativeHost({ time, device: { name: 'Phone', platform, clock: time.createClock() } })
  installTimers(host)
  return { host, time, evaluateCode: (code) => runInContext(code, host.context) }
}

test('an app cannot compile code, or use what Hermes lacks', () => {
  const { evaluateCode } = createHost('ios')
  assert.throws(() => evaluateCode('new Function("")'), { name: 'EvalError' })
  for (const name of ['Buffer', 'TextDecoder', 'WebAssembly', 'structuredClone', '[].toSorted']) {
    assert.equal(evaluateCode(`typeof ${name}`), 'undefined', name)
  }
})

test('an unknown native method throws, and counts as a crash even if the app catches it', () => {
  const { host } = createHost('ios')
  host.registerModule('Example', {})
  assert.throws(() => host.getModule('Example').getValue(), /Example\.getValue is not implemented/)
  assert.equal(host.crashes.length, 1)
})

test('results and errors belong to the app’s realm', async () => {
  const { host } = createHost('ios')
  host.registerModule('Example', {
    readFile: async () => ({ bytes: Buffer.of(1) }),
    writeFile: async () => { throw Object.assign(new Error('disk is full'), { code: 'ENOSPC' }) }
  })
  const { readFile, writeFile } = host.getModule('Example')
  assert.ok((await readFile()).bytes instanceof host.global.Uint8Array)
  await assert.rejects(writeFile(), (error) => error instanceof host.global.Error && error.code === 'ENOSPC')
})

for (const [platform, pausedCallCount] of [['ios', 1], ['android', 0]]) {
  test(`on ${platform}, a timer fires ${pausedCallCount} times while paused, and once in all`, async (context) => {
    const { host, time } = createHost(platform)
    const callback = context.mock.fn()
    host.global.setTimeout(callback, 100)
    for (const [state, expectedCallCount] of [['paused', pausedCallCount], ['active', 1]]) {
      host.activity.setState(state)
      await time.advanceClock(1000)
      assert.equal(callback.mock.callCount(), expectedCallCount)
    }
  })
}
