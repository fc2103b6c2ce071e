// Each step of pairing on the small phone, in both orientations, with the largest text and long names. What fits there
// also fits the tablet.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { applyFontScale, assertInView } from '#test/e2e/support/live-layout.js'
import { listLayoutDefects } from '#test/e2e/support/page-layout.js'
import { openPairingScreens, startSimulator } from '#test/e2e/support/pairing-driver.js'

const NAMES = ['Phone 1 of Alexandria (second studio)', 'Interview guest by the far bay window']

/** `locators` must be in view without any scrolling. */
async function assertStepLayout (phone, locators) {
  for (const isLandscape of [true, false]) {
    await phone.setControls({ isLandscape })
    await applyFontScale(phone, 2)
    assert.deepEqual(await listLayoutDefects(phone, { userTexts: NAMES }), [])
    for (const locator of locators) await assertInView(locator)
  }
}

const getCode = (phone, name) => phone.screen.getByRole('img', { name })

test('each code is in view, and Confirm is never in view without its code', async (context) => {
  const { phones } = await startSimulator(context, NAMES.map(() => ({ model: 'smallPhone', maxLiveFps: 0.2 })))
  const [host, joiner] = phones
  for (const [index, phone] of phones.entries()) {
    await phone.evaluateApp(({ runtime }, name) => runtime.controllers.devices.renameLocalDevice(name), NAMES[index])
  }

  await openPairingScreens(host, joiner, /^Remote/)
  await host.waitForText(NAMES[1])
  await assertStepLayout(host, [getCode(host, 'Host code')])
  await joiner.getButton(/host code/).waitFor()
  await assertStepLayout(joiner, [joiner.screen.getByText(NAMES[0])])

  await joiner.pressButton(/host code/)
  await host.getButton('Confirm').waitFor()
  await assertStepLayout(host, [getCode(host, 'Confirmation code'), ...['Confirm', 'Codes differ'].map(host.getButton)])
  await joiner.pressButton('Confirm')
  await joiner.waitForText(/^Waiting for /)
  await assertStepLayout(joiner, [getCode(joiner, 'Confirmation code'), joiner.getButton('Reject')])

  await host.pressButton('Reject')
  await joiner.waitForText('Pairing was rejected')
  await assertStepLayout(joiner, [joiner.screen.getByText('Pairing was rejected')])
})
