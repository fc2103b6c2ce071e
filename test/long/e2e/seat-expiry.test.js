// A borrowed seat's end through the UI. Each subtest continues from the state that the previous one left.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS } from '#core/device/entitlement/loan-rules.js'
import { openFromTab, redeemCode, warmUpFunctions } from '#test/e2e/support/seat-driver.js'
import { openSimulator } from '#test/e2e/support/simulator.js'
import { recordSegment } from '#test/e2e/support/take-driver.js'
import { accessLoans, buildCreateRequest, seatLoans } from '#test/integration/firebase/emulator-rig.js'

/** Changes the clock as a user does, in the system's settings. */
async function setWallOffset (phone, wallOffsetMs) {
  await phone.setControls({ isInBackground: true, wallOffsetMs })
  await phone.setControls({ isInBackground: false })
}

test('a borrowed seat ends', { timeout: 300_000 }, async (context) => {
  await warmUpFunctions()
  const { loan: { code } } = await seatLoans.createSeatLoan({ ...await buildCreateRequest(), days: 1 })
  const simulator = await openSimulator({ phones: [{ isPro: false }, {}, {}] })
  context.after(simulator.close)
  const [lead, ...cameras] = simulator.phones
  const setWifi = (wifi) => Promise.all(cameras.map((camera) => camera.setControls({ wifi })))

  await context.test('offline and in mid-take: after a warning, and without stopping the take', async () => {
    await redeemCode(lead, code)
    await lead.pressButton('Done')
    await lead.setControls({ isOffline: true })
    await setWallOffset(lead, DAY_MS - 600_000)
    await simulator.setUpShoot()
    await lead.waitForText(/Your borrowed seat ends in (9|10)\smin/)

    await setWifi('lost')
    await lead.pressButton('Roll')
    await recordSegment(lead, 1_000_000)
    await setWallOffset(lead, DAY_MS + 600_000)
    await lead.waitForText('Your borrowed seat has ended')
    for (const camera of cameras) await camera.getButton('Stop recording').waitFor()
    await recordSegment(lead, 2_000_000)
    await lead.pressButton('Cut')
    await lead.pressButton('Roll')
    for (const phone of simulator.phones) await phone.waitForText('Lead Camera needs Pro')
  })

  await context.test('Last shoot still collects every camera’s copy', async () => {
    await lead.restartApp()
    await setWifi('on')
    await lead.pressButton(/Copies are waiting/)
    await lead.getFrame().waitForFunction(() =>
      Object.values(window.app.runtime.store.getState().takes.entities)[0].status === 'ready')
    const [take] = Object.values((await lead.getState()).takes.entities)
    assert.deepEqual([...new Set(take.clips.map(({ slot }) => slot))].sort(), [1, 2, 3])

    await lead.restartApp()
    await lead.pressButton(/^Lead Camera with/)
    await lead.waitForText('Lead Camera needs Pro')
    await lead.pressButton('Not now')
  })

  await context.test('a clock set back does not restore it, but the server does if the clock was wrong', async () => {
    await setWallOffset(lead, 0)
    await openFromTab(lead, 'Settings', 'Tallycut Pro')
    await lead.waitForText('Your borrowed seat has ended')
    await lead.setControls({ isOffline: false })
    await lead.pressButton('Check with the server')
    await lead.waitForText(/^Pro until/)
  })

  await context.test('while the app is closed: the next launch says so, and the server confirms it', async () => {
    await lead.restartApp()
    await accessLoans((loans) => loans.doc(code).update({ expiresAt: new Date() }))
    await lead.setControls({ wallOffsetMs: 2 * DAY_MS })
    await lead.restartApp()
    await lead.waitForText('Your borrowed seat has ended')

    await setWallOffset(lead, -2 * DAY_MS)
    await openFromTab(lead, 'Settings', 'Tallycut Pro')
    await lead.waitForText('One camera, and takes of up to 3 minutes')
    await lead.getButton('Check with the server').waitFor({ state: 'detached' })
    await lead.waitForText('One camera, and takes of up to 3 minutes')
  })
})
