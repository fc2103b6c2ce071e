// What a Lead and a Remote show during one take. Each step continues the one before it.

import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { measureGap } from '#test/e2e/support/layout-check.js'
import { openSimulator } from '#test/e2e/support/simulator.js'

const readBox = (locator) => locator.evaluate((element) => element.getBoundingClientRect().toJSON())

async function assertApart (first, second) {
  assert.ok(measureGap(await readBox(first), await readBox(second)) >= 0, `${first} overlaps ${second}`)
}

describe('feedback on the live screens', () => {
  let simulator, lead, camera, remote
  const getWaveform = (phone) => phone.screen.getByText('Waveform').locator('../..')
  const enableWaveform = (phone) =>
    phone.evaluateApp(({ runtime }) => runtime.controllers.monitoring.setToolEnabled('waveform', true))

  before(async () => {
    simulator = await openSimulator({ phones: Array(3).fill({ model: 'smallPhone' }) })
    simulator.page.setDefaultTimeout(15_000)
    ;[lead, camera, remote] = simulator.phones
    await simulator.setUpShoot({ roles: ['lead', 'camera', 'remote'] })
  })
  after(() => simulator?.close())

  test('a scope does not cover the label of the focus point', async () => {
    await enableWaveform(lead)
    await lead.evaluateApp(({ runtime }) =>
      runtime.controllers.camera.updateSettings({ focus: 0.5, meteringPoint: { x: 0.5, y: 0.5 } }))
    await lead.pressButton('Adjust')
    for (const isLandscape of [true, false]) {
      await lead.setControls({ isLandscape })
      await assertApart(lead.screen.getByText('MANUAL FOCUS'), getWaveform(lead))
    }
    await lead.pressButton('Close')
  })

  test('Mark says "Marked" only when the host has the marker', async () => {
    const getConfirmation = (phone) => phone.screen.getByRole('status').getByText('Marked')
    await remote.pressButton('Roll')
    for (const phone of [lead, remote]) {
      await Promise.all([getConfirmation(phone).waitFor(), phone.pressButton('Mark')])
      await getConfirmation(phone).waitFor({ state: 'detached' })
    }

    await remote.setControls({ isOutOfRange: true })
    await remote.pressButton('Mark')
    const notice = remote.screen.getByText('Not confirmed: Mark')
    assert.equal(await getConfirmation(remote).or(notice).first().innerText(), 'Not confirmed: Mark')
    assert.equal(await getConfirmation(remote).count(), 0)
    await remote.setControls({ isOutOfRange: false })
    assert.equal((await lead.getState()).session.take.markers.length, 2)
  })

  test('an on-air camera that has stopped differs from an off-air one in more than colour', async () => {
    const button = lead.getButton('Camera 2, Phone 2, not rec')
    const readState = () => button.evaluate((element) => [element.ariaSelected, getComputedStyle(element).borderWidth])
    await camera.setControls({ isCameraInUse: true })
    assert.deepEqual(await readState(), ['false', '1px'])
    await button.click()
    await lead.getButton('Camera 1, Phone 1, rec').waitFor()
    assert.deepEqual(await readState(), ['true', '4px'])
  })

  test('neither the tally nor a scope covers the photo frame’s caption', async () => {
    await enableWaveform(camera)
    await camera.screen.getByRole('switch', { name: 'Photo' }).click()
    const caption = camera.screen.getByText('The photo fills this frame')
    for (const isLandscape of [true, false]) {
      await camera.setControls({ isLandscape })
      await assertApart(caption, camera.screen.getByRole('status').getByText('Not recording'))
      await assertApart(caption, getWaveform(camera))
    }
  })

  test('a take outlives a rendering error in the error page itself, and can be stopped from there', async () => {
    // Every live screen and RenderErrorFallback read `controllers.session` while they render.
    const setRenderFailure = (isFailing) => lead.evaluateApp(({ runtime: { controllers, store } }, isFailing) => {
      window.sessionController ??= controllers.session
      Object.defineProperty(controllers, 'session', {
        get () {
          if (isFailing) throw new Error('scripted render failure')
          return window.sessionController
        }
      })
      store.dispatch({ type: 'session/updateSession', payload: { canUndoSwitch: isFailing } })
    }, isFailing)
    const readStatuses = async () =>
      Object.values((await lead.getState()).recordings.entities).map(({ status }) => status)

    await setRenderFailure(true)
    await lead.getButton('Try again').waitFor()
    await setRenderFailure(false)
    await lead.pressButton('Try again')
    await lead.waitForText(/^REC /)

    await setRenderFailure(true)
    await lead.pressButton('Try again')
    await lead.getButton('Stop and leave').waitFor()
    assert.deepEqual(await readStatuses(), ['recording'])
    await setRenderFailure(false)
    await lead.pressButton('Stop and leave')
    await lead.screen.getByRole('tab', { name: 'Shoot' }).waitFor()
    await lead.getFrame().waitForFunction(() => Object.values(window.app.runtime.store.getState().recordings.entities)
      .every(({ status }) => status === 'complete'))
    for (const text of simulator.consoleErrors.splice(0)) assert.match(text, /scripted render failure/)
  })
})
