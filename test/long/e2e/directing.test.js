// Four cameras are framed, matched, rolled and switched while only the Lead is touched. Each step continues the one
// before it.

import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { assertLiveControls } from '#test/e2e/support/live-layout.js'
import { openSimulator } from '#test/e2e/support/simulator.js'
import { createStripDriver, waitForVideo } from '#test/e2e/support/strip-driver.js'
import { getTake } from '#test/e2e/support/take-driver.js'

// In the picture of camera 2.
const FACE_POINT = { x: 0.5, y: 0.45 }
const WALL_POINT = { x: 0.9, y: 0.5 }

describe('directing from the Lead', () => {
  let simulator, lead, camera, strip

  const readSettings = (phone) => phone.evaluateApp(({ runtime }) => runtime.store.getState().camera.settings)
  const listSettings = async (key) =>
    (await Promise.all(simulator.phones.map(readSettings))).map((settings) => settings[key])
  const selectOption = (groupName, name) =>
    lead.screen.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name, exact: true }).click()

  before(async () => {
    const phones = [...Array(3).fill({ isLandscape: true }), { isLandscape: false, cameraProfile: 'basic' }]
    simulator = await openSimulator({ phones, hasTouch: true })
    ;[lead, camera] = simulator.phones
    strip = createStripDriver(simulator, lead)
    await simulator.setUpShoot()
  })
  after(() => simulator?.close())

  test('one tap fixes a mismatch, and Shoot setup sets the resolution and the order', async () => {
    await lead.waitForText('Camera 4 is in portrait')
    await lead.pressButton('All to 16:9')
    await lead.waitForText(/^4 ready/)

    await lead.pressButton('Shoot setup')
    await selectOption('Resolution of every camera', '1080p')
    await lead.pressButton('Move Phone 4 up')
    await lead.pressButton('Close')
    for (const phone of simulator.phones) await phone.waitForText('1080p 30')
    await simulator.phones[3].waitForText('CAMERA 3')
  })

  test('a pinch zooms another camera, a tap focuses it, a hold locks it and the ruler exposes it', async () => {
    await lead.pressButton(/^Preview 2,/)
    await strip.getCell('ISO, A 320').waitFor()
    await camera.waitForText('LEAD IS ADJUSTING')
    const initial = await waitForVideo(camera)

    await strip.tapPreview(WALL_POINT)
    await strip.getCell('Focus, A 0.80').waitFor()
    await waitForVideo(camera, ({ green }) => green > 1.2 * initial.green)
    await strip.longPressPreview(FACE_POINT, 'AE AF LOCK')
    await strip.getCell('Focus, L 0.50').waitFor()
    const locked = await waitForVideo(camera, ({ green }) => green < 1.2 * initial.green)

    await strip.openControl('Focus')
    await strip.dragRulerUntil('Focus', '1.00')
    await waitForVideo(camera, ({ edgeCount }) => edgeCount < 0.8 * locked.edgeCount)
    await lead.screen.getByRole('switch', { name: 'Auto Focus' }).click()

    await strip.openControl('EV')
    await strip.dragRulerUntil('EV', '+3.0')
    await waitForVideo(camera, ({ green }) => green > 1.5 * locked.green)
    await lead.pressButton('Reset EV')
    await waitForVideo(camera, ({ green }) => green < 1.05 * locked.green)

    // The face is brighter and redder than the wall, and now fills more of the picture.
    await strip.spreadFingers()
    await waitForVideo(camera, ({ red }) => red > 1.1 * locked.red)
    assert.ok((await listSettings('zoom'))[1] > 1.3)
  })

  test('two taps match the cameras and name what one lacks, and Undo takes it back', async () => {
    await lead.pressButton('Close')
    for (const name of [/^Preview 4,/, 'Match all']) await lead.pressButton(name)
    await lead.waitForText('Camera 3 can’t use that white balance')
    await lead.getButton('Undo match').waitFor()
    assert.deepEqual(await listSettings('wbKelvin'), [4900, 4900, 4900, 'locked'])
    assert.deepEqual(await listSettings('shutter'), Array(4).fill(180))
    assert.deepEqual((await listSettings('iso')).toSpliced(1, 1), [400, 500, 800])
    await assertLiveControls(lead, { controls: [/^Undo match$/, /^Match all$/, /^Roll$/], fontScale: 1 })

    await lead.pressButton('Undo match')
    await lead.screen.locator('[aria-label="Match all"]:not([aria-busy=true])').waitFor()
    assert.deepEqual(await listSettings('iso'), ['auto', 'locked', 'auto', 'auto'])

    for (const name of ['Next camera', 'Match all']) await lead.pressButton(name)
    await lead.getButton('Undo match').waitFor()
  })

  test('all four roll and go on air, and one is zoomed but keeps its lens during the take', async () => {
    for (const name of ['Next camera', 'Roll', /^Camera 2,.* rec$/]) await lead.pressButton(name)
    await strip.openControl('Zoom')
    await lead.pressButton('Reset Zoom')
    await strip.getCell('Zoom, 1.0×').waitFor()
    await strip.openControl('Lens')
    await selectOption('Lens', 'Telephoto')
    await lead.waitForText('Camera 2 can’t change that during a take')
    await strip.getCell('Lens, Wide').click()
    for (const slot of [3, 4, 1]) await lead.pressButton(new RegExp(`^Camera ${slot},.* rec$`))
    for (const name of ['Close', 'Cut']) await lead.pressButton(name)

    await lead.getButton('Edit take 1').waitFor({ timeout: 120_000 })
    const { switches, clips, orientation } = await getTake(lead)
    assert.deepEqual(switches.map(({ slot }) => slot), [2, 3, 4, 1])
    assert.deepEqual([new Set(clips.map(({ slot }) => slot)).size, orientation], [4, 'landscape'])
    assert.deepEqual(await listSettings('wbKelvin'), [5600, 5600, 5600, 'locked'])
  })
})
