// The Lead's switcher through the UI. Each step continues the one before it.

import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'

import { installRenderRecorder } from './support/render-recorder.js'
import { openSimulator } from './support/simulator.js'
import { assertFrameSlots, exportTake, getTake, recordSegment } from './support/take-driver.js'

const EXPORT_PATH = 'test-results/switcher/export.mp4'
const TALLY_COLOR = 'rgb(255, 74, 48)'
const MAX_RENDER_SAMPLES = 4

const getTally = (phone) => phone.screen.getByRole('status').getByText('On air')

/** Resolves to the sorted names of the components that render during five preview frames and at least one tick. */
async function sampleRenderedNames (phone) {
  const frame = phone.getFrame()
  await frame.evaluate(() => { window.renderedNames = [] })
  await frame.waitForFunction(() => window.renderedNames.includes('TimecodeText') &&
    window.renderedNames.filter((name) => name === 'PreviewImage').length >= 5)
  const names = new Set(await frame.evaluate(() => window.renderedNames))
  // The first is the preview's own "Not live" mark, and the second is inside react-native-web's Text.
  for (const name of ['StaleOverlay', 'LocaleProvider']) names.delete(name)
  return [...names].sort()
}

describe('the live switcher', () => {
  let simulator, lead, camera

  before(async () => {
    const phones = [{ isLandscape: true }, { isLandscape: true, batteryPct: 9, maxLiveFps: 5 }]
    simulator = await openSimulator({ phones, initScript: installRenderRecorder })
    ;[lead, camera] = simulator.phones
    await simulator.setUpShoot()
  })
  after(() => simulator?.close())

  test('before Roll, the Lead names a problem, renames a camera across a rotation and sets its fps', async () => {
    await lead.waitForText('Camera 2 has 9% battery')
    await lead.pressButton('Shoot setup')
    await lead.pressButton('Rename Phone 2')
    await lead.screen.getByLabel('Name', { exact: true }).fill('Guest')
    for (const isLandscape of [false, true]) await lead.setControls({ isLandscape })
    await lead.pressButton('Save')
    await lead.screen.getByRole('radio', { name: '23.98' }).click()
    await lead.pressButton('Close')

    await lead.getButton('Camera 2, Guest, ready').waitFor()
    await camera.waitForText('4K 23.98')
  })

  test('a tap on a preview enlarges it without switching', async () => {
    await lead.pressButton('Preview 2, Guest')
    await lead.getFrame().waitForFunction(() =>
      [...document.images].some((image) => image.complete && image.width > 400))
    await lead.pressButton('Close')
    await lead.getButton('Camera 1, Phone 1, opens').waitFor()
  })

  test('preview frames and timecode ticks render no other component', async () => {
    const expectedNames = ['AppText', 'PreviewImage', 'TimecodeText']
    await lead.screen.getByText('Not live').waitFor({ state: 'detached' })
    // A status message or a late layout also renders, in one sample. A render that frames or ticks cause is in all.
    let names = await sampleRenderedNames(lead)
    for (let sampleCount = 1; sampleCount < MAX_RENDER_SAMPLES && names.length > expectedNames.length; sampleCount++) {
      const nextNames = await sampleRenderedNames(lead)
      names = names.filter((name) => nextNames.includes(name))
    }
    assert.deepEqual(names, expectedNames)
  })

  test('a Grid tile switches, On air follows, and a countdown shows on both phones until it is cancelled', async () => {
    for (const name of ['View: Mine', /^Camera 2,/]) await lead.pressButton(name)
    await lead.screen.getByRole('group', { name: 'Large picture of camera 2' }).waitFor()
    for (const name of ['View: On air', 'Picture 1, Phone 1', 'View: Grid', 'Shoot setup']) await lead.pressButton(name)
    await lead.getButton('Camera 1, Phone 1, opens').waitFor()

    const countdownOptions = lead.screen.getByRole('radiogroup', { name: 'Countdown' })
    await countdownOptions.getByRole('radio', { name: '10 s' }).click()
    await lead.pressButton('Roll')
    // After a second of the countdown, the next Roll cannot count as the second half of a double tap.
    // The page presses Cancel in the task that sees both counts, so a slow test process cannot outlast the countdown.
    await camera.getFrame().waitForFunction(() => {
      const isCounting = ({ document }) => /^Rolling in \d$/
        .test(document.querySelector('[aria-label^="Rolling in"]')?.ariaLabel)
      if (![window, window.parent.frames['phone-1']].every(isCounting)) return false
      document.querySelector('[aria-label="Cancel the countdown"]').click()
      return true
    })
    await lead.getButton('Roll').waitFor()
    await countdownOptions.getByRole('radio', { name: 'Off' }).click()
    await lead.pressButton('Close')
  })

  test('with JavaScript busy, a switch has the frame of the touch-down, and is red in the next paint', async () => {
    await lead.pressButton('Roll')
    await getTally(lead).waitFor()
    await lead.pressButton('Preview 2, Guest')
    await getTally(lead).waitFor({ state: 'detached' })
    await lead.pressButton('Close')
    const button = lead.getButton('Camera 2, Guest, rec')
    await button.evaluate((element) => {
      window.touchResult = new Promise((resolve) => window.addEventListener('mousedown', ({ timeStamp }) => {
        const { controllers, services } = window.app.runtime
        const touchUs = controllers.session.convertToSessionUs(services.clock.convertEventTimestampToUs(timeStamp))
        while (performance.now() < timeStamp + 200);
        requestAnimationFrame(() => resolve({ touchUs, color: getComputedStyle(element).backgroundColor }))
      }, { capture: true, once: true }))
    })
    await button.hover()
    await simulator.page.mouse.down()
    const { touchUs, color } = await lead.getFrame().evaluate(() => window.touchResult)
    await getTally(camera).waitFor()
    await simulator.page.mouse.up()

    const { header, lastSwitch } = (await lead.getState()).session.take
    assert.equal(lastSwitch.atFrame, convertUsToFrame(touchUs - header.startUs, header.fps))
    assert.equal(color, TALLY_COLOR)
    assert.equal(await getTally(lead).count(), 0)
  })

  test('Undo takes a switch back, a tap on an empty slot does nothing, and leaving asks first', async () => {
    // The page presses both, because Undo expires after 5 s, which two of Playwright's clicks can take under load.
    await lead.getButton(/^Camera 1,/).evaluate(async (switchButton, undoButton) => {
      switchButton.click()
      await new Promise((resolve) => requestAnimationFrame(resolve))
      if (!switchButton.ariaLabel.endsWith('on air')) throw new Error(`switchButton is "${switchButton.ariaLabel}"`)
      undoButton.click()
    }, await lead.getButton('Undo').elementHandle())
    for (const name of [/^Camera 4,/, 'Mark', 'Back', 'Keep recording']) await lead.pressButton(name)
    await lead.screen.getByRole('img', { name: 'The cut so far: 1 switch, 1 marker' }).waitFor()
  })

  test('a camera that is lost on air raises an alert and is greyed out until it returns', async () => {
    await camera.setControls({ bluetooth: 'off', wifi: 'off' })
    await lead.screen.getByRole('alert').getByText(/Camera 2.*on air/).waitFor()
    assert.equal(await lead.getButton('Camera 2, Guest, lost').isDisabled(), true)
    await lead.getButton(/^Preview 2,/).getByText('Lost').waitFor()
    await lead.pressButton(/^Camera 1,/)

    await camera.setControls({ bluetooth: 'on', wifi: 'on' })
    await lead.pressButton('Camera 2, Guest, rec')
    await getTally(camera).waitFor()
  })

  test('the export changes angle on exactly the recorded frames', async () => {
    await recordSegment(lead, 300_000)
    for (const name of ['Mixer', 'Cut']) await lead.pressButton(name)
    await lead.pressButton('Edit take 1')
    await exportTake({ simulator, phone: lead, outputPath: EXPORT_PATH })

    const take = await getTake(lead)
    assert.deepEqual(take.switches.map(({ slot }) => slot), [2, 1, 2])
    assertFrameSlots({ path: EXPORT_PATH, take })
  })
})
