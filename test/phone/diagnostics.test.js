import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startPhone } from './support/phone-rig.js'

test('an uncaught exception still ends the app, and is in Diagnostics at the next launch', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'android', isLandscape: false })
  const { crashes, global, runTask } = phone.app.host
  runTask(() => global.ErrorUtils.reportFatalError(new TypeError('take is undefined')))
  await time.advanceUntil(() => crashes.length > 0)
  assert.match(crashes.pop().message, /take is undefined/)
  assert.match(phone.app.logs.pop().message, /take is undefined/)

  await phone.startApp()
  await phone.pressElement('tab', 'Settings')
  await phone.pressButton(/^Diagnostics/)
  await phone.waitForText(/TypeError: take is undefined/)
})
