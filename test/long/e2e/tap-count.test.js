// The taps from two home screens to a cut take. Each count is that of release 1.0.0, and no feature may raise it.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startSimulator } from '#test/e2e/support/pairing-driver.js'
import { getTake, recordSegment } from '#test/e2e/support/take-driver.js'

/** Counts every touch on every phone, including any that a driver adds. */
function installTapCounter () {
  window.addEventListener('pointerdown', () => { window.top.tapCount++ }, { capture: true })
}

for (const isLandscape of [false, true]) {
  const orientation = isLandscape ? 'landscape' : 'portrait'

  test(`in ${orientation}, pairing takes 7 taps, Last shoot 2, and Roll, a switch and Cut 1 each`, async (context) => {
    const { page, phones } = await startSimulator(context, [{ isLandscape }, { isLandscape }])
    const [lead, camera] = phones

    async function countTaps (runSteps) {
      await page.evaluate(() => { window.tapCount = 0 })
      await runSteps()
      return page.evaluate(() => window.tapCount)
    }

    const waitForCamera = (state) => lead.getButton(`Camera 2, Phone 2, ${state}`).waitFor()
    const countPress = (name, cameraState) =>
      countTaps(() => lead.pressButton(name).then(() => waitForCamera(cameraState)))
    const installCounters = () => Promise.all(phones.map((phone) => phone.getFrame().evaluate(installTapCounter)))

    await installCounters()
    const tapCounts = {
      pair: await countTaps(async () => {
        for (const name of [/^Lead Camera/, /^Camera 2,/]) await lead.pressButton(name)
        for (const name of [/^Camera/, 'Join a shoot', /^Phone 1, host code/, 'Confirm']) await camera.pressButton(name)
        await lead.pressButton('Confirm')
        await waitForCamera('ready')
      }),
      start: await countPress('Roll', 'rec'),
      switch: await recordSegment(lead, 500_000).then(() => countPress(/^Camera 2,/, 'on air')),
      stop: await recordSegment(lead, 500_000).then(() => countPress('Cut', 'ready'))
    }
    await lead.getButton('Edit take 1').waitFor()
    assert.deepEqual((await getTake(lead)).switches.map(({ slot }) => slot), [2])

    for (const phone of phones) await phone.restartApp()
    await installCounters()
    tapCounts.lastShoot = await countTaps(async () => {
      for (const phone of phones) await phone.pressButton(/Camera with /)
      await waitForCamera('ready')
    })
    assert.deepEqual(tapCounts, { pair: 7, start: 1, switch: 1, stop: 1, lastShoot: 2 })
  })
}
