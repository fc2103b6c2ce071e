import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DOUBLE_TAP_MS } from '#views/styles/tokens.js'

import { startPhone } from './support/phone-rig.js'
import { listLaneSlots } from './support/shoot-steps.js'

// Each throws `error` in the app, by one of the paths on which native code calls JavaScript.
const ERROR_SOURCES = {
  timer: ({ global }, error) => global.setTimeout(() => { throw error }, 10),
  microtask: ({ global }, error) => global.queueMicrotask(() => { throw error }),
  event ({ global, emitEvent }, error) {
    global.__rctDeviceEventEmitter.addListener('testEvent', () => { throw error })
    emitEvent('testEvent')
  }
}

for (const platform of ['android', 'ios']) {
  test(`${platform}: a take records through uncaught exceptions, which Diagnostics lists`, async (context) => {
    const { phone, time } = await startPhone(context, { platform, tier: 'pro', isLandscape: false })
    const { host, logs } = phone.app
    for (const name of [/^Lead Camera/, 'Roll']) await phone.pressButton(name)
    await phone.waitForText(/^REC /)

    for (const [name, throwError] of Object.entries(ERROR_SOURCES)) {
      throwError(host, new host.global.TypeError(`the ${name} failed`))
      await time.advanceClock(700)
      assert.deepEqual(host.crashes, [])
      const errorIndex = logs.findIndex(({ level }) => level === 'error')
      assert.match(logs.splice(errorIndex, 1)[0].message, new RegExp(`the ${name} failed`))
    }

    await phone.waitForText('REC 0:03')
    for (const name of ['Cut', 'Edit take 1']) await phone.pressButton(name)
    await phone.waitUntil(() => listLaneSlots(phone).length === 1)
    await phone.pressButton('Back')
    await time.advanceClock(DOUBLE_TAP_MS)
    await phone.pressButton('Back')
    await phone.pressElement('tab', 'Settings')
    await phone.pressButton(/^Diagnostics/)
    for (const name of Object.keys(ERROR_SOURCES)) await phone.waitForText(new RegExp(`TypeError: the ${name} failed`))
  })
}

test('a take records through a rendering error in the outermost component', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'ios', tier: 'pro', isLandscape: false })
  const { host, logs, viewTree } = phone.app
  for (const name of [/^Lead Camera/, 'Roll']) await phone.pressButton(name)
  await phone.waitForText('REC 0:01')

  // SafeAreaProvider reads the event's insets in a state updater, which React runs while it renders.
  const provider = [...host.mountedViews.keys()].map(viewTree.findView)
    .find(({ name }) => name === 'RNCSafeAreaProvider')
  provider.emitEvent('onInsetsChange', { insets: null, frame: null })
  await time.advanceClock(2000)
  assert.deepEqual(host.crashes, [])
  const errorLogs = logs.splice(0).filter(({ level }) => level === 'error')
  assert.ok(errorLogs.length > 0 && errorLogs.every(({ message }) => /null/.test(message)))

  await phone.pressButton('Try again')
  await phone.waitForText('REC 0:04')
  for (const name of ['Cut', 'Edit take 1']) await phone.pressButton(name)
  await phone.waitUntil(() => listLaneSlots(phone).length === 1)
})
