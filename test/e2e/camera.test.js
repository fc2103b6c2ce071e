// A camera on its own, through the UI. Each step continues the one before it.

import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { assertControlLayout } from './support/layout-check.js'
import { openSimulator } from './support/simulator.js'
import { createStripDriver } from './support/strip-driver.js'
import { recordSegment } from './support/take-driver.js'
import { probeStreams } from './support/video-probe.js'

const RECORDING_PATH = 'test-results/camera/ssd-recording.mov'

describe('the Camera screen', () => {
  let simulator, phone
  const getOptions = (title) => phone.screen.getByRole('radiogroup', { name: title, exact: true }).getByRole('radio')
  const selectOption = (title, label) => getOptions(title).getByText(label, { exact: true }).click()

  before(async () => {
    simulator = await openSimulator({ phones: [{ model: 'smallPhone', hasUsbMicrophone: true }] })
    ;[phone] = simulator.phones
    await phone.pressButton(/^Camera/)
  })
  after(() => simulator?.close())

  test('recording to an SSD needs a mounted drive', async () => {
    await phone.pressButton('Pro')
    await selectOption('Record to', 'USB-C SSD')
    await phone.waitForText('The drive is not connected')

    await phone.setControls({ isDriveMounted: true })
    await selectOption('Record to', 'USB-C SSD')
    await phone.waitForText(/^SSD \d+ GB/)
  })

  test('every pro setting and the microphone reach the camera, also after a restart', async () => {
    const choices = [['Resolution', '1080p'], ['Frame rate', '25'], ['Colour', 'Log 2'], ['Codec', 'ProRes 422 HQ']]
    for (const choice of choices) await selectOption(...choice)

    const strip = createStripDriver(simulator, phone)
    await phone.pressButton('Lens, ISO, shutter, WB, focus')
    await strip.getCell('Shutter, A 1/60').click()
    await phone.screen.getByRole('switch', { name: 'Auto Shutter' }).click()
    await strip.getCell('Shutter, 150°').waitFor()
    await phone.pressButton('Shutter angle, change to speed')
    for (const [label, valueText] of [['WB', '10000K'], ['Tint', '+150'], ['Focus', '1.00']]) {
      await strip.openControl(label)
      await strip.dragRulerUntil(label, valueText)
    }
    for (const [label, option] of [['Mic', 'USB-C microphone'], ['Lens', 'Telephoto']]) {
      await strip.openControl(label)
      await selectOption(label, option)
    }
    await strip.getCell('Lens, Tele').waitFor()
    await phone.pressButton('Close')

    await phone.restartApp()
    await phone.pressButton(/^Camera/)
    await phone.waitForText('ISO 400 1/60 10000K MF')
    await phone.waitForText('1080p 25 Log 2')
    const { codec, lensId, tint, focus, micId } = (await phone.getState()).camera.settings
    assert.deepEqual({ codec, lensId, tint, focus }, { codec: 'ProRes422HQ', lensId: 'telephoto', tint: 150, focus: 1 })
    assert.notEqual(micId, 'built-in')
  })

  test('the controls fit a 360 dp phone in both orientations', async () => {
    await assertControlLayout(phone)
    await phone.setControls({ isLandscape: true })
    await assertControlLayout(phone)
  })

  test('pulling the SSD stops the take and keeps a file that plays', async () => {
    await phone.pressButton('Record')
    await recordSegment(phone, 2_500_000)
    await phone.setControls({ isDriveMounted: false })
    await phone.screen.getByRole('button', { name: 'Record', exact: true }).waitFor()
    await phone.setControls({ isDriveMounted: true })

    const path = await phone.getFrame().waitForFunction(() =>
      Object.values(window.app.runtime.store.getState().recordings.entities)
        .find(({ status }) => status === 'complete')?.path)
    await phone.saveMediaFile(await path.jsonValue(), RECORDING_PATH)
    assert.ok(probeStreams(RECORDING_PATH).video.duration >= 1)
  })

  test('after a minute in the background it asks before it records again', async () => {
    await phone.pressButton('Record')
    await recordSegment(phone, 1_500_000)
    await phone.setControls({ isInBackground: true })
    await simulator.skipAhead(61_000)
    await phone.setControls({ isInBackground: false })

    await phone.waitForText(/This phone kept 0:\d\d of it/)
    await phone.pressButton('End take')
    await phone.getButton('Record').waitFor()
  })

  test('an Android phone records on in the background, under a notification', async () => {
    await phone.setControls({ platform: 'android' })
    await phone.restartApp()
    for (const name of [/^Camera/, 'Record']) await phone.pressButton(name)
    await recordSegment(phone, 500_000)
    await phone.setControls({ isInBackground: true })
    await recordSegment(phone, 2_000_000)
    await simulator.page.locator('.phone-cover').getByText('Recording', { exact: true }).waitFor()
    await phone.setControls({ isInBackground: false })
    await phone.pressButton('Stop recording')
    await phone.getFrame().waitForFunction(() => Object.values(window.app.runtime.store.getState().recordings.entities)
      .every(({ status }) => status === 'complete'))
  })

  test('a basic phone is offered only what it has', async () => {
    await phone.setControls({ cameraProfile: 'basic' })
    await phone.restartApp()
    await phone.pressButton(/^Camera/)
    await phone.pressButton('Pro')
    await getOptions('Codec').first().waitFor()
    assert.deepEqual(await getOptions('Colour').allInnerTexts(), ['SDR'])
    assert.deepEqual(await getOptions('Codec').allInnerTexts(), ['HEVC'])
    assert.ok(!(await getOptions('Frame rate').allInnerTexts()).includes('240'))

    await phone.pressButton('Close')
    await phone.screen.getByRole('switch', { name: 'Photo' }).click()
    await phone.pressButton('Pro')
    await selectOption('Aspect', '1:1')
    assert.deepEqual(await getOptions('Size').allInnerTexts(), ['12 MP'])
  })

  test('photo mode takes a photo in the chosen aspect', async () => {
    await phone.pressButton('Close')
    const frame = await phone.screen.getByRole('img', { name: '1:1 frame' }).boundingBox()
    assert.ok(
      frame.width > 100 && Math.abs(frame.width - frame.height) < 1, `the frame is ${frame.width}×${frame.height}`
    )
    const preview = phone.screen.getByRole('group', { name: 'Viewfinder' }).locator('canvas').first()
    await preview.evaluate((canvas) => new Promise(function checkShape (resolve) {
      if (Math.min(canvas.width, canvas.height) === 480) resolve()
      else requestAnimationFrame(() => checkShape(resolve))
    }))
    assert.equal(await phone.screen.getByText('The photo fills this frame').count(), 0)
    const setGrid = (isOn) =>
      phone.evaluateApp(({ runtime }, isOn) => runtime.controllers.monitoring.setToolEnabled('grid', isOn), isOn)
    await setGrid(true)
    const column = await phone.screen.getByRole('img', { name: 'Grid of thirds' }).locator('div').first().boundingBox()
    assert.ok(Math.abs(3 * column.width - frame.width) < 2 && Math.abs(column.height - frame.height) < 2)
    await setGrid(false)
    await phone.pressButton('Take a photo')
    await simulator.page.getByRole('button', { name: 'Photo library (1)' }).waitFor()
    const { width, height } = Object.values((await phone.getState()).recordings.entities)
      .find(({ type }) => type === 'photo')
    assert.equal(width, height)
  })

  test('a rendering error never stops the recording, and a page that fails again can be left', async () => {
    const setRenderFailure = (isFailing) => phone.evaluateApp(({ runtime }, isFailing) => {
      runtime.controllers.session.getTimecodeFrame = () => isFailing ? Symbol('invalid frame') : null
    }, isFailing)

    await phone.screen.getByRole('switch', { name: 'Photo' }).click()
    await phone.pressButton('Record')
    await recordSegment(phone, 300_000)
    const id = (await phone.getState()).recordings.ids.at(-1)
    await setRenderFailure(true)
    await phone.waitForText('This screen could not be shown')
    await setRenderFailure(false)
    await phone.pressButton('Go back')
    await phone.waitForText(/^REC /)

    await setRenderFailure(true)
    for (const name of ['Go back', 'Leave the shoot']) await phone.pressButton(name)
    assert.equal((await phone.getState()).recordings.entities[id].status, 'recording')
    await phone.pressButton('Stop and leave')
    await phone.screen.getByRole('tab', { name: 'Shoot' }).waitFor()
    await phone.getFrame().waitForFunction((id) =>
      window.app.runtime.store.getState().recordings.entities[id].status === 'complete', id)
    for (const text of simulator.consoleErrors.splice(0)) assert.match(text, /Symbol/)
  })
})
