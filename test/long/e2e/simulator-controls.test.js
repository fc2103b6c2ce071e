// The simulator's controls and its layout. Each step continues the one before it.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { clickButton, getCard, waitForGuide } from '#test/e2e/support/page-driver.js'
import { openSimulator } from '#test/e2e/support/simulator.js'
import { getTake, recordSegment } from '#test/e2e/support/take-driver.js'
import { readLoopStates, writeVideoFiles } from '#test/e2e/support/video-files.js'

const OUTPUT_DIRECTORY = 'test-results/simulator'

test('the controls outside the phones', async (context) => {
  const { page, phones: [lead, camera], setUpShoot, skipAhead, close } = await openSimulator({ phones: [{}, {}] })
  context.after(close)
  const card = getCard(page, 'Phone 2')
  const selectOption = (name, label) => page.getByRole('combobox', { name }).selectOption({ label })
  await setUpShoot()
  await clickButton(card, 'More controls')

  await context.test('battery and range reach the Lead', async () => {
    await page.getByRole('slider', { name: 'Battery' }).fill('37')
    await lead.pressButton(/^Status: /)
    await lead.waitForText('37%')
    await lead.pressButton('Close')
    await clickButton(card, 'Out of range')
    await lead.screen.getByRole('button', { name: /^Camera 2,.*lost$/ }).waitFor()
    await clickButton(card, 'Out of range')
    await lead.screen.getByRole('button', { name: /^Camera 2,.*ready$/ }).waitFor()
  })

  await context.test('a Lead without Local Network says what to allow, until it is allowed', async () => {
    await clickButton(getCard(page, 'Phone 1'), 'More controls')
    await selectOption('Wi-Fi', 'No Local Network')
    await lead.waitForText('Allow Local Network on this device')
    await selectOption('Wi-Fi', 'On')
    await lead.screen.getByText('Allow Local Network').waitFor({ state: 'hidden' })
    await clickButton(card, 'More controls')
  })

  await context.test('with Wi-Fi lost, a take runs over Bluetooth through a skip, and its copy waits', async () => {
    await selectOption('Wi-Fi', 'Signal lost')
    await lead.getFrame().waitForFunction(() => window.app.runtime.hub.listPeers()[0].transport === 'ble')
    await camera.waitForText('In sync')
    await lead.pressButton('Roll')
    const isRecording = () => window.app.runtime.store.getState().recordings.active?.state === 'recording'
    for (const phone of [lead, camera]) await phone.getFrame().waitForFunction(isRecording)
    await skipAhead(20_000)
    await lead.pressButton('Cut')
    await lead.pressButton(/^Status: /)
    await lead.waitForText('Continue without camera 2')
    assert.equal((await getTake(lead)).status, 'receiving')
    await lead.pressButton('Close')

    await selectOption('Wi-Fi', 'On')
    await waitForGuide(page, 'press Export')
    assert.deepEqual((await getTake(lead)).clips.map(({ durationMs }) => durationMs >= 19_900), [true, true])
  })

  await context.test('a camera rebooted in a take with its clock set back resumes on the Lead’s time', async () => {
    const readClock = (phone) => phone.evaluateApp(({ runtime: { services: { clock } } }) =>
      ({ bootId: clock.getBootId(), wallTimeMs: clock.getWallTimeMs() }))
    const waitForRecording = () => camera.getFrame()
      .waitForFunction(() => window.app?.runtime.store.getState().recordings.active?.state === 'recording')
    const { bootId } = await readClock(camera)
    await lead.evaluateApp(({ runtime }) => runtime.controllers.session.startTake())
    await waitForRecording()
    await selectOption('Time of day', '5 min slow')
    await clickButton(page, 'Reboot')
    await camera.setControls({})
    await waitForRecording()

    const [cameraClock, leadClock] = [await readClock(camera), await readClock(lead)]
    assert.notEqual(cameraClock.bootId, bootId)
    assert.ok(leadClock.wallTimeMs - cameraClock.wallTimeMs >= 300_000)
    await lead.getFrame().waitForFunction((bootId) =>
      window.app.runtime.store.getState().clockEvidence.ids.some((id) => id.includes(bootId)), cameraClock.bootId)
    await lead.pressButton('Cut')
  })

  await context.test('the webcam replaces the scene', async () => {
    await selectOption('Picture', 'Webcam')
    // Chromium's test webcam is green, and the wall behind this angle is brown.
    await camera.getFrame().waitForFunction(() => {
      const context = new OffscreenCanvas(1, 1).getContext('2d')
      context.drawImage(document.querySelector('canvas'), -4, -100)
      const [red, green] = context.getImageData(0, 0, 1, 1).data
      return green > red + 80
    })
  })

  async function chooseVideoFile (name) {
    const chooserPromise = page.waitForEvent('filechooser')
    await page.getByRole('combobox', { name: 'Picture' }).press('End')
    await (await chooserPromise).setFiles(`${OUTPUT_DIRECTORY}/${name}`)
  }

  await context.test('a video file that cannot be decoded is refused with its cause', async () => {
    writeVideoFiles(OUTPUT_DIRECTORY)
    for (const [name, cause] of [
      ['notes.mp4', 'It is not an MP4'],
      ['prores.mov', 'This browser cannot decode its video codec, PRORES'],
      ['ac3.mp4', 'This browser cannot decode its audio codec, AC3'],
      ['damaged.mov', 'Its video is damaged']
    ]) {
      await chooseVideoFile(name)
      await page.getByRole('alert').getByText(`“${name}” cannot be used. ${cause}`).waitFor()
    }
    assert.equal(await page.getByRole('combobox', { name: 'Picture' }).locator(':checked').textContent(), 'Webcam')
  })

  await context.test('a video file is recorded in a loop with its audio, and core indexes the proxy', async () => {
    await chooseVideoFile('loop.mov')
    await page.getByRole('option', { name: 'loop.mov' }).waitFor({ state: 'attached' })
    await lead.pressButton('Roll')
    await recordSegment(lead, 2_500_000)
    await lead.pressButton('Cut')
    await lead.getButton('Edit take 3').waitFor()

    const { clips } = Object.values((await lead.getState()).takes.entities).find(({ number }) => number === 3)
    const { proxyPath, proxyBytesTotal } = clips.find(({ slot }) => slot === 2)
    const outputPath = `${OUTPUT_DIRECTORY}/proxy.mp4`
    await lead.saveMediaFile(proxyPath, outputPath)
    // Only core's indexer appends its `moov` to the received bytes.
    assert.equal(readFileSync(outputPath).lastIndexOf('moov'), proxyBytesTotal + 4)

    const states = readLoopStates(outputPath)
    const changeCount = states.slice(1).filter(({ isWhite }, index) => isWhite !== states[index].isWhite).length
    const mismatchCount = states.filter(({ isWhite, hasTone }) => isWhite !== hasTone).length
    assert.ok(
      changeCount >= 3 && Math.abs(changeCount - states.length / 15) <= 1, `${changeCount} in ${states.length} frames`
    )
    assert.ok(mismatchCount <= changeCount + 1, `the tone differs from the video in ${mismatchCount} frames`)
  })

  await context.test('a narrow window shows one phone at full size', async () => {
    await page.setViewportSize({ width: 390, height: 844 })
    await clickButton(page, 'Phone 2')
    const screen = page.locator('iframe:visible')
    assert.deepEqual([await screen.getAttribute('name'), (await screen.boundingBox()).width], ['phone-2', 390])
  })

  await context.test('Reset gives four new phones', async () => {
    const previousId = (await lead.getState()).devices.localDevice.id
    await clickButton(page, 'Reset')
    await clickButton(page.getByRole('dialog'), 'Reset')
    await page.getByRole('button', { name: 'Phone 4' }).waitFor()
    await lead.waitForText('Use this phone as')
    const { devices, takes } = await lead.getState()
    assert.notEqual(devices.localDevice.id, previousId)
    assert.deepEqual(takes.ids, [])
  })
})
